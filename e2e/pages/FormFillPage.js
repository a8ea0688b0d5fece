import { expect } from '@playwright/test';
import BasePage from './BasePage';
import CapturePage from './CapturePage';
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

  pressInQuestion(path, name) {
    return this.getQuestion(path)
      .getByRole('button', { name, exact: true })
      .click();
  }

  /** Presses the question's button called `name`, and waits for the full-screen view that it opens. */
  async openCapture(path, name) {
    await this.pressInQuestion(path, name);
    await expect(this.sheet).toBeVisible();
    return new CapturePage(this.page);
  }

  async takePhotos(path, count) {
    const camera = await this.openCapture(path, 'Camera');
    for (let index = 0; index < count; index += 1) {
      await camera.takePhoto();
    }
    await camera.chooseInSheet('Done');
  }

  async recordVideo(path) {
    await (await this.openCapture(path, 'Record')).recordVideo();
  }

  async addSignature(path, signerName) {
    const pad = await this.openCapture(path, 'Tap to sign');
    await pad.getInput('Name of the person signing').fill(signerName);
    await pad.drawSignature();
    await pad.chooseInSheet('Save signature');
  }

  async attachFile(path, file) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressInQuestion(path, 'Attach a file');
    await (await chooserPromise).setFiles(file);
    await expect(this.getButton(`Open ${file.name}`)).toBeVisible();
  }

  async scanBarcode(path) {
    await this.pressInQuestion(path, 'Scan');
    await expect(this.getQuestion(path).getByRole('textbox')).not.toBeEmpty();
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
