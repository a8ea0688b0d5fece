import { expect } from '@playwright/test';
import { dragSortableItem } from '../support/sortableList';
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

  async openSectionOrder(sectionLabel) {
    await this.getButton('Reorder').click();
    await this.chooseInSheet(new RegExp(`^${sectionLabel}`));
  }

  dragField(label, targetLabel) {
    return dragSortableItem(this.page, label, targetLabel);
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
