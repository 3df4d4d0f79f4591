import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './dev/node/find-chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: createLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
    // A service worker bypasses `page.route`. The tests of the worker itself allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
