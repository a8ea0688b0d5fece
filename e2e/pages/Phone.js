import { expect } from '@playwright/test';
import HomePage from './HomePage';
import SignInPage from './SignInPage';

// Chromium logs every failed request, and tests cause those on purpose.
const IGNORED_CONSOLE_ERRORS = /Failed to load resource/;

/** One installation of the app. */
export default class Phone {
  consoleErrors = [];

  static async open(context) {
    const phone = new Phone(await context.newPage());
    await phone.page.goto(process.env.E2E_PREVIEW_URL);
    return phone;
  }

  constructor(page) {
    this.page = page;
    page.on('pageerror', error => this.consoleErrors.push(error.stack));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !IGNORED_CONSOLE_ERRORS.test(message.text())
      ) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  async signIn(user) {
    await new SignInPage(this.page).signIn(user.email);
    return this.waitForHome();
  }

  async restartApp() {
    await this.page.reload();
    return this.waitForHome();
  }

  async waitForHome() {
    const home = new HomePage(this.page);
    await expect(home.getButton('Open menu')).toBeVisible();
    return home;
  }

  /** Changes the simulated device, as the preview's panel does. */
  updateSimulation(changes) {
    return this.page.evaluate(
      values => window.updateSimulation(values),
      changes,
    );
  }

  goOffline() {
    return this.updateSimulation({ isOffline: true });
  }

  goOnline() {
    return this.updateSimulation({ isOffline: false });
  }
}
