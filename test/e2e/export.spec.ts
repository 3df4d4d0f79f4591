import { readFile } from 'node:fs/promises';

import { buildContract, buildYearFixture } from '../support/billing-fixture';
import { buildMeter, buildReadings } from '../support/household-fixture';
import { readPdf } from '../support/read-pdf';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

async function downloadFile(app: AppDriver, buttonName: string) {
  const download = app.page.waitForEvent('download');
  await app.pressControl(buttonName);
  return readFile(await (await download).path());
}

test('check 12: a PDF with the readings and charts is downloaded', async ({ app }) => {
  await app.open('/meters/Power', buildYearFixture(1400));
  await app.pressControl('Export');
  await expect(app.getControl('Include charts', 'switch')).toBeChecked();

  const { text, pages } = readPdf(await downloadFile(app, 'Export PDF'));
  expect(text).toContain('Date Reading Δ Use Note');
  expect(text).toContain('1 Jan 2026, 0:00 1,400.0 kWh 1,400.0 kWh');
  expect(text).toContain('Consumption per month');
  expect(pages[0].strokeCount).toBeGreaterThan(0);
});

test('the analysis of chosen dates is downloaded as CSV', async ({ app }) => {
  await app.open('/settings', buildYearFixture(3650));
  await app.pressControl(/^Export/);
  await app.getControl('CSV', 'radio').press('Space');
  await app.pressControl(/^Contents/);
  await app.pressControl(/^Analysis/, 'radio');
  await app.pressControl(/^Period/);
  await app.pressControl('Choose dates', 'radio');
  await app.fillFields({ 'First day': '2025-02-01', 'Last day': '2025-02-28' });

  expect(String(await downloadFile(app, 'Export CSV')).split('\r\n')).toEqual([
    '\ufeffMeter,First day,Last day,Use,Unit,Cost,Currency,Remark',
    'Power,2025-02-01,2025-02-28,280,kWh,94,EUR,Estimated',
    '',
  ]);
});

test('moving house gives a handover PDF for one group, then archives its meters', async ({
  app,
}) => {
  const power = buildMeter('Power', { groupId: 'flat', serial: 'A-1' });
  const water = buildMeter('Water', { kind: 'water', groupId: 'flat', serial: 'W-7' });
  await app.open('/settings', {
    groups: [{ id: 'flat', name: 'Flat', sortIndex: 0 }],
    meters: [power, water, buildMeter('Cabin')],
    contracts: [buildContract(power)],
    readings: [
      ...buildReadings(power, { '2025-01-01': 1000, '2025-06-30 15:30': 1700 }),
      ...buildReadings(water, { '2025-06-29': 50, '2025-07-01': 52 }),
    ],
  });
  await app.pressControl(/^Moving house/);
  await app.pressControl(/^Group/);
  await app.pressControl('Flat', 'radio');
  await app.fillFields({ 'Handover day': '2025-06-30', Address: 'Łąkowa 5' });

  const { lines, text } = readPdf(await downloadFile(app, 'Create handover PDF'));
  expect(lines).toEqual(
    expect.arrayContaining([
      'Łąkowa 5 30 Jun 2025',
      'Power A-1 1,700.0 kWh 30 Jun 2025, 15:30',
      'Water W-7',
      'Place, date, signature Place, date, signature',
    ]),
  );
  expect(text).not.toContain('Cabin');

  await expect(app.getText(/will end here on 30 Jun 2025: Power/)).toBeVisible();
  await app.pressControl('End and archive');
  await expect(app.getText('Archived (2)')).toBeVisible();
  await expect(app.getText('Cabin')).toBeVisible();
});
