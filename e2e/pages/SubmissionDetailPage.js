import BasePage from './BasePage';

export default class SubmissionDetailPage extends BasePage {
  getAnswer(path) {
    return this.page.getByTestId(`answer-${path}`);
  }

  async chooseAction(name) {
    await this.getButton('More actions').click();
    await this.chooseInSheet(name);
  }

  async deleteSubmission() {
    await this.chooseAction('Delete');
    await this.chooseInSheet('Delete');
  }
}
