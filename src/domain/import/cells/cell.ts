/** Only workbooks have number cells. Their date cells arrive as ISO text. */
export type Cell = string | number;

/** Rows may be ragged. */
export type Row = readonly Cell[];

/** The rows of a text file or a worksheet, without blank ones. */
export interface Sheet {
  name: string;
  rows: Row[];
  /** The number that a spreadsheet shows beside each row. */
  rowNumbers: number[];
  /** Null for a workbook and for free text. */
  delimiter: string | null;
}

export function getCellText(row: Row, columnIndex: number): string {
  const cell = row[columnIndex] ?? '';
  return typeof cell === 'string' ? cell.trim() : String(cell);
}

export function isFilledCell(cell: Cell): boolean {
  return typeof cell === 'number' || cell.trim() !== '';
}

export function listFilledTexts(row: Row): string[] {
  return row.filter(isFilledCell).map((cell) => String(cell).trim());
}

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Keeps the order. The stride varies, so that a periodic pattern in `items` cannot bias it. */
export function takeSample<Item>(items: readonly Item[], sampleSize: number): readonly Item[] {
  if (items.length <= sampleSize) return items;
  const stride = items.length / sampleSize;
  return Array.from({ length: sampleSize }, (_, index) => {
    const jitter = Math.floor(((index * GOLDEN_RATIO) % 1) * Math.floor(stride));
    return items[Math.floor(index * stride) + jitter];
  });
}

/** Returns the share of `items` that satisfy `predicate`, or 0 if there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
