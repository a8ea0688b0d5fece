import { expect } from '@playwright/test';
import HomePage from './HomePage';
import SignInPage from './SignInPage';

const BROWSER_ONLY_PATTERNS = [
  // Chromium logs every failed request, and tests cause those on purpose.
  /^Failed to load resource/,
  // The records table fixes its first column on the native thread, which a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
];

const isConsoleProblem = message =>
  ['error', 'warning'].includes(message.type()) &&
  !BROWSER_ONLY_PATTERNS.some(pattern => pattern.test(message.text()));

/** One installation of the app. */
export default class Phone {
  consoleProblems = [];

  static async open(context) {
    const phone = new Phone(await context.newPage());
    await phone.page.goto(process.env.E2E_PREVIEW_URL);
    return phone;
  }

  constructor(page) {
    this.page = page;
    page.on('pageerror', error => this.consoleProblems.push(error.stack));
    page.on('console', message => {
      if (isConsoleProblem(message)) {
        this.consoleProblems.push(message.text());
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
