import { APP_URL, APP_VERSION, SUPPORT_EMAIL } from '../../src/features/help/app-info';
import { buildMeter } from '../support/household-fixture';
import { expect, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the tutorial is offered beside the empty state, and returns to it', async ({ app }) => {
  await app.open();
  await expect(app.getControl('Add your first meter')).toBeInViewport();
  await app.pressControl(/^New here/);
  for (let stepNumber = 1; stepNumber < 5; stepNumber++) await app.pressControl('Next');
  await app.pressControl('Get started');

  await expect(app.getControl('Add your first meter')).toBeVisible();
  await expect(app.getControl(/^New here/)).toBeHidden();
});

test('a search in the FAQ leads to the screen that the answer describes', async ({ app }) => {
  await app.open('/help', { meters: [buildMeter('House'), buildMeter('Garage')] });
  await app.fillFields({ Search: 'replaced' });
  await app.pressControl('Exchange meter');
  await app.pressControl(/^Garage/, 'radio');

  await expect(app.page).toHaveURL(/\/meters\/Garage\/exchange$/);
  await expect(app.getControl('Meter exchange', 'heading')).toBeVisible();
});

test('contacting support opens a mail draft, and offers the address to copy', async ({
  app,
  page,
}) => {
  await app.open('/help/contact');
  // Records the URL instead of starting this machine's mail app.
  await page.evaluate(() => {
    window.open = (url) => {
      document.body.dataset.openedUrl = String(url);
      return null;
    };
  });
  await app.pressControl('Write an email');
  await app.pressControl('Copy address');

  await expect(page.locator('body')).toHaveAttribute(
    'data-opened-url',
    new RegExp(`^mailto:${SUPPORT_EMAIL}\\?.*App%20version%3A%20${APP_VERSION}`),
  );
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(SUPPORT_EMAIL);
});

test('without a share sheet, the link to the app can be copied', async ({ app, page }) => {
  await page.addInitScript('delete Navigator.prototype.share');
  await app.open('/settings');
  await app.pressControl(/^Share the app/);
  await app.pressControl('Copy message');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(APP_URL);
});
