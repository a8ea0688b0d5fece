import { expect } from '@playwright/test';
import { dragSortableItem } from '../support/sortableList';
import BasePage from './BasePage';

// Longer than a tab transition, and than the start or the end of a drag.
const ANIMATION_DELAY_MS = 600;

export default class BrandingPage extends BasePage {
  static async open(home) {
    await home.openMenuItem('Admin');
    await home.getRow('Branding and menus').click();
    return new BrandingPage(home.page);
  }

  getColorInput(label) {
    return this.getInput(`${label}, hex code`);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
    await this.page.waitForTimeout(ANIMATION_DELAY_MS);
  }

  selectOption(groupLabel, name) {
    return this.page
      .getByRole('radiogroup', { name: groupLabel })
      .getByRole('radio', { name })
      .click();
  }

  /** `source` is "gallery" or "files". */
  async pickLogo(source, file) {
    await this.getRow(/^Logo/).click();
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.chooseInSheet(`Choose from ${source}`);
    await (await fileChooser).setFiles(file);
    await expect(this.getRow(/^Logo/)).toBeVisible();
  }

  async chooseMenuAction(label, action) {
    await this.getRow(new RegExp(`^${label}`)).click();
    await this.chooseInSheet(new RegExp(`^${action}`));
  }

  async renameMenuItem(label, newLabel) {
    await this.chooseMenuAction(label, 'Rename');
    await this.getInput('Name').fill(newLabel);
    await this.chooseInSheet('Done');
  }

  async changeMenuIcon(label, iconLabel) {
    await this.chooseMenuAction(label, 'Change icon');
    await this.getInput('Search icons').fill(iconLabel);
    await this.sheet
      .getByRole('radio', { name: iconLabel, exact: true })
      .click();
    await expect(this.sheet).toBeHidden();
  }

  dragMenuItem(label, targetLabel) {
    return dragSortableItem(this.page, label, targetLabel);
  }

  async saveChanges() {
    await this.getButton('Save for everyone').click();
    await expect(this.page.getByText(/^Saved\./)).toBeVisible();
  }
}
