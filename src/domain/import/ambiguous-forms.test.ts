import { BERLIN } from '../../../test/support/household-fixture';
import { describeSkippedRows, previewFile } from '../../../test/support/import-fixture';
import { toUnits } from '../numbers/micros';
import { toLocalDate } from '../time/local-date';

/** Starts each of `rows` with a date and `delimiter`. */
function writeRows(delimiter: string, rows: string[]) {
  return rows.map((row, index) => `2025-0${index + 1}-15${delimiter}${row}`).join('\n');
}

async function readFirstValues(content: string) {
  const { series } = await previewFile(content);
  return series[0].entries.map(({ valueMicros }) => toUnits(valueMicros));
}

describe('a comma between digits in a comma-separated file without a header', () => {
  test.each([
    ['in every row', ['1234,5', '1300,2', '1410,8'], 1],
    ['in one row', ['1234', '1300,25', '1410'], 2],
    ['before four decimals', ['1234,5678', '1300,1234', '1410,9921'], 1],
    ['before a unit', ['1.234,5 kWh', '1.300,2 kWh'], 1],
    ['that may group thousands', ['12,345.6', '13,020.1'], 1],
  ])('%s is refused', async (_, rows, rowNumber) => {
    await expect(previewFile(writeRows(',', rows))).rejects.toMatchObject({
      refusalCause: 'ambiguousComma',
      rowNumber,
    });
  });

  test.each([
    ['long numbers', ['1234,5000', '1300,5100']],
    ['a second counter', ['1234,5', '1300,9', '1410,14', '1500,22', '1620,31']],
    ['the use', ['1234,', '1300,66', '1410,110']],
    ['a space', ['1234, 5', '1300, 2']],
    ['decimal points elsewhere', ['1234,5,7.5', '1300,2,3.5']],
  ])('separates columns if it is followed by %s', async (_, rows) => {
    expect(await readFirstValues(writeRows(',', rows))).toEqual(rows.map((row) => parseInt(row)));
  });
});

describe('a space between digits in free text', () => {
  test.each([
    ['in every row', ['12 345', '12 611']],
    ['after a label', ['Gas 812 Power 12 345', 'Gas 900 Power 12 611']],
    ['in one row', ['870', '990', '1 120']],
  ])('%s is refused', async (_, rows) => {
    await expect(previewFile(writeRows(' ', rows))).rejects.toMatchObject({
      refusalCause: 'ambiguousSpace',
    });
  });

  test.each([
    [
      ['990', '1 020', '1 150'],
      [990, 1020, 1150],
    ],
    [
      ['1 233 900', '1 234 020'],
      [1_233_900, 1_234_020],
    ],
  ])('groups thousands in %j', async (rows, expectedValues) => {
    expect(await readFirstValues(writeRows(' ', rows))).toEqual(expectedValues);
  });

  test('separates columns if another row has two numbers', async () => {
    expect(await readFirstValues(writeRows(' ', ['950 345', '1020 360']))).toEqual([950, 1020]);
  });

  test('separates columns if the header names two meters', async () => {
    const content = `Date Gas Water\n${writeRows(' ', ['120 345', '150 360'])}`;
    expect(await readFirstValues(content)).toEqual([120, 150]);
  });
});

describe('a two-digit number after a month name', () => {
  const writeDates = (dates: string) =>
    [
      'Date,Reading',
      ...dates.split(', ').map((date, index) => `${date},${1000 + 70 * index}`),
    ].join('\n');

  test.each(['Jan 15, Feb 15, Mar 15', 'Jan 15, Jan 22, Feb 03', 'Jan-15, Feb-14, Mar-16'])(
    'is questioned in %s',
    async (dates) => {
      const { questions } = await previewFile(writeDates(dates));
      expect(questions).toMatchObject([{ type: 'yearOrDay' }]);
    },
  );

  test.each([
    'Nov 24, Dec 24, Jan 25, Feb 25',
    'Jan-25, Feb-25',
    "Jan '25, Feb '25",
    'Jan 98, Feb 98',
  ])('is a year in %s', async (dates) => {
    expect((await previewFile(writeDates(dates))).questions).toEqual([]);
  });

  test('is a year if the user says so', async () => {
    const { series, questions } = await previewFile(writeDates('Jan 15, Feb 15'), {
      numberAfterMonth: 'year',
    });
    expect([toLocalDate(series[0].entries[0].takenAt, BERLIN), questions]).toEqual([
      '2015-01-01',
      [],
    ]);
  });

  test('refuses the file if the user says that all are days', async () => {
    await expect(
      previewFile(writeDates('Jan 15, Feb 15'), { numberAfterMonth: 'day' }),
    ).rejects.toMatchObject({ refusalCause: 'missingYear' });
  });

  test('is a bad date among full dates if the user says that it is a day', async () => {
    const { plan } = await previewFile(writeDates('Jan 15 2025, Feb 15, Mar 15 2025'), {
      numberAfterMonth: 'day',
    });
    expect(describeSkippedRows(plan)).toEqual(['3 badDate']);
  });
});
