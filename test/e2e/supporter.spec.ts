import { DECLINE_MESSAGE } from '../stripe/stripe-account';
import { startBackendWithStripe } from '../stripe/stripe-stand-in';
import { expectAccessible } from './support/accessibility';
import { expect, test as backendTest } from './support/backend-fixtures';
import { test as staticHostTest } from './support/fixtures';

const test = backendTest.extend({
  backend: async ({}, use) => {
    const backend = await startBackendWithStripe({ settings: { WEB_DIRECTORY: 'dist/web' } });
    await use(backend);
    await backend.stop();
  },
});

test('a user subscribes at Checkout and cancels in the customer portal', async ({ app }) => {
  await app.open('/settings');
  await app.pressControl(/Support the app/);
  await app.pressControl(/Supporter M €4.99/);
  await app.pressControl('Subscribe');
  await expect(app.page.getByRole('status').filter({ hasText: 'Renews on' })).toContainText(
    'Supporter M',
  );

  await app.pressControl('Change or cancel');
  await app.pressControl('Cancel subscription');
  await expect(app.getText(/Cancelled\. Ends on/)).toBeVisible();
});

test("a declined card sets no tier and shows the store's message", async ({ app, page }) => {
  await app.open('/supporter');
  await app.pressControl(/Supporter XS/);
  await app.pressControl('Use an empty card');
  await app.pressControl('Back', 'link');

  await expect(page.getByRole('alert')).toContainText(DECLINE_MESSAGE);
  await expect(app.getControl(/Supporter XS/)).toBeEnabled();
  await expectAccessible(page);
});

staticHostTest('on a static host the same build has no backend', async ({ app }) => {
  await app.open('/supporter');
  await expect(app.getText('This version of the app has no store')).toBeVisible();
});
