import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';

import { buildFile, describeSkippedRows, previewFile } from '../../../test/support/import-fixture';
import { createCheckpoint } from './checkpoint';
import { readImportSource } from './import-source';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from './refusal';

describe('limits', () => {
  const writeRows = (rowCount: number) =>
    [
      'Time,Reading',
      ...Array.from({ length: rowCount }, (_, index) => `${1.6e9 + index * 900},"${index}"`),
    ].join('\r\n');

  test('50,000 rows are accepted', async () => {
    expect((await previewFile(writeRows(50_000))).plan.importedCount).toBe(50_000);
  });

  test.each<[string, () => string | Uint8Array]>([
    ['tooManyRows', () => writeRows(50_001)],
    ['tooManyRows', () => writeRows(90_000)],
    ['tooManyColumns', () => `2025-01-01${',1'.repeat(300)}`],
    [
      'unnamedColumns',
      () =>
        ['9', '2', '5', '1']
          .map((use, index) => `2025-01-1${index}${`,${use}`.repeat(48)}`)
          .join('\n'),
    ],
    ['noReadings', () => 'Date,Reading\n10-Jan,100\n17-Jan,120'],
    ['emptyFile', () => '\n \n'],
    ['notATable', () => '%PDF-1.7\n2025-01-01,5'],
    ['notATable', () => '{"date":"2025-01-01","value":5}'],
    ['noReadings', () => 'Dear customer,\nplease read your meter.'],
    ['unclosedQuote', () => 'Date,Gas,Note\n2025-01-01,5,"cold\n2025-02-01,9,'],
    [
      'unreadableWorkbook',
      () =>
        new Uint8Array(
          write(utils.book_new(utils.aoa_to_sheet([[1]])), { type: 'array', bookType: 'xlsx' }),
        ).subarray(0, 900),
    ],
    [
      'unpackedTooLarge',
      () => zipSync({ 'sheet.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }),
    ],
  ])('a file is refused with the cause %s', async (refusalCause, createContent) => {
    await expect(previewFile(createContent())).rejects.toMatchObject({ refusalCause });
  });

  test('a cell of a million digits is a bad value', async () => {
    const { plan } = await previewFile(`Date,Gas\n2025-01-01,5\n2025-02-01,${'1'.repeat(1e6)}x`);
    expect(describeSkippedRows(plan)).toEqual(['3 badValue']);
  });

  test('an oversized file is refused without being read', async () => {
    const file = { ...buildFile(''), byteCount: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
    await expect(readImportSource(file, createCheckpoint())).rejects.toThrow('fileTooLarge');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
