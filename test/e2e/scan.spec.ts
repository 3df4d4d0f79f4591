import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { drawCounter } from '../../dev/node/draw-counter';
import { createLaunchOptions } from '../../dev/node/find-chromium';
import { buildMeter, buildReadings } from '../support/household-fixture';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

// A JPEG file is a Motion JPEG video of one frame.
const VIDEO_PATH = resolve('test-results', `counter-${process.pid}.mjpeg`);

/** Each test downloads and compiles the model before its first value appears. */
const FIRST_SCAN_OPTIONS = { timeout: 60_000 };

const power = buildMeter('Power');
const at4100 = { meters: [power], readings: buildReadings(power, { '2025-01-22': 4100 }) };

test.use({
  permissions: ['camera'],
  launchOptions: createLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    '--deny-permission-prompts',
  ]),
});

test.beforeAll(async () => {
  await mkdir(dirname(VIDEO_PATH), { recursive: true });
  await drawCounter('04235', '6').jpeg().toFile(VIDEO_PATH);
});

async function takePhoto(app: AppDriver) {
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
  await app.pressControl('Take photo');
}

test('check 10: without camera permission, Scan explains and offers manual entry', async ({
  app,
  context,
}) => {
  await context.clearPermissions();
  await app.open('/meters/Power', at4100);
  await app.pressControl('Scan');
  await expect(app.getText(/allow it in the site settings/)).toBeVisible();
  await app.pressControl('Type it in');

  await expect(app.getField('Meter reading')).toBeFocused();
});

test('a counter in front of the camera becomes a saved reading', async ({ app }) => {
  await app.open('/meters/Power', at4100);
  await app.pressControl('Scan');
  await takePhoto(app);
  await app.getControl(/^4,235\.6/).click(FIRST_SCAN_OPTIONS);
  await expect(app.getField('Meter reading')).toHaveValue('4235.6');
  await app.pressControl('Save');

  await expect(app.getControl(/4,235\.6.*Δ 135\.6.kWh/)).toBeVisible();
});

test('a chosen photo is read after it is rotated and dragged into the frame', async ({
  app,
  page,
}) => {
  const buffer = await drawCounter('04190', '2', 100).rotate(270).png().toBuffer();
  await app.open('/meters/Power/scan', at4100);
  await expect(app.getControl('Take photo')).toBeVisible();
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl('Choose photo');
  await (await fileChooser).setFiles({ name: 'meter.png', mimeType: 'image/png', buffer });
  await app.pressControl('Rotate');
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 385, { steps: 17 });
  await page.mouse.up();
  await app.getControl('Zoom in').click({ clickCount: 2 });
  await app.pressControl('Read digits');

  await expect(app.getControl(/^4,190\.2/)).toBeVisible(FIRST_SCAN_OPTIONS);
});

test('scanning recovers after the download of the model failed', async ({ app, context }) => {
  await context.route('**/*.onnx', (route) => route.abort());
  await app.open('/meters/Power/scan', at4100);
  await takePhoto(app);
  await expect(app.getControl('Text recognition did not load', 'heading')).toBeVisible();
  await context.unrouteAll();
  await app.pressControl('Try again');
  await takePhoto(app);

  await expect(app.getControl(/^4,235\.6/)).toBeVisible(FIRST_SCAN_OPTIONS);
});
