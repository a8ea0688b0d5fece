import { expect } from '@playwright/test';
import BasePage from './BasePage';

export default class TaskEditorPage extends BasePage {
  openPicker(label) {
    return this.getRow(new RegExp(`^${label}, `)).click();
  }

  async assignUser(name) {
    await this.openPicker('Assign to');
    await this.sheet.getByRole('checkbox', { name }).click();
    await this.chooseInSheet('Done');
  }

  async chooseOption(label, name) {
    await this.openPicker(label);
    await this.sheet.getByRole('radio', { name }).click();
    await expect(this.sheet).toBeHidden();
  }

  async pickDateOrTime(label, isoText) {
    await this.openPicker(label);
    await this.sheet.locator('input').fill(isoText);
    await this.chooseInSheet('Done');
  }
}
