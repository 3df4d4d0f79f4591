import { seedBrowserDatabase } from '../../dev/node/seed-browser';
import { buildMeter } from '../support/household-fixture';
import { expectAccessible } from './support/accessibility';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const PIN = '2468';

async function typePin(app: AppDriver, heading: string, pin: string) {
  await expect(app.getControl(heading, 'heading')).toBeVisible();
  await app.page.keyboard.type(`${pin}\n`);
}

async function openAppWithPin(app: AppDriver) {
  await app.open('/settings', { meters: [buildMeter('Power')] });
  await app.pressControl(/^Set a PIN/);
  await app.pressControl('Continue');
  await typePin(app, 'Choose a new PIN', PIN);
  await typePin(app, 'Enter it once more', PIN);
  await expect(app.getText('PIN saved')).toBeVisible();
}

/** Headless Chromium reports every page as visible. */
async function hideAndShowPage(app: AppDriver) {
  await app.page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

test('check 9: reopening locks, and five wrong PINs start a wait that survives a reload', async ({
  app,
}) => {
  await openAppWithPin(app);
  await app.page.clock.setFixedTime(Date.now());
  await hideAndShowPage(app);
  for (const message of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many wrong PINs']) {
    await typePin(app, 'Enter your PIN', '0000');
    await expect(app.getText(message)).toBeVisible();
  }
  await app.page.reload();

  await expect(app.getText('Try again in 30 s')).toBeVisible();
  await expectAccessible(app.page);
});

test('locking hides a form and its dialog, and unlocking restores both', async ({ app }) => {
  await openAppWithPin(app);
  await app.open('/meters/Power/reading');
  await typePin(app, 'Enter your PIN', PIN);
  await app.fillFields({ 'Meter reading': '112' });
  await app.pressControl('Back');
  await expect(app.getText('Discard your input?')).toBeVisible();
  await hideAndShowPage(app);
  await expect(app.getText(/Power|Discard/)).toHaveCount(0);

  await typePin(app, 'Enter your PIN', PIN);
  await app.pressControl('Keep editing');
  await expect(app.getField('Meter reading')).toHaveValue('112');
});

test('the browser’s history does not bypass the lock', async ({ app }) => {
  await openAppWithPin(app);
  await app.pressControl('Meters', 'tab');
  await app.pressControl(/^Power/);
  await expect(app.page).toHaveURL(/Power$/);
  await hideAndShowPage(app);
  await app.page.goBack();

  await expect(app.getControl('Enter your PIN', 'heading')).toBeVisible();
  await expect(app.getText('Power')).toHaveCount(0);
});

test('changing the PIN asks for the current one and replaces it', async ({ app }) => {
  await openAppWithPin(app);
  await app.pressControl('Change PIN');
  await typePin(app, 'Enter your current PIN', PIN);
  await expect(app.getText('A forgotten PIN cannot be reset')).toBeVisible();
  await app.pressControl('Continue');
  await typePin(app, 'Choose a new PIN', '13579135');
  await typePin(app, 'Enter it once more', '13579135');
  await app.pressControl('Lock now');
  await typePin(app, 'Enter your PIN', '13579135');

  await expect(app.getControl('Settings', 'heading')).toBeVisible();
});

test('removing the PIN asks for the current one', async ({ app }) => {
  await openAppWithPin(app);
  await app.pressControl('Remove PIN');
  await expect(app.getControl('Remove PIN', 'heading')).toBeVisible();
  await expectAccessible(app.page);
  await typePin(app, 'Enter your current PIN', PIN);

  await expect(app.getText('PIN removed')).toBeVisible();
});

test('the database that replaces a damaged one is locked too', async ({ app }) => {
  await openAppWithPin(app);
  await seedBrowserDatabase(app.page, app.url, Buffer.alloc(32_768, 'damaged'));
  await app.open();
  await app.pressControl('Continue with a new database');
  await expect(app.getControl('Enter your PIN', 'heading')).toBeVisible();
});
