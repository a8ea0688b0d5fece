import { test as base, expect } from '@playwright/test';
import Phone from '../pages/Phone';
import { createTenant } from './api';

export { expect };

export const test = base.extend({
  tenant: async ({}, use) => use(await createTenant()),

  /** Opens the app in a new browser context. A console error or warning fails the test. */
  openPhone: async ({ browser }, use) => {
    const phones = [];
    await use(async contextOptions => {
      const phone = await Phone.open(await browser.newContext(contextOptions));
      phones.push(phone);
      return phone;
    });

    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.consoleProblems)).toEqual([]);
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),
});
