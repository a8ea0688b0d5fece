import { expect } from '@playwright/test';
import BasePage from './BasePage';

export default class PasskeysPage extends BasePage {
  static async open(home) {
    await home.openDrawerItem('Settings');
    await home.getRow('Passkeys').click();
    return new PasskeysPage(home.page);
  }

  /** Adds Chromium's virtual authenticator, which approves every request. */
  async attachAuthenticator() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('WebAuthn.enable');
    await session.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  }

  async addPasskey() {
    await this.getButton('Add a passkey').click();
    await expect(this.getText('Browser preview')).toBeVisible();
  }

  async removePasskey() {
    await this.getButton('Remove Browser preview').click();
    await this.chooseInSheet('Remove');
    await expect(this.getText('Sign in without a code')).toBeVisible();
  }

  async signOut() {
    await this.goBack();
    await this.getButton('Sign out').click();
    await this.chooseInSheet('Sign out');
  }
}
