import type { Page } from '@playwright/test';

import { startTestBackend, type TestBackend } from '../../../dev/node/test-backend';
import { AppDriver } from './app-driver';
import { test as base, collectProblems, expect } from './fixtures';

interface BackendFixtures {
  /** The real server on a throwaway database. It serves the browser build. */
  backend: TestBackend;
  /** Returns a driver for another device: a fresh browser profile on the same backend. */
  openProfile: () => Promise<AppDriver>;
}

/** Like the default `test`, but `app` is served by its backend. */
export const test = base.extend<BackendFixtures>({
  backend: async ({}, use) => {
    const backend = await startTestBackend({ settings: { WEB_DIRECTORY: 'dist/web' } });
    await use(backend);
    await backend.stop();
  },
  app: async ({ page, backend }, use) => {
    const problems: string[] = [];
    collectProblems(page, problems);
    await use(new AppDriver(page, backend.url));
    expect(problems).toEqual([]);
  },
  openProfile: async ({ browser, backend }, use) => {
    const problems: string[] = [];
    const pages: Page[] = [];
    await use(async () => {
      const page = await (await browser.newContext()).newPage();
      collectProblems(page, problems);
      pages.push(page);
      return new AppDriver(page, backend.url);
    });
    for (const page of pages) await page.context().close();
    expect(problems).toEqual([]);
  },
});

export { expect };
