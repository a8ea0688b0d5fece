import { expect } from '@playwright/test';
import { listEmails } from '../support/api';
import BasePage from './BasePage';

export default class SignInPage extends BasePage {
  async submitEmail(email) {
    await this.getInput('Work e-mail').fill(email);
    await this.getButton('Send code').click();
  }

  /** Resolves to the code that the server sent. */
  async requestCode(email) {
    const previousCount = (await listEmails(email)).length;
    await this.submitEmail(email);
    await expect
      .poll(async () => (await listEmails(email)).length)
      .toBeGreaterThan(previousCount);
    return (await listEmails(email))[0].code;
  }

  enterCode(code) {
    return this.getInput('6-digit code').fill(code);
  }

  async signIn(email) {
    await this.enterCode(await this.requestCode(email));
  }
}
