import { expect } from '@playwright/test';

/** Locators skip the screens and tabs that stay mounted but hidden behind the current one. */
export default class BasePage {
  constructor(page) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A list row, whose accessible name starts with its title. */
  getRow(title) {
    return this.page.getByRole('button', { name: title });
  }

  getInput(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async chooseInSheet(name) {
    const button = await this.sheet
      .getByRole('button', { name, exact: true })
      .elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }

  async closeSheet() {
    await this.chooseInSheet('Close');
    await expect(this.sheet).toBeHidden();
  }

  goBack() {
    return this.getButton('Back').click();
  }
}
