import { expect } from '@playwright/test';
import BasePage from './BasePage';
import MySubmissionsPage from './MySubmissionsPage';

export default class FormFillPage extends BasePage {
  getQuestion(path) {
    return this.page.getByTestId(`question-${path}`);
  }

  async fillAnswers(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.getInput(label).fill(text);
    }
  }

  chooseOption(path, name) {
    const question = this.getQuestion(path);
    return question
      .getByRole('radio', { name, exact: true })
      .or(question.getByRole('checkbox', { name }))
      .click();
  }

  async pickDate(path, isoText) {
    await this.getQuestion(path).getByRole('button').first().click();
    await this.sheet.locator('input').fill(isoText);
    await this.chooseInSheet('Done');
  }

  goToNextSection() {
    return this.getButton('Next').click();
  }

  async goToSection(name) {
    await this.getButton('Sections').click();
    await this.sheet.getByRole('button', { name }).click();
    await expect(this.sheet).toBeHidden();
  }

  waitUntilSaved() {
    return expect(this.getText('Saved on this phone')).toBeVisible();
  }

  async saveDraft() {
    await this.getButton('Save draft').click();
    return new MySubmissionsPage(this.page).waitUntilOpen();
  }

  pressSubmit() {
    return this.getButton('Submit').click();
  }

  async submitForm() {
    await this.pressSubmit();
    return new MySubmissionsPage(this.page).waitUntilOpen();
  }
}
