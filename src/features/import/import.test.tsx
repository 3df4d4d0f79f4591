import { screen } from '@testing-library/react-native';

import {
  buildMeter,
  buildReadings,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { buildFile, CSV_WITH_TWO_BAD_ROWS } from '../../../test/support/import-fixture';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { countReadings, getLastReadingTime } from '../../domain/household';

const cellar = buildMeter('Cellar');

async function openPreview(text: string, fixture?: HouseholdFixture) {
  const app = await renderApp({
    url: '/import',
    fixture,
    device: { pickFile: async () => buildFile(text) },
  });
  await pressControl('Choose a file');
  return app;
}

async function submitImport() {
  await pressControl(/^Import \d+ values?$/);
  await screen.findByText(/imported, \d+ skipped/);
}

test('check 5: three valid rows are imported, and two are skipped with reasons', async () => {
  await renderApp({ device: { pickFile: async () => buildFile(CSV_WITH_TWO_BAD_ROWS) } });
  await pressControl('Import CSV');
  await pressControl('Choose a file');
  await submitImport();

  for (const text of [
    '3 imported, 2 skipped',
    'Bad date (1)',
    'Row 4 · “31.02.2025”',
    'Duplicate (1)',
    'Row 6',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test("an import from a meter's menu goes into that meter", async () => {
  const app = await renderApp({
    url: '/meters/Cellar',
    fixture: { meters: [cellar] },
    device: { pickFile: async () => buildFile(CSV_WITH_TWO_BAD_ROWS) },
  });
  await pressControl('Actions for Cellar');
  await pressControl('Import CSV');
  await pressControl('Choose a file');
  await submitImport();
  expect(countReadings(await app.readStoredHousehold(), cellar)).toBe(3);
});

test('the target can be changed to an existing meter', async () => {
  const app = await openPreview(CSV_WITH_TWO_BAD_ROWS, { meters: [cellar] });
  await pressControl(/Into “Electricity”/);
  await pressControl(/Import into/);
  await pressControl(/Cellar/, 'radio');
  await submitImport();
  expect(countReadings(await app.readStoredHousehold(), cellar)).toBe(3);
});

test('an ambiguous date blocks the import until it is answered', async () => {
  await openPreview('Date,Gas\n01/02/2025,10\n01/03/2025,25');
  expect(await screen.findByRole('button', { name: 'Import 2 values' })).toBeDisabled();
  await pressControl('2 Jan 2025');
  expect(await screen.findByText('3 Jan 2025')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import 2 values' })).toBeEnabled();
});

test('dates can mean the end of the day', async () => {
  const app = await openPreview('Date,Cellar\n2025-03-31,4620', { meters: [cellar] });
  await pressControl(/Dates mean end of day/, 'switch');
  await submitImport();
  expect(getLastReadingTime(await app.readStoredHousehold(), cellar)).toBe(
    parseLocal('2025-04-01'),
  );
});

test('an ignored column can be mapped to values', async () => {
  await openPreview('Date,Gas,Cost\n2025-01-01,10,5\n2025-02-01,25,8');
  await pressControl(/Columns and formats/);
  await pressControl(/^Cost/);
  await pressControl('Value', 'radio');
  expect(await screen.findByRole('button', { name: 'Import 4 values' })).toBeEnabled();
});

test('a proposed exchange can be declined', async () => {
  await openPreview('Date,Cellar reading\n2025-02-01,30\n2025-03-01,90\n2024-12-01,4900', {
    meters: [cellar],
    readings: buildReadings(cellar, { '2025-01-01': 5000 }),
  });
  await pressControl('Save as exchange');
  await pressControl('Skip what doesn’t fit', 'radio');
  expect(await screen.findByText('2 will be skipped')).toBeVisible();
});

test('undo removes what the import created', async () => {
  const app = await openPreview(CSV_WITH_TWO_BAD_ROWS);
  await submitImport();
  await pressControl('Undo this import');
  await screen.findByText('Import undone');
  expect((await app.readStoredHousehold()).meters).toEqual([]);
});

test('a failed write says so and keeps the preview', async () => {
  const { connection } = await openPreview(CSV_WITH_TWO_BAD_ROWS);
  await connection.executeScript('PRAGMA query_only = ON');
  await pressControl('Import 3 values');
  expect(await screen.findByRole('alert')).toHaveTextContent(/readonly/);
  expect(screen.getByRole('button', { name: 'Import 3 values' })).toBeEnabled();
});

test('a file that is no table is refused with its cause', async () => {
  await openPreview('%PDF-1.7');
  expect(await screen.findByText(/The file is not a table/)).toBeVisible();
});
