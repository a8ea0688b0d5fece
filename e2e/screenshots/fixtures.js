import AxeBuilder from '@axe-core/playwright';
import { requestApi } from '../support/api';
import { test as base, expect } from '../support/fixtures';

const ANIMATION_DURATION_MS = 600;

// On a phone a scroll view takes no keyboard focus, a Modal has no name of its own, and a
// screen reader cannot focus the contents of a hidden view, such as an inactive tab's page.
const BROWSER_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-dialog-name',
  'aria-hidden-focus',
];

const listSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();

  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

export const test = base.extend({
  brand: ['retail', { option: true }],

  /** Saves screenshots/<project>/<name>.png once animations have finished. SCAN_ACCESSIBILITY=1 also scans it. */
  captureScreen: async ({ phone }, use, testInfo) =>
    use(async name => {
      await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
      await phone.page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
      });
      if (process.env.SCAN_ACCESSIBILITY) {
        expect.soft(await listSeriousViolations(phone.page), name).toEqual([]);
      }
    }),

  /** Signs in as the demo organisation's first user of a group: Admins, Managers or Field users. */
  signInAs: async ({ phone, brand }, use) =>
    use(async groupName => {
      const logins = await requestApi('GET', '/dev/logins');
      const { email } = logins.find(
        login => login.brand === brand && login.groupName === groupName,
      );
      // Parallel captures share the demo users, whose codes would replace each other.
      const session = await requestApi('POST', `/dev/sessions?email=${email}`);
      await phone.page.getByRole('textbox').waitFor();
      await phone.page.evaluate(value => window.beginSession(value), session);

      const home = await phone.waitForHome();
      await home.waitUntilSynced();
      return home;
    }),
});
