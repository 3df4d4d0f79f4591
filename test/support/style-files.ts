import { utils, write } from '@e965/xlsx';

/** Each argument holds the rows of one sheet. */
export function buildStyleWorkbook(...sheets: string[][][]): Buffer {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}

export function buildStyleFile(content: string | Buffer) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'styles.csv', byteCount: bytes.length, readBytes: async () => bytes };
}
