import BasePage from './BasePage';

export default class RecordsPage extends BasePage {
  static async open(home) {
    await home.openDrawerItem('Records');
    return new RecordsPage(home.page);
  }

  openView(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  openFilter(name) {
    return this.getRow(new RegExp(`^${name},`))
      .first()
      .click();
  }

  async chooseFilter(name, option) {
    await this.openFilter(name);
    await this.sheet.getByRole('radio', { name: option }).click();
    await this.sheet.waitFor({ state: 'hidden' });
  }

  getPins(name) {
    return this.page
      .getByTestId('map')
      .getByRole('button', { name, exact: true });
  }

  getSelectedDay() {
    return this.page.getByRole('radio', { checked: true });
  }

  async scrollBy(deltaX, deltaY) {
    await this.page.mouse.move(200, 400);
    await this.page.mouse.wheel(deltaX, deltaY);
  }
}
