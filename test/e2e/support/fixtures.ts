import { test as base, expect } from '@playwright/test';

import { serveWebApp } from '../../../dev/node/serve-web-app';
import { AppDriver } from './app-driver';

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
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new AppDriver(page, appUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
