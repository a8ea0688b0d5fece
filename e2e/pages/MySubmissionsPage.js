import { expect } from '@playwright/test';
import BasePage from './BasePage';
import SubmissionDetailPage from './SubmissionDetailPage';

export default class MySubmissionsPage extends BasePage {
  async waitUntilOpen() {
    await expect(this.getTab('Drafts')).toBeVisible();
    return this;
  }

  getTab(name) {
    return this.page.getByRole('tab', { name });
  }

  openTab(name) {
    return this.getTab(name).click();
  }

  getSyncedRow(title) {
    return this.getRow(title).filter({ hasText: 'Synced' });
  }

  async openSubmission(title) {
    await this.getRow(title).first().click();
    return new SubmissionDetailPage(this.page);
  }

  async deleteDraft(title) {
    await this.getButton(`Actions for ${title}`).click();
    await this.chooseInSheet('Delete draft');
    await this.chooseInSheet('Delete');
  }
}
