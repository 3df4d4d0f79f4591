import { screen, waitFor } from '@testing-library/react-native';

import { buildContract } from '../../../test/support/billing-fixture';
import { buildRegularReadings } from '../../../test/support/chart-fixture';
import {
  buildMeter,
  buildReadings,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { readPdf } from '../../../test/support/read-pdf';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import type { Device } from '../../device/device';
import type { SharedFile } from '../../device/files/file-types';
import { HOUR_MS } from '../../domain/time/time-range';

// Jest's phone presets leave `import()` to Metro, so the real renderer is required instead.
jest.mock('../../ui/pdf/load-pdf-renderer', () => ({
  loadPdfRenderer: async () => jest.requireActual('../../ui/pdf/render-pdf'),
}));

const power = buildMeter('Power', { serial: 'A-1' });
const water = buildMeter('Water', { kind: 'water' });
const FIXTURE = {
  meters: [power, water],
  contracts: [buildContract(power)],
  readings: [
    ...buildReadings(power, { '2025-05-01 10:00': 1000, '2025-07-25 10:00': 1120 }),
    ...buildReadings(water, { '2025-05-01 10:00': 50 }),
  ],
};

async function renderWithShareSheet(
  url: string,
  fixture: HouseholdFixture = FIXTURE,
  device: Partial<Device> = {},
) {
  const sharedFiles: SharedFile[] = [];
  const shareFile = async (file: SharedFile) => void sharedFiles.push(file);
  const app = await renderApp({ url, fixture, device: { shareFile, ...device } });
  const waitForSharedFile = async () => {
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    return sharedFiles[0];
  };
  return { ...app, sharedFiles, waitForSharedFile };
}

test('check 12: the share sheet opens with a PDF that lists the readings and charts', async () => {
  const { waitForSharedFile } = await renderWithShareSheet('/meters/Power');
  await pressControl('Export');
  await pressControl('Export PDF');

  const file = await waitForSharedFile();
  expect(file).toMatchObject({
    name: 'Consumption-report-2025-07-25-Power.pdf',
    mimeType: 'application/pdf',
  });
  const { text, pages } = readPdf(file.bytes);
  expect(text).toContain('25 Jul 2025, 10:00 1,120.0 kWh 120.0 kWh');
  expect(text).toContain('Consumption per month');
  expect(pages[0].strokeCount).toBeGreaterThan(0);
});

test('a CSV file holds only the ticked meters', async () => {
  const { waitForSharedFile } = await renderWithShareSheet('/export');
  await pressControl('CSV', 'radio');
  await pressControl('Power', 'checkbox');
  await pressControl('Export CSV');

  const lines = Buffer.from((await waitForSharedFile()).bytes)
    .toString()
    .trim()
    .split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringMatching(/^Water,2025-05-01 10:00,/)]);
});

test('a period without readings is refused with what to do', async () => {
  await renderWithShareSheet('/export');
  await pressControl(/^Period/);
  await pressControl('Last year', 'radio');
  await pressControl('Export PDF');
  expect(await screen.findByText(/There are no readings in this period/)).toBeOnTheScreen();
});

test('too many readings for a PDF offer a report without their list', async () => {
  const readings = buildRegularReadings(
    power,
    { start: '2024-01-01', stepMs: HOUR_MS, stepCount: 5000 },
    () => 1,
  );
  const { waitForSharedFile } = await renderWithShareSheet('/export', {
    meters: [power],
    readings,
  });
  await pressControl('Export PDF');
  expect(
    await screen.findByText(/5,001 readings, and a PDF lists at most 5,000/),
  ).toBeOnTheScreen();
  await pressControl('Export without the list');
  expect(readPdf((await waitForSharedFile()).bytes).pages).toHaveLength(1);
});

test('Cancel ends an export whose font is still loading', async () => {
  const loadPdfFonts = () => new Promise<never>(() => undefined);
  await renderWithShareSheet('/export', FIXTURE, { loadPdfFonts });
  await pressControl('Export PDF');
  await pressControl('Cancel');
  await waitFor(() => expect(screen.queryByText('Creating the file…')).toBeNull());
});

test('a failure of the share sheet is shown with its cause', async () => {
  const shareFile = () => Promise.reject(new Error('No space left'));
  await renderWithShareSheet('/export', FIXTURE, { shareFile });
  await pressControl('CSV', 'radio');
  await pressControl('Export CSV');
  expect(await screen.findByText(/free storage.*No space left/)).toBeOnTheScreen();
});

describe('moving house', () => {
  test('a missing reading is entered from the list, and the address is kept', async () => {
    await renderWithShareSheet('/moving');
    await fillField('Address', '1 High Street');
    await pressControl(/^Water/);
    await fillField(/^Meter reading/, '61');
    await pressControl('Save');
    expect(await screen.findByText('61.000 m³')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1 High Street')).toBeOnTheScreen();
  });

  test('declining the offer after the PDF changes nothing', async () => {
    const { readStoredHousehold, waitForSharedFile } = await renderWithShareSheet('/moving');
    await pressControl('Create handover PDF');
    await waitForSharedFile();
    await pressControl('Change nothing');
    expect(await readStoredHousehold()).toMatchObject({
      meters: FIXTURE.meters,
      contracts: FIXTURE.contracts,
    });
  });

  test('contracts can end while the meters stay', async () => {
    const { readStoredHousehold } = await renderWithShareSheet('/moving');
    await pressControl(/^After moving out/);
    await pressControl('Only end contracts');
    expect(await readStoredHousehold()).toMatchObject({
      meters: FIXTURE.meters,
      contracts: [{ endsOn: '2025-07-25' }],
    });
  });

  test('Undo restores the contracts and the meters', async () => {
    const { readStoredHousehold } = await renderWithShareSheet('/moving');
    await pressControl(/^After moving out/);
    await pressControl('End and archive');
    await pressControl('Undo');
    expect(await readStoredHousehold()).toMatchObject({
      meters: FIXTURE.meters,
      contracts: FIXTURE.contracts,
    });
  });
});
