import { expect } from '@playwright/test';
import BasePage from './BasePage';

export default class ApiKeysPage extends BasePage {
  static async open(home) {
    await home.page
      .context()
      .grantPermissions(['clipboard-read', 'clipboard-write']);
    await home.openMenuItem('Admin');
    await home.getRow('API keys').click();
    return new ApiKeysPage(home.page);
  }

  async fillNewKey({ label, rightLabels }) {
    await this.getButton('New key').click();
    await this.getInput('Key name').fill(label);
    for (const name of rightLabels) {
      await this.page.getByRole('checkbox', { name }).click();
    }
  }

  async createKey() {
    await this.getButton('Create key').click();
    await expect(this.getText('Your key is ready')).toBeVisible();
  }

  /** Returns to the list, and resolves to the clipboard's text. */
  async copyKey() {
    await this.getButton('Copy key').click();
    await expect(this.getText('Key copied')).toBeVisible();
    await this.getButton('Done').click();
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async revokeKey(label) {
    await this.getRow(label).click();
    await this.chooseInSheet('Revoke key');
    await this.chooseInSheet('Revoke key');
    await expect(this.getRow(label)).toContainText('Revoked');
  }
}
