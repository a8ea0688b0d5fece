import BasePage from './BasePage';
import FormEditorPage from './FormEditorPage';

export default class TemplateListPage extends BasePage {
  /** Opens the list from Home, by way of Form list. */
  static async open(home, menuLabel = 'Forms') {
    await home.openMenuItem(menuLabel);
    await home.getButton('Edit forms').click();
    return new TemplateListPage(home.page);
  }

  getTemplateRow(name) {
    return this.getRow(/ (Version \d+|Not published) ·/).filter({
      has: this.page.getByText(name, { exact: true }),
    });
  }

  /** `presetName` is the title of a row on the New form screen. */
  async createForm(name, presetName = 'Blank form') {
    await this.getButton('New form').click();
    await this.getRow(presetName).click();
    await this.getInput('Form name').fill(name);
    await this.chooseInSheet('Create form');
    return new FormEditorPage(this.page).waitUntilOpen();
  }

  async openForm(name) {
    await this.getTemplateRow(name).click();
    return new FormEditorPage(this.page).waitUntilOpen();
  }

  async chooseAction(name, action) {
    await this.getButton(`Actions for ${name}`).click();
    await this.chooseInSheet(action);
  }
}
