import { expect } from '@playwright/test';
import BasePage from './BasePage';

/** The list of users, with its editor and its import. */
export default class PeoplePage extends BasePage {
  static async open(home) {
    await home.openMenuItem('Admin');
    await home.getRow(/^People/).click();
    return new PeoplePage(home.page);
  }

  searchUsers(text) {
    return this.getInput('Search people').fill(text);
  }

  async openUser(name) {
    await this.getRow(name).click();
    await expect(this.getInput('Full name')).toHaveValue(name);
  }

  async inviteUser({ name, email }) {
    await this.getButton('Invite').click();
    await this.getInput('Full name').fill(name);
    await this.getInput('Work e-mail').fill(email);
    await this.getButton('Send invitation').click();
    await expect(this.getRow(name)).toBeVisible();
  }

  async confirmAccountAction(label) {
    await this.getRow(label).click();
    await this.chooseInSheet(label);
  }

  openImport() {
    return this.getButton('Import people').click();
  }

  async chooseCsv(lines) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Choose a file').click();
    await (
      await fileChooser
    ).setFiles({
      name: 'people.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\r\n')),
    });
  }
}
