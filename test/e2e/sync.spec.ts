import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';

import { createLaunchOptions } from '../../dev/node/find-chromium';
import { TWO_METERS } from '../support/backup-fixtures';
import { buildMeter, buildReadings } from '../support/household-fixture';
import { expectAccessible } from './support/accessibility';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/backend-fixtures';

// Chromium shows this JPEG file as the camera's picture.
const VIDEO_PATH = resolve('test-results', `qr-code-${process.pid}.mjpeg`);

test.use({
  permissions: ['camera'],
  launchOptions: createLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});

async function showPairingCode(app: AppDriver) {
  await app.open('/settings', TWO_METERS);
  await expect(app.getText('Everything is synced')).toBeVisible();
  await app.pressControl(/^Add a device/);
  return app.getText(/^\w{4}-\w{4}-/).innerText();
}

async function submitCode(app: AppDriver, code: string) {
  await app.fillFields({ 'Recovery code': code });
  await app.pressControl('Find my household');
}

async function addReading(app: AppDriver, meterName: string, value: string) {
  await app.pressControl(`Add reading for ${meterName}`);
  await app.submitForm({ 'Meter reading': value });
  await expect(app.getControl(`Add reading for ${meterName}`)).toBeVisible();
}

test('two paired profiles agree after both were edited offline', async ({ app, openProfile }) => {
  const code = await showPairingCode(app);
  const otherApp = await openProfile();
  await otherApp.open();
  await otherApp.pressControl('Join a household');
  await submitCode(otherApp, code);
  await app.open();
  for (const profile of [app, otherApp]) {
    await expect(profile.getControl(/^Water.*84\.125/)).toBeVisible();
    await profile.page.context().setOffline(true);
  }

  await addReading(app, 'Power', '1300');
  await addReading(otherApp, 'Water', '85');
  for (const profile of [app, otherApp]) {
    await profile.pressControl('Settings', 'tab');
    await expect(profile.getText('Changes are waiting to be sent')).toBeVisible();
    await profile.page.context().setOffline(false);
    await expect(profile.getText('Everything is synced')).toBeVisible();
    await profile.pressControl('Meters', 'tab');
  }
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  for (const profile of [app, otherApp]) {
    await expect(profile.getControl(/^Power.*1,300\.0/)).toBeVisible();
    await expect(profile.getControl(/^Water.*85\.000/)).toBeVisible();
  }
});

test('a browser joins by scanning the QR code that another one shows', async ({
  app,
  openProfile,
}) => {
  await showPairingCode(app);
  const picture = await app.getControl('QR code of your recovery code', 'img').screenshot();
  await mkdir(dirname(VIDEO_PATH), { recursive: true });
  await sharp(picture).rotate(10).resize(640, 480, { fit: 'contain' }).jpeg().toFile(VIDEO_PATH);

  const otherApp = await openProfile();
  await otherApp.open('/backup/enter-code');
  await otherApp.pressControl('Scan a QR code');

  await expect(otherApp.getControl(/^Water.*84\.125/)).toBeVisible();
});

test('a merged profile’s differing reading can be chosen on the other profile', async ({
  app,
  openProfile,
}) => {
  const code = await showPairingCode(app);
  const localPower = buildMeter('power');
  const otherApp = await openProfile();
  await otherApp.open('/backup/enter-code', {
    meters: [localPower],
    readings: buildReadings(localPower, { '2025-07-01': 1260 }),
  });
  await submitCode(otherApp, code);
  await otherApp.pressControl('Merge and join');
  await otherApp.pressControl('Settings', 'tab');
  await expect(otherApp.getText('Everything is synced')).toBeVisible();

  await app.open();
  await app.pressControl('Review');
  await expect(app.getControl(/Use instead/)).toBeVisible();
  await expectAccessible(app.page);
  await app.pressControl(/Use instead/);
  await app.pressControl('Close');

  await expect(app.getControl(/^Power.*1,260\.0/)).toBeVisible();
});
