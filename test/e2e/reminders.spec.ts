import { readFile } from 'node:fs/promises';

import { buildMeter, buildReadings } from '../support/household-fixture';
import { expect, test } from './support/fixtures';

const meters = ['A', 'B', 'C', 'D', 'E'].map((name) => buildMeter(name));
const readings = meters.flatMap((meter) => buildReadings(meter, { '2025-01-01': 1000 }));

test('a browser says that it cannot send reminders, and saves a calendar file', async ({ app }) => {
  await app.open('/reminders', { meters });
  await expect(app.getText('A browser cannot send reminders')).toBeVisible();
  await app.pressControl('Add reminder for A');
  await app.pressControl(/^Also for all meters/, 'switch');
  await app.submitForm({ Time: '07:30' });
  const download = app.page.waitForEvent('download');
  await app.pressControl('Save calendar file');

  const calendar = await readFile(await (await download).path(), 'utf8');
  expect(calendar.match(/^DTSTART:\d{6}01T073000/gm)).toHaveLength(5);
  expect(calendar).toContain(`URL:${app.url}/meters/E/reading`);
});

test('a round of five meters takes six taps plus the digits', async ({ app }) => {
  await app.open('/', { meters, readings });
  await app.pressControl('Reading round');
  for (const { name } of meters) {
    await expect(app.getControl(name, 'heading')).toBeVisible();
    await app.page.keyboard.type('1120');
    await expect(app.getText(/Δ 120.kWh/)).toBeVisible();
    await app.pressControl('Next');
  }

  await expect(app.getControl('5 readings saved', 'heading')).toBeVisible();
});

test('the field has the focus again after a warning in a round is cancelled', async ({ app }) => {
  await app.open('/round?scope=group', { meters, readings });
  await app.getField('Meter reading').pressSequentially('50\n');
  await app.pressControl('Cancel');

  await expect(app.getField('Meter reading')).toBeFocused();
});
