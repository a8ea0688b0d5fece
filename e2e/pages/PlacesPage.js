import BasePage from './BasePage';

/** The list of places, with its editor and import screens. */
export default class PlacesPage extends BasePage {
  static async open(home) {
    await home.openDrawerItem('Admin');
    await home.getRow(/^Sites/).click();
    return new PlacesPage(home.page);
  }

  async startPlace(name) {
    await this.getButton('Add site').click();
    await this.getInput('Name').fill(name);
  }

  savePlace() {
    return this.getButton('Save').click();
  }

  async archivePlace(name) {
    await this.getRow(name).click();
    await this.getButton('Archive').click();
    await this.chooseInSheet('Archive');
    await this.getButton('Restore').waitFor();
    await this.goBack();
  }

  async restorePlace(name) {
    await this.page.getByRole('tab', { name: 'Archived' }).click();
    await this.getRow(name).click();
    await this.getButton('Restore').click();
    await this.getButton('Archive').waitFor();
    await this.goBack();
  }

  openImport() {
    return this.getButton('Import sites').click();
  }

  async chooseCsvFile(lines, encoding = 'utf8') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Choose a file').click();
    await (
      await fileChooser
    ).setFiles({
      name: 'Stores 2027.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\r\n'), encoding),
    });
  }
}
