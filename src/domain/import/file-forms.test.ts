import { utils, write, type BookType } from '@e965/xlsx';
import fc from 'fast-check';

import { BERLIN } from '../../../test/support/household-fixture';
import { describeSkippedRows, previewFile } from '../../../test/support/import-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { instantSchema, microsSchema } from '../field-schemas';
import { meterSchema } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import { toLocalDate } from '../time/local-date';
import { ImportRefusal } from './refusal';
import { writeSampleCsv } from './sample-csv';

const GERMAN_CSV = 'Datum;Zählerstand Küche (m³)\r\n15.01.2025;1234,5\r\n03.03.2025;1300\r\n';

function writeWorkbook(sheets: Record<string, unknown[][]>, bookType: BookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
}

const SHEET_ROWS = [
  ['Date', 'Gas'],
  [new Date(2025, 0, 15), 1234.5],
  [new Date(2025, 2, 3), 1300],
];

test.each<[string, string | Uint8Array]>([
  ['commas', 'Date,Gas\n2025-01-15,1234.5\n2025-03-03,1300'],
  ['semicolons', GERMAN_CSV],
  ['tabs and old Mac line ends', 'Date\tGas\r2025/01/15\t1 234,5\r2025/03/03\t1 300\r'],
  ['quotes and thousands', '"Date","Gas"\n"1/15/25","1,234.5"\n"3/3/25","1,300"'],
  [
    'a sep line, a title and a footer',
    'sep=;\nMy gas\nCustomer;4711\n;\nDatum;Gas\n15.1.25;1.234,5\n\n3.3.25;1.300\nSumme;2.534,5',
  ],
  ['no header, newest first', '1300;03.03.2025\n1234,5;15.01.2025'],
  ['month names', 'Datum,Gas\n15 janv. 2025,1234.5\n"Monday, March 3rd, 2025",1300'],
  ['date parts', 'year,month,day,gas\n2025,Jan,15,1234.5\n2025,Mar,3,1300'],
  ['a time column', 'Date,Time,Gas\n2025-01-15,6:30 PM,1234.5\n2025-03-03,12:05 AM,1300'],
  ['offsets', 'time,gas\n2025-01-14T23:30:00Z,1234.5\n2025-03-02T20:00:00-05:00,1300'],
  [
    'the output of date(1)',
    'Wed Jan 15 18:30:00 CET 2025,1234.5\nMon Mar  3 07:00:00 CET 2025,1300',
  ],
  ['Unix time', 'timestamp,gas\n1736935200,1234.5\n1740996000,1300'],
  ['spreadsheet serials', 'Date,Gas\n45672,1234.5\n45719,1300'],
  ['serials and text dates', 'Date,Gas\n45672,1234.5\n2025-03-03,1300'],
  ['each line in quotes', '"Date,Gas"\n"2025-01-15,""1,234.5"""\n"2025-03-03,1300"\n'],
  [
    'a date of entry',
    'created_at,reading_date,gas\n2025-06-01 10:00,2025-01-15,1234.5\n2025-06-01 10:01,2025-03-03,1300',
  ],
  ['a year that is written once', 'Year,Month,Day,Gas\n2025,1,15,1234.5\n,3,3,1300'],
  ['compact dates', '20250115,1234.5\n20250303,1300'],
  ['units in cells', 'Date;Gas\n2025-01-15;1234,5 m³\n2025-03-03;1300 m³'],
  ['spaces and a note', '15.01.2025 1234,5\n03.03.2025 1300 after 3 weeks away'],
  ['pasted text', '3 Mar 2025Estimated1300\n15 Jan 2025Your reading1234.5'],
  ['a Markdown table', '| Date | Gas |\n|---|---|\n| 2025-01-15 | 1234.5 |\n| 2025-03-03 | 1300 |'],
  ['dates across the columns', 'name,unit,2025-01-15,2025-03-03\nGas,m3,1234.5,1300'],
  ['xlsx', writeWorkbook({ Log: SHEET_ROWS })],
  ['ods', writeWorkbook({ Log: SHEET_ROWS }, 'ods')],
  ['xls', writeWorkbook({ Log: SHEET_ROWS }, 'biff8')],
])('the same table gives the same readings with %s', async (_, content) => {
  const { series, questions } = await previewFile(content);
  const readings = series.flatMap(({ entries }) =>
    entries.map(({ takenAt, valueMicros }) => [toLocalDate(takenAt, BERLIN), toUnits(valueMicros)]),
  );
  expect({ readings, questions }).toEqual({
    readings: [
      ['2025-01-15', 1234.5],
      ['2025-03-03', 1300],
    ],
    questions: [],
  });
});

test.each(['utf8', 'latin1', 'utf16le'] as const)('a header in %s is decoded', async (encoding) => {
  const { series } = await previewFile(Buffer.from(GERMAN_CSV, encoding));
  expect(series).toMatchObject([{ meterName: 'Küche', unit: 'm³' }]);
});

test('spaces group thousands in free text if a group starts with 0', async () => {
  const { series } = await previewFile('15.01.2025 12 611\n15.02.2025 13 020');
  expect(series[0].entries.map(({ valueMicros }) => toUnits(valueMicros))).toEqual([
    12_611, 13_020,
  ]);
});

