import { createCheckpoint } from '../checkpoint';
import { readSheets } from './read-sheets';

// Hermes has no Buffer, and Expo's TextDecoder knows only UTF-8.

const { Buffer: NodeBuffer } = globalThis;
const ROWS = [
  ['Datum', 'Zählerstand (m³)'],
  ['2025-01-15', '1234,5'],
];

beforeAll(() => {
  Reflect.deleteProperty(globalThis, 'Buffer');
});
afterAll(() => {
  globalThis.Buffer = NodeBuffer;
});

test.each(['utf8', 'latin1', 'utf16le'] as const)(
  'text in %s is read without Buffer',
  async (encoding) => {
    const bytes = new Uint8Array(
      NodeBuffer.from(ROWS.map((row) => row.join(';')).join('\n'), encoding),
    );
    const file = { name: 'readings.csv', byteCount: bytes.length, readBytes: async () => bytes };
    expect(await readSheets(file, createCheckpoint())).toMatchObject([{ rows: ROWS }]);
  },
);

test.each(['xlsx', 'ods'])('a workbook in %s is read without Buffer', async (bookType) => {
  // SheetJS looks for Buffer when it loads.
  const { utils, write } = jest.requireActual('@e965/xlsx');
  const { readWorkbook } = jest.requireActual('./read-workbook');
  const bytes = new Uint8Array(
    write(utils.book_new(utils.aoa_to_sheet(ROWS)), { type: 'array', bookType, compression: true }),
  );

  const sheets = await readWorkbook({ bytes, isZip: true }, createCheckpoint());
  expect(sheets).toMatchObject([{ rows: ROWS }]);
});
