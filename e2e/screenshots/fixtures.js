import { test as base, expect } from '../support/fixtures';
import { listSeriousViolations } from './accessibility';
import { copyDemoBrand, createDemoSession } from './demoOrganisations';

const ANIMATION_DURATION_MS = 600;
const THEME_CHANGE_DURATION_MS = 300;

export const test = base.extend({
  brand: ['retail', { option: true }],

  /** A new organisation in the project's brand. */
  tenant: async ({ tenant, brand }, use) => {
    await copyDemoBrand(brand, tenant);
    await use(tenant);
  },

  /** Saves screenshots/<project>-<dark|light>/<name>.png. SCAN_ACCESSIBILITY=1 also scans both. */
  captureScreen: async ({ phone: { page } }, use, { project }) =>
    use(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);

      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
        await page.screenshot({
          path: `screenshots/${project.name}-${colorScheme}/${name}.png`,
        });
        if (process.env.SCAN_ACCESSIBILITY) {
          const violations = await listSeriousViolations(page);
          expect.soft(violations, `${name}, ${colorScheme}`).toEqual([]);
        }
      }
    }),

  /** Signs in as the demo organisation's first user of a group: Admins, Managers or Field users. */
  signInAs: async ({ phone, brand }, use) =>
    use(async groupName => {
      // Parallel captures share the demo users, whose codes would replace each other.
      const session = await createDemoSession(brand, groupName);
      await phone.page.getByRole('textbox').waitFor();
      await phone.page.evaluate(value => window.beginSession(value), session);

      const home = await phone.waitForHome();
      await home.waitUntilSynced();
      return home;
    }),
});