test('UTF-8 with a single multi-byte character is decoded', async () => {
  const { series } = await previewFile('Date,Consumption (m³)\n2025-01,5');
  expect(series).toMatchObject([{ unit: 'm³' }]);
});

test.each(['utf8', 'latin1'] as const)('a late first umlaut in %s is decoded', async (encoding) => {
  const text = `Datum;Stand;Notiz\n${'15.01.2025;5;\n'.repeat(1000)}03.03.2025;9;geschätzt`;
  const { series } = await previewFile(Buffer.from(text, encoding));
  expect(series[0].entries.at(-1)?.note).toBe('geschätzt');
});

test('the last line of a preamble can state the unit', async () => {
  const { series } = await previewFile('Unit,Wh\nID,Date,Usage\n7,2025-01-15,500');
  expect(series).toMatchObject([{ unit: 'Wh' }]);
});

test('a title and header that repeat for each day are one table', async () => {
  const days = ['15', '16', '17'].map(
    (day) => `Data for 2025-01-${day}\nTime,Usage\n2025-01-${day} 00:00,5\n2025-01-${day} 12:00,3`,
  );
  const { series, plan } = await previewFile(days.join('\n'));
  expect([series.map(({ entries }) => entries.length), plan.skippedRows]).toEqual([[6], []]);
});

test('a sheet for each meter gives meters that are named after the sheets', async () => {
  const rows = [['Date', 'Reading'], ...SHEET_ROWS.slice(1)];
  const { plan } = await previewFile(writeWorkbook({ Garden: rows, Garage: rows }));
  expect(plan.meters.map(({ name }) => name)).toEqual(['Garden', 'Garage']);
});

test('a sheet for each year gives one meter', async () => {
  const earlierRows = [
    ['Date', 'Gas'],
    ['2024-01-15', 500],
    ['2024-07-15', 900],
  ];
  const { plan } = await previewFile(writeWorkbook({ 2024: earlierRows, 2025: SHEET_ROWS }));
  expect(plan).toMatchObject({ importedCount: 4, meters: [{ name: 'Gas' }] });
});

test('tables side by side keep their own dates', async () => {
  const { series } = await previewFile(
    'Date,Gas,,Date,Water\n2025-01-15,5,,2025-03-03,7\n2025-02-15,9,,2025-04-03,8',
  );
  expect(series.map(({ entries }) => toLocalDate(entries[0].takenAt, BERLIN))).toEqual([
    '2025-01-15',
    '2025-03-03',
  ]);
});

test('an unquoted decimal comma between commas skips the row instead of cutting the number', async () => {
  const { plan } = await previewFile('Date,Gas\n2025-01-15,1234,5\n2025-03-03,1300');
  expect(describeSkippedRows(plan)).toEqual(['2 splitNumber']);
});

test.each(['de', 'en'] as const)('the sample CSV in %s imports whole', async (language) => {
  const { plan, questions } = await previewFile(writeSampleCsv(language));
  expect({ ...plan, questions }).toMatchObject({
    questions: [],
    importedCount: 6,
    meters: [
      { kind: 'electricity', unit: 'kWh' },
      { kind: 'gas', unit: 'm³' },
    ],
  });
});

describe('arbitrary input gives a refusal or a plan of valid records', () => {
  async function checkContent(content: string | Uint8Array) {
    const result = await previewFile(content).catch((error) =>
      expect(error).toBeInstanceOf(ImportRefusal),
    );
    for (const counter of result?.plan.counters ?? []) {
      meterSchema.validateSync(counter.meter, { strict: true });
      for (const entry of counter.entries) {
        microsSchema.validateSync(entry.valueMicros);
        instantSchema.validateSync(entry.takenAt);
        instantSchema.moreThan(entry.takenAt).nullable().validateSync(entry.endsAt);
        expect(entry.takenAt % 60_000).toBe(0);
      }
    }
  }

  test('tables of assorted cells', () => {
    const cell = fc.constantFrom(
      ...[
        'Date',
        'End',
        'Time',
        'Year',
        'Month',
        'Hour',
        'Meter',
        'Usage kW',
        'Reading',
        'Temp',
        'HT',
        'NT',
        '## Log',
        'constructor',
      ],
      ...[
        '2025-01-31',
        '1970-01-01',
        '31.02.25',
        '1/2/24 02:30',
        '26.10.2025 02:30',
        '9999-12-31',
        'Jan',
        '2024',
        '2025-03',
        '24:00',
        '45672',
        '1736935200',
      ],
      ...[
        '',
        '0',
        '-5',
        '12',
        '1.234',
        '1,5',
        '99999',
        '1e99',
        '999999999999',
        'NaN',
        'MWh',
        'UTC+01:00',
      ],
    );
    const row = fc.array(cell, { minLength: 2, maxLength: 5 }).map((cells) => cells.join(';'));
    return fc.assert(
      fc.asyncProperty(fc.array(row, { maxLength: 6 }), (rows) => checkContent(rows.join('\n'))),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });

  test.each([
    ['CSV', new TextEncoder().encode(writeSampleCsv('de'))],
    ['xlsx', writeWorkbook({ Log: SHEET_ROWS })],
  ])('a corrupted %s file', (_, bytes) => {
    const edit = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
    return fc.assert(
      fc.asyncProperty(fc.array(edit), (edits) => {
        const corrupted = bytes.slice();
        for (const [index, byte] of edits) corrupted[index] = byte;
        return checkContent(corrupted);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
