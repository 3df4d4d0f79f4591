import sharp from 'sharp';

import { buildMeter, buildReadings } from '../support/household-fixture';
import { expect, test } from './support/fixtures';

const MONTH_CHART = 'Consumption per month';

const meter = buildMeter('Power', { pricePerUnit: '0.3', color: '#0000ff' });
const fixture = {
  meters: [meter],
  readings: buildReadings(meter, {
    '2024-01-01': 0,
    '2025-01-01': 3000,
    '2025-02-01': 3310,
    '2025-03-01': 3450,
    '2025-04-01': 3600,
  }),
};

test('check 8: a hidden chart and a dragged order survive a restart', async ({ app }) => {
  await app.open('/charts', fixture);
  await expect(app.getControl('Month comparison', 'slider')).toBeVisible();
  await app.pressControl('Edit charts');
  await app.pressControl('Hide Month comparison');
  await expect(app.getControl('Show Month comparison')).toBeVisible();
  await app.dragRow('Costs per month', MONTH_CHART);
  await expect(app.page.getByRole('group').first()).toHaveText('Costs per month');
  await app.open('/charts');

  await expect(app.page.getByRole('slider').first()).toHaveAccessibleName('Costs per month');
  await expect(app.getText('Month comparison')).toBeHidden();
  await app.pressControl('Edit charts');
  await expect(app.getControl('Show Month comparison')).toBeVisible();
});

test('a chart is rendered once it is scrolled into view', async ({ app }) => {
  await app.open('/charts', fixture);
  await expect(app.getControl(MONTH_CHART, 'slider')).toBeVisible();
  await expect(app.getControl('Costs per day', 'slider')).toHaveCount(0);
  await app.getControl('Not enough data', 'heading').scrollIntoViewIfNeeded();

  await expect(app.getControl('Costs per day', 'slider')).toBeVisible();
  await expect(app.getControl(MONTH_CHART, 'slider')).toHaveCount(0);
});

test('the mouse and the keyboard show a value', async ({ app }) => {
  await app.open('/charts', fixture);
  const chart = app.getControl(MONTH_CHART, 'slider');
  await chart.hover({ position: { x: 15, y: 100 } });
  await expect(chart).toContainText('January 2025310 kWh');
  await chart.press('ArrowRight');

  await expect(chart).toHaveAttribute('aria-valuetext', /February 2025, Consumption 140\skWh/);
});

test('the full-screen table lists a custom range cut at its dates', async ({ app }) => {
  await app.open('/charts', fixture);
  await app.pressControl('Custom', 'radio');
  await app.fillFields({ 'First day': '2025-01-22', 'Last day': '2025-02-28' });
  await app.pressControl('Show');
  await app.pressControl(`Open ${MONTH_CHART} full screen`);

  await expect(app.page.getByRole('rowheader')).toHaveText([
    /22 Jan – 31 Jan 2025.*Partial/,
    'February 2025',
  ]);
  await expect(app.page.getByRole('cell')).toHaveText(['100 kWh', '140 kWh']);
});

test("the exported PNG shows the bars in the meter's color", async ({ app }) => {
  await app.open('/charts/consumptionPerMonth', fixture);
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressControl('Export as PNG');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('Power-Consumption-per-month.png');
  const [red, , blue] = (await sharp(await download.path()).stats()).channels;
  expect(blue.mean - red.mean).toBeGreaterThan(10);
});
