import { buildMeter, buildReadings } from '../support/household-fixture';
import { expect, test } from './support/fixtures';

const power = buildMeter('Power');
const at1120 = { meters: [power], readings: buildReadings(power, { '2025-01-22': 1120 }) };

test('check 2: a reading of 1120 one day after 1000 shows Δ 120 kWh', async ({ app }) => {
  await app.open('/meters/Power', {
    meters: [power],
    readings: buildReadings(power, { '2025-01-21 18:00': 1000 }),
  });
  await app.pressControl('Add reading');
  await app.submitForm({ 'Meter reading': '1120', Date: '2025-01-22', Time: '18:00' });

  await expect(app.getControl(/1,120\.0.*Δ 120.kWh/)).toBeVisible();
});

test('check 3: a lower reading warns, and Cancel keeps the last reading', async ({ app }) => {
  await app.open('/', at1120);
  await app.pressControl('Add reading for Power');
  await app.submitForm({ 'Meter reading': '50' });
  await expect(app.getControl('Lower than previous', 'heading')).toBeVisible();
  await app.pressControl('Cancel');
  await app.pressControl('Back');
  await app.pressControl('Discard');

  await expect(app.getControl('1,120.0 kWh', 'img')).toBeVisible();
});

test('check 4: an exchange from 1150 to 0 and a reading of 30 give Δ 60', async ({ app }) => {
  await app.open('/meters/Power', at1120);
  await app.pressControl('Exchange meter');
  await app.submitForm({ 'Final value': '1150', 'Start value': '0' });
  await app.pressControl('Add reading');
  await app.submitForm({ 'Meter reading': '30' });

  await expect(app.getControl(/30\.0.*Δ 60.kWh/)).toBeVisible();
});

test('a reading is still there after a reload', async ({ app }) => {
  await app.open('/', at1120);
  await app.pressControl('Add reading for Power');
  await app.submitForm({ 'Meter reading': '1.234,5' });
  await expect(app.getText('Read today')).toBeVisible();
  await app.page.reload();

  await expect(app.getControl('1,234.5 kWh', 'img')).toBeVisible();
});

test('Save as exchange stores the exchange together with the reading and its note', async ({
  app,
}) => {
  await app.open('/meters/Power', at1120);
  await app.pressControl('Add reading');
  await app.submitForm({ 'Meter reading': '50', Note: '100%41 & <b>new</b>?' });
  await app.pressControl('Save as exchange');
  await expect(app.getField('Final value')).toHaveValue('1120');
  await app.submitForm({ 'Final value': '1150' });

  await expect(app.getControl(/50\.0.*Δ 80.kWh/)).toContainText('100%41 & <b>new</b>?');
});
