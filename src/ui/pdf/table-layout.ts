import { sum } from 'd3-array';

import {
  alignBoxes,
  createBlankLine,
  createRule,
  createSpacer,
  createTextLines,
  stackBoxes,
  type Box,
  type FlowBox,
} from './boxes';
import type { EmbeddedFonts } from './embedded-font';
import type { TableBlock, TableCell, TableColumn, TableRow } from './pdf-content';
import { CONTENT, RULE_STYLES, TEXT_STYLES } from './pdf-style';

const CELL_GAP = 14;
const BLANK_CELL_HEIGHT = 22;

/** A taller row, such as one with a long note, may continue on the next page. */
const MAX_LINES_PER_BOX = 12;

/** A table with up to this many rows, such as a bill or the months of a year, stays on one page. */
const MAX_UNBROKEN_ROWS = 14;

const ROW_PADDING = createSpacer(2.5);
const LIGHT_RULE = createRule(CONTENT.width, RULE_STYLES.light);
const STRONG_RULE = createRule(CONTENT.width, RULE_STYLES.strong);

interface SizedColumn extends TableColumn {
  width: number;
}

interface TableLayout {
  fonts: EmbeddedFonts;
  columns: SizedColumn[];
  offsets: number[];
}

function createTableLayout(fonts: EmbeddedFonts, table: TableBlock): TableLayout {
  const availableWidth = CONTENT.width - (table.columns.length - 1) * CELL_GAP;
  const totalFlex = sum(table.columns, (column) => column.flex);
  const columns = table.columns.map((column) => ({
    ...column,
    width: (availableWidth * column.flex) / totalFlex,
  }));
  const offsets = columns.map((_, index) =>
    sum(columns.slice(0, index), ({ width }) => width + CELL_GAP),
  );
  return { fonts, columns, offsets };
}

function createHeader({ fonts, columns, offsets }: TableLayout): Box {
  const titles = columns.map(({ title, width, anchor }) =>
    stackBoxes(createTextLines(fonts, title, TEXT_STYLES.label, width, anchor)),
  );
  return stackBoxes([createSpacer(6), alignBoxes(titles, offsets), ROW_PADDING, STRONG_RULE]);
}

function createCellLines(
  fonts: EmbeddedFonts,
  { text, details = [], isStrong }: TableCell,
  { width, anchor }: SizedColumn,
): Box[] {
  const style = isStrong ? TEXT_STYLES.strong : TEXT_STYLES.body;
  const lines =
    text === null
      ? [createBlankLine(width, BLANK_CELL_HEIGHT)]
      : createTextLines(fonts, text, style, width, anchor);
  for (const detail of details)
    lines.push(...createTextLines(fonts, detail, TEXT_STYLES.detail, width, anchor));
  return lines;
}

function createRowBoxes({ fonts, columns, offsets }: TableLayout, row: TableRow): Box[] {
  const linesByCell = row.cells.map((cell, index) => {
    const content = typeof cell === 'string' ? { text: cell } : cell;
    return createCellLines(fonts, { isStrong: row.isTotal, ...content }, columns[index]);
  });
  const lineCount = Math.max(...linesByCell.map((lines) => lines.length));
  const boxes: Box[] = [];
  for (let start = 0; start < lineCount; start += MAX_LINES_PER_BOX) {
    const end = start + MAX_LINES_PER_BOX;
    const cells = linesByCell.map((lines) => stackBoxes(lines.slice(start, end)));
    const parts = [alignBoxes(cells, offsets)];
    if (start === 0) parts.unshift(ROW_PADDING);
    if (start === 0 && row.isTotal) parts.unshift(STRONG_RULE);
    if (end >= lineCount) parts.push(ROW_PADDING, LIGHT_RULE);
    boxes.push(stackBoxes(parts));
  }
  return boxes;
}

function isKeptWithNextRow(rows: readonly TableRow[], index: number): boolean {
  if (index === rows.length - 1) return false;
  if (rows.length <= MAX_UNBROKEN_ROWS) return true;
  // The first row, the last row and a total never stand alone on a page.
  return index === 0 || index === rows.length - 2 || rows[index + 1].isTotal === true;
}

/** Lays each row out only when it is requested, so that a long table can be interrupted. */
export function* layOutTable(fonts: EmbeddedFonts, table: TableBlock): Generator<FlowBox> {
  const { rows, continuationTitle } = table;
  const layout = createTableLayout(fonts, table);
  const header = createHeader(layout);
  const continuationHeader = stackBoxes([
    ...createTextLines(fonts, continuationTitle, TEXT_STYLES.subsection, CONTENT.width),
    header,
  ]);

  yield { ...header, keepWithNext: true };
  for (let index = 0; index < rows.length; index++) {
    const boxes = createRowBoxes(layout, rows[index]);
    const keepWithNext = boxes.length === 1 && isKeptWithNextRow(rows, index);
    for (const box of boxes) yield { ...box, continuationHeader, keepWithNext };
  }
}
