import type { Page } from '@playwright/test';

import { createDatabaseFile } from '../../dev/node/node-store';
import { seedBrowserDatabase } from '../../dev/node/seed-browser';
import { listViolations } from './support/accessibility';
import { expect, test } from './support/backend-fixtures';
import { listScreenPaths, NOT_FOUND_PATH, writeCompleteHousehold } from './support/screens';

/** Navigates as the browser's Back button does, which is cheaper than a page load. */
async function navigateInApp(page: Page, path: string) {
  const previousTitle = await page.getByRole('heading').first().elementHandle();
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousTitle!.waitForElementState('hidden');
  await page.getByRole('heading').first().waitFor();
  await waitUntilIdle(page);
}

async function waitUntilIdle(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
  );
}

async function toggleTheme(page: Page) {
  const title = page.getByRole('heading').first();
  const color = await title.evaluate((element) => getComputedStyle(element).color);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await expect(title).not.toHaveCSS('color', color);
}

test('every route passes axe in both themes', async ({ app, page }) => {
  test.slow();
  await seedBrowserDatabase(page, app.url, await createDatabaseFile(writeCompleteHousehold));
  await app.open(NOT_FOUND_PATH);

  for (const path of listScreenPaths()) {
    await navigateInApp(page, path);
    await expect(app.getText('This is not here'), path).toBeVisible({
      visible: path === NOT_FOUND_PATH,
    });
    expect.soft(await listViolations(page), path).toEqual([]);
    await toggleTheme(page);
    expect.soft(await listViolations(page, ['color-contrast']), path).toEqual([]);
  }
});
