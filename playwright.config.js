const { defineConfig } = require('@playwright/test');
const { availableParallelism } = require('node:os');
const { findChromium } = require('./e2e/support/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/startStack.mjs'),
  fullyParallel: true,
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  // A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
