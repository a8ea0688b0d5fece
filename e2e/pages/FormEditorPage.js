import { expect } from '@playwright/test';
import BasePage from './BasePage';
import FieldEditorPage from './FieldEditorPage';
import FormFillPage from './FormFillPage';

export default class FormEditorPage extends BasePage {
  async waitUntilOpen() {
    await expect(this.getButton('Add field')).toBeVisible();
    return this;
  }

  /** The filter excludes the drag handle, whose name also contains `label`. */
  getFieldRow(label) {
    return this.getRow(label).filter({ hasText: label });
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async openPreview() {
    await this.openTab('Preview');
    return new FormFillPage(this.page);
  }

  async startField(typeName) {
    await this.getButton('Add field').click();
    await this.chooseInSheet(typeName);
    return new FieldEditorPage(this.page);
  }

  /** `settings` are those of FieldEditorPage's `applySettings`. */
  async addField(typeName, label, settings) {
    const fieldEditor = await this.startField(typeName);
    await fieldEditor.getInput('Label').fill(label);
    await fieldEditor.applySettings(settings);
    await fieldEditor.finishEditing();
  }

  async openField(label) {
    await this.getFieldRow(label).first().click();
    return new FieldEditorPage(this.page);
  }

  async dragField(label, targetLabel) {
    await this.getButton(`Reorder ${label}`).hover();
    const target = await this.getButton(`Reorder ${targetLabel}`).boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(
      target.x + target.width / 2,
      target.y + target.height / 2,
      { steps: 30 },
    );
    await this.page.mouse.up();
  }

  async saveDraft() {
    await this.getButton('Save draft').click();
    await expect(this.getButton('Save draft')).toBeHidden();
  }

  async publishVersion(version) {
    await this.getButton('Publish').click();
    await this.chooseInSheet(`Publish version ${version}`);
    await expect(this.getText(`Published as version ${version}`)).toBeVisible();
  }
}
