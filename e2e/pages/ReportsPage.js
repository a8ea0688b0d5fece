import { readFile } from 'node:fs/promises';
import BasePage from './BasePage';

// Rendering starts a Python process, which is slow on a busy machine.
const RENDER_TIMEOUT_MS = 45000;

export default class ReportsPage extends BasePage {
  static async open(home) {
    await home.openMenuItem('Reports');
    return new ReportsPage(home.page);
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  chooseRadio(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async chooseOption(label, name) {
    await this.getRow(new RegExp(`^${label},`)).click();
    await this.chooseRadio(name);
    await this.sheet.waitFor({ state: 'hidden' });
  }

  toggleColumn(name) {
    return this.page.getByRole('checkbox', { name, exact: true }).click();
  }

  async renameColumn(name, heading) {
    await this.getButton(`Rename ${name}`).click();
    await this.getInput('Column heading').fill(heading);
    await this.chooseInSheet('Done');
  }

  waitUntilReady(reportCount = 1) {
    return this.getText('Ready')
      .nth(reportCount - 1)
      .waitFor({ timeout: RENDER_TIMEOUT_MS });
  }

  /** Presses the button, and resolves to the file that reaches the share sheet. */
  async shareFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.getButton(buttonName).click(),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path(), 'latin1'),
    };
  }
}
