import { test as base, expect, type Page } from '@playwright/test';

import { serveWebApp } from '../../../dev/node/serve-web-app';
import { AppDriver } from './app-driver';

/** Collects uncaught errors and violations of the content security policy. */
export function collectProblems(page: Page, problems: string[]) {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
}

export const test = base.extend<{ app: AppDriver }, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      const server = await serveWebApp();
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, appUrl }, use) => {
    const problems: string[] = [];
    collectProblems(page, problems);
    await use(new AppDriver(page, appUrl));
    expect(problems).toEqual([]);
  },
});

export { expect };
