import { utils, write } from '@e965/xlsx';
import { readFile } from 'node:fs/promises';

import { CSV_WITH_TWO_BAD_ROWS } from '../support/import-fixture';
import { expectAccessible } from './support/accessibility';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

async function chooseFile(app: AppDriver, buffer: Buffer, name = 'readings.csv') {
  await app.chooseFile('Choose a file', buffer, name);
}

test('check 5: three valid rows are imported, and two are skipped with reasons', async ({
  app,
}) => {
  await app.open('/');
  await app.pressControl('Import CSV');
  await chooseFile(app, Buffer.from(CSV_WITH_TWO_BAD_ROWS));
  await app.pressControl('Import 3 values');
  for (const text of ['3 imported, 2 skipped', 'Bad date (1)', 'Row 4', 'Duplicate (1)', 'Row 6']) {
    await expect(app.getText(text)).toBeVisible();
  }

  await app.pressControl('Electricity 3 values');
  await expect(app.getControl(/Δ 130\.5.kWh/)).toBeVisible();
});

test('a workbook opens in a preview without accessibility violations', async ({ app }) => {
  const sheet = utils.aoa_to_sheet([
    ['Date', 'Gas (m³)'],
    [new Date(2025, 0, 15), 3195.125],
    [new Date(2025, 1, 15), 3402.87],
  ]);
  await app.open('/import');
  await chooseFile(app, write(utils.book_new(sheet), { type: 'buffer' }), 'gas.xlsx');
  await app.pressControl(/Into “Gas”/);
  await app.pressControl(/Columns and formats/);

  await expect(
    app.getControl('Chart of the values, from 3,195.125 m³ to 3,402.87 m³', 'img'),
  ).toBeVisible();
  await expectAccessible(app.page);
});

test('the downloaded sample CSV imports once, and adds nothing a second time', async ({ app }) => {
  await app.open('/settings');
  await app.pressControl(/Import CSV/);
  const download = app.page.waitForEvent('download');
  await app.pressControl('Sample CSV in German');
  const sample = await readFile(await (await download).path());

  await chooseFile(app, sample);
  await app.pressControl('Import 6 values');
  await app.pressControl('Import another file');
  await chooseFile(app, sample);
  await expect(app.getControl('Nothing new to import')).toBeDisabled();
});
