import BasePage from './BasePage';

// The preview starts a browser for each PDF that it prints.
const PDF_TIMEOUT_MS = 60000;

export default class SubmissionDetailPage extends BasePage {
  getAnswer(path) {
    return this.page.getByTestId(`answer-${path}`);
  }

  async chooseAction(name) {
    await this.getButton('More actions').click();
    await this.chooseInSheet(name);
  }

  /** Resolves to Playwright's Download. */
  async sharePdf() {
    const download = this.page.waitForEvent('download', {
      timeout: PDF_TIMEOUT_MS,
    });
    await this.getButton('Share PDF').click();
    return download;
  }

  async deleteSubmission() {
    await this.chooseAction('Delete');
    await this.chooseInSheet('Delete');
  }
}
