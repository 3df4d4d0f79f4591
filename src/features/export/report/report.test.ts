import { range as listIntegers } from 'd3-array';

import {
  buildBillingFixture,
  buildContract,
  buildYearFixture,
} from '../../../../test/support/billing-fixture';
import { buildExactDecimalsFixture, exportFixture } from '../../../../test/support/export-fixture';
import {
  buildExchange,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  parseLocal,
} from '../../../../test/support/household-fixture';
import { readPdf } from '../../../../test/support/read-pdf';
import { JobCancelledError } from '../../../domain/job-control';
import { createVirtualSource } from '../../../domain/meters/virtual-source';
import { addDays } from '../../../domain/time/local-date';
import { CONTENT } from '../../../ui/pdf/pdf-style';

const power = buildMeter('Power', { serial: 'A-1' });
const dailyFixture = {
  meters: [power],
  readings: buildReadings(
    power,
    Object.fromEntries(listIntegers(150).map((index) => [addDays('2025-01-01', index), index])),
  ),
};

async function readReport(...parameters: Parameters<typeof exportFixture>) {
  return readPdf((await exportFixture(...parameters)).bytes);
}

function buildNoteFixture(note: string, name = 'Power') {
  return {
    meters: [{ ...power, name }],
    readings: buildReadings(power, { '2025-01-01': 1 }, { note }),
  };
}

test('a final bill has its lines, the advances and the balance in words', async () => {
  const { lines } = await readReport(buildYearFixture(1400));
  expect(lines).toEqual(
    expect.arrayContaining([
      'Bill for 1 Jan 2025 – 31 Dec 2025',
      expect.stringMatching(/^Use 1,400 kWh × .* €420\.00$/),
      'Total €540.00',
      'Paid in advance 12 × €50.00 €600.00',
      'Balance €60.00 refund',
    ]),
  );
});

test('a running bill ends at the last reading', async () => {
  const { lines } = await readReport(buildBillingFixture({ '2025-01-01': 0, '2025-07-01': 700 }));
  expect(lines).toEqual(
    expect.arrayContaining(['Up to the reading of 1 Jul 2025', 'Balance €30.00 in credit']),
  );
});

test('a German report has German words, dates and numbers', async () => {
  const { lines } = await readReport(buildYearFixture(1400), { language: 'de' });
  expect(lines).toEqual(
    expect.arrayContaining([
      'Power 1. Jan. 2025 – 31. Dez. 2025 1.400,0 kWh 3,84 kWh 540,00 €',
      'Saldo 60,00 € Erstattung',
    ]),
  );
});

test('a report without costs shows no money', async () => {
  const { text } = await readReport(buildYearFixture(1400), { includesCosts: false });
  expect(text).not.toMatch(/€|Cost|Bill/);
});

test('a report without charts draws none', async () => {
  const { pages } = await readReport(buildYearFixture(1400), { includesCharts: false });
  expect(pages.filter(({ strokeCount }) => strokeCount > 0)).toEqual([]);
});

test('a report without the list of readings shows no notes', async () => {
  const { text } = await readReport(buildNoteFixture('On holiday'), { includesReadings: false });
  expect(text).not.toContain('On holiday');
});

test('case 12: 0.1 + 0.2 is exactly 0.3, and half a cent rounds up, in the PDF', async () => {
  const { lines } = await readReport(buildExactDecimalsFixture());
  expect(lines).toEqual(
    expect.arrayContaining([
      'Sum 1 Jan 2025 0.300 m³ 0.300 m³ No price',
      'Power 1 Jan 2025 50.0 kWh 50.00 kWh €14.13',
    ]),
  );
});

test('the total counts gas once when its conversion has the contract', async () => {
  const gas = buildMeter('Gas', { kind: 'gas', pricePerUnit: '1' });
  const energy = buildVirtualMeter('Energy', [createVirtualSource(gas.id)]);
  const { lines } = await readReport({
    meters: [gas, energy],
    contracts: [buildContract(energy)],
    readings: buildReadings(gas, { '2025-01-01': 0, '2026-01-01': 1400 }),
  });
  expect(lines.find((line) => line.startsWith('Total'))).toBe('Total €540.00');
});

