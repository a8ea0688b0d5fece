import { expect } from '@playwright/test';
import BasePage from './BasePage';
import FormFillPage from './FormFillPage';
import MySubmissionsPage from './MySubmissionsPage';

export default class HomePage extends BasePage {
  async waitUntilSynced() {
    await expect(this.getText('Everything is synced')).toBeVisible();
  }

  async openMenuItem(label) {
    await this.getButton(label).click();
  }

  async openDrawerItem(label) {
    await this.getButton('Open menu').click();
    await this.page
      .getByRole('navigation')
      .getByRole('button', { name: label })
      .click();
  }

  async startForm(name, menuLabel = 'Forms') {
    await this.openMenuItem(menuLabel);
    await this.getRow(new RegExp(`^${name} \\d+ question`)).click();
    return new FormFillPage(this.page);
  }

  async continueDraft() {
    await this.getRow('Continue your draft').click();
    return new FormFillPage(this.page);
  }

  async openMySubmissions(tab) {
    await this.openDrawerItem('My submissions');
    const submissions = new MySubmissionsPage(this.page);
    await submissions.openTab(tab);
    return submissions;
  }

  async signOut() {
    await this.openDrawerItem('Settings');
    await this.getButton('Sign out').click();
    await this.chooseInSheet('Sign out');
  }
}
