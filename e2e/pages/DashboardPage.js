import { dragSortableItem } from '../support/sortableList';
import BasePage from './BasePage';

export default class DashboardPage extends BasePage {
  static async open(home) {
    await home.openMenuItem('Dashboards');
    return new DashboardPage(home.page);
  }

  getChart(title) {
    return this.page.getByRole('img', { name: `chart of ${title}.` });
  }

  getPreview() {
    return this.page.getByRole('region', { name: 'Preview' });
  }

  chooseRadio(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async chooseOption(label, name) {
    await this.getRow(new RegExp(`^${label},`)).click();
    await this.sheet.getByRole('radio', { name, exact: true }).click();
    await this.sheet.waitFor({ state: 'hidden' });
  }

  async chooseChartAction(title, action) {
    await this.getButton(`Actions for ${title}`).click();
    await this.chooseInSheet(action);
  }

  /** `x` and `y` are fractions of the chart's width and height. */
  async tapChart(title, { x, y }) {
    const chart = this.getChart(title);
    const { width, height } = await chart.boundingBox();
    await chart.click({ position: { x: x * width, y: y * height } });
  }

  dragWidgetOnto(title, targetTitle) {
    return dragSortableItem(this.page, title, targetTitle);
  }

  async scrollBy(distance) {
    await this.page.mouse.move(8, 300);
    await this.page.mouse.wheel(0, distance);
  }
}