test('an exchange is listed with both counters, and Δ spans it', async () => {
  const { text } = await readReport({
    meters: [power],
    readings: buildReadings(power, { '2025-01-01 10:00': 1120, '2025-01-20 10:00': 30 }),
    exchanges: [buildExchange(power, '2025-01-10 10:00', { single: [1150, 0] }, 'B-2')],
  });
  expect(text).toContain(
    [
      '10 Jan 2025, 10:00 1,150.0 kWh Exchange: old meter · No. A-1',
      '10 Jan 2025, 10:00 0.0 kWh Exchange: new meter · No. B-2',
      '20 Jan 2025, 10:00 30.0 kWh 60.0 kWh',
    ].join('\n'),
  );
});

test('a note on both tariffs of a reading is printed once', async () => {
  const readings = (['high', 'low'] as const).flatMap((tariff) =>
    buildReadings(power, { '2025-01-01': 1 }, { tariff, note: 'New boiler' }),
  );
  const { text } = await readReport({ meters: [{ ...power, hasTariffs: true }], readings });
  expect(text.match(/New boiler/g)).toHaveLength(1);
});

test('a range lists its opening and closing reading, and no use from before it', async () => {
  const range = { start: parseLocal('2025-02-01'), end: parseLocal('2025-02-02') };
  const { lines } = await readReport(dailyFixture, { range });
  expect(lines.filter((line) => /^\d+ \w+ 2025, 0:00 [\d.]+ kWh/.test(line))).toEqual([
    '1 Feb 2025, 0:00 31.0 kWh',
    '2 Feb 2025, 0:00 32.0 kWh 1.0 kWh',
  ]);
});

describe('a table of several pages', () => {
  let report: ReturnType<typeof readPdf>;
  beforeAll(async () => {
    report = await readReport(dailyFixture);
  });

  test('holds every reading', () => {
    expect(report.lines.filter((line) => /0:00 [\d.]+ kWh/.test(line))).toHaveLength(150);
  });

  test('repeats the meter and the header on each further page', () => {
    expect(report.pages.slice(1).map(({ lines }) => lines.slice(0, 3))).toEqual(
      Array(4).fill(['Power', 'Readings (continued)', 'Date Reading Δ Use Note']),
    );
  });

  test('numbers each page', () => {
    expect(report.text.match(/Page \d of \d/g)).toEqual(
      listIntegers(1, 6).map((pageNumber) => `Page ${pageNumber} of 5`),
    );
  });
});

test('Latin, Greek and Cyrillic letters are kept, also with separate accents', async () => {
  const note = 'Łukasz Nguyễn Şahin Ωμέγα Підвал';
  const { text } = await readReport(buildNoteFixture(note.normalize('NFD')));
  expect(text).toContain(note);
});

test('a character that the font lacks becomes a box, which the footer explains', async () => {
  const { text } = await readReport(buildNoteFixture('Read 👍🏽 by 山田'));
  expect(text).toMatch(/Read □ by □□\n.*□ stands for a character/s);
});

test('a long name and a long note stay inside the margins, and lose nothing', async () => {
  const { pages, text } = await readReport(buildNoteFixture('Ж'.repeat(1000), 'W'.repeat(80)));
  const rightEdges = pages.flatMap(({ items }) => items.map(({ x, width }) => x + width));
  expect(Math.max(...rightEdges)).toBeLessThan(CONTENT.left + CONTENT.width + 0.1);
  expect(text.match(/Ж/g)).toHaveLength(1000);
});

test('a note that is taller than a page continues on the next', async () => {
  const { pages } = await readReport(buildNoteFixture('Ж\n'.repeat(150)));
  const visibleItems = pages.flatMap(({ items }) =>
    items.filter(({ text, y }) => text === 'Ж' && y > 60),
  );
  expect(visibleItems).toHaveLength(150);
});

test('a report can be cancelled while its pages are drawn', async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.5 && controller.abort();
  const control = { signal: controller.signal, onProgress };
  await expect(exportFixture(dailyFixture, { control })).rejects.toThrow(JobCancelledError);
});
