import type { DecimalMark } from '../numbers/parse-typed-number';
import type { Row } from './cells/cell';
import type { DateOrder } from './cells/date-cell';
import { hasWord } from './cells/vocabulary';
import type { Checkpoint } from './checkpoint';
import type { Column, ColumnRole } from './columns/column';
import {
  parseDateColumn,
  type DateColumn,
  type DateOptions,
  type DateQuestion,
} from './columns/date-column';
import { createDateTextGetter } from './columns/date-text';
import { decideDecimalMarks, type DecimalMarkQuestion } from './columns/decimal-mark';
import { fillMergedCells } from './columns/merged-cells';
import type { ImportSource, SourceTable } from './import-source';
import { ImportRefusal, MAX_SERIES_COUNT, MAX_UNNAMED_SERIES_COUNT } from './refusal';
import { buildImportSeries } from './series/build-series';
import type { ImportSeries, SeriesKind, SkippedRow } from './series/import-series';
import { listUnusableRows, type ParsedTable } from './series/read-entries';
import { recommendSeries } from './series/recommend-series';

/** The user's corrections. Whatever is missing is detected. */
export interface ImportOptions extends DateOptions {
  decimalMark?: DecimalMark;
  /** By `columnKey`. Takes precedence over `decimalMark`. */
  columnMarks?: Partial<Record<string, DecimalMark>>;
  isEndOfDay?: boolean;
  /** By table index. */
  columnRoles?: Partial<Record<number, ColumnRole[]>>;
  /** By series id. */
  seriesKinds?: Partial<Record<string, SeriesKind>>;
}

/** A doubt about how to read the series with `seriesIds`. An option answers it. */
export type ImportQuestion = { seriesIds: string[] } & (
  DateQuestion | (DecimalMarkQuestion & { columnKey: string }) | { type: 'seriesKind' }
);

export interface ImportAnalysis {
  /** By table index. */
  columns: Column[][];
  series: ImportSeries[];
  recommendedIds: Set<string>;
  questions: ImportQuestion[];
  /** By table index. Each series lists its own bad values. */
  unusableRows: SkippedRow[][];
  isEndOfDay: boolean;
}

function getColumnKey(tableIndex: number, columnIndex: number): string {
  return `${tableIndex}/${columnIndex}`;
}

/** Returns null if no column holds the date. */
async function parseTable(
  { table, columns }: SourceTable,
  location: Pick<ParsedTable, 'tableIndex' | 'tableName'>,
  options: ImportOptions & { timeZone: string },
  checkpoint: Checkpoint,
): Promise<ParsedTable | null> {
  const getDateText = createDateTextGetter(table, columns, 'start');
  if (!getDateText) return null;
  const getEndText = createDateTextGetter(table, columns, 'end');
  const { rows } = table;
  const parseDates = (getText: (row: Row) => string, dateOrder?: DateOrder): Promise<DateColumn> =>
    parseDateColumn(
      rows.length,
      (index) => getText(rows[index]),
      { ...options, dateOrder },
      checkpoint,
    );

  const starts = await parseDates(getDateText, options.dateOrder);
  const ends =
    getEndText && (await parseDates(getEndText, starts.question ? undefined : starts.order));
  if (starts.question?.type === 'dateOrder' && ends && !ends.question) {
    return parseTable(
      { table, columns },
      location,
      { ...options, dateOrder: ends.order },
      checkpoint,
    );
  }
  const marks = decideDecimalMarks(table, columns, starts.order).map((decision, columnIndex) => {
    const mark =
      options.columnMarks?.[getColumnKey(location.tableIndex, columnIndex)] ?? options.decimalMark;
    return mark ? { mark, question: null } : decision;
  });
  return { ...location, table, columns, starts, ends, marks, getDateText };
}

function listQuestions(
  { starts, marks, tableIndex }: ParsedTable,
  tableSeries: readonly ImportSeries[],
): ImportQuestion[] {
  const questions: ImportQuestion[] = [];
  if (starts.question)
    questions.push({ ...starts.question, seriesIds: tableSeries.map(({ id }) => id) });
  for (const [columnIndex, { question }] of marks.entries()) {
    const seriesIds = tableSeries
      .filter((series) => series.columnIndex === columnIndex)
      .map(({ id }) => id);
    if (question)
      questions.push({ ...question, seriesIds, columnKey: getColumnKey(tableIndex, columnIndex) });
  }
  for (const { id, isKindCertain } of tableSeries) {
    if (!isKindCertain) questions.push({ type: 'seriesKind', seriesIds: [id] });
  }
  return questions;
}

/** Runs the stages that the user's options affect: from columns to sorted series. */
export async function analyzeImport(
  source: ImportSource,
  timeZone: string,
  options: ImportOptions,
  checkpoint: Checkpoint,
): Promise<ImportAnalysis> {
  const columns = source.tables.map((table, tableIndex) =>
    table.columns.map((column) => ({
      ...column,
      role: options.columnRoles?.[tableIndex]?.[column.index] ?? column.role,
    })),
  );
  const isEndOfDay =
    options.isEndOfDay ??
    columns
      .flat()
      .some(
        ({ role, header }) =>
          role === 'value' && hasWord(header, 'counter') && hasWord(header, 'end'),
      );
  const settings = {
    fileName: source.fileName,
    timeZone,
    isEndOfDay,
    seriesKinds: options.seriesKinds ?? {},
  };
  const series: ImportSeries[] = [];
  const questions: ImportQuestion[] = [];
  const unusableRows = source.tables.map((): SkippedRow[] => []);

  for (const [tableIndex, { table }] of source.tables.entries()) {
    const location = { tableIndex, tableName: source.tables.length > 1 ? table.name : '' };
    const parsed = await parseTable(
      { table: fillMergedCells(table, columns[tableIndex]), columns: columns[tableIndex] },
      location,
      { ...options, timeZone },
      checkpoint,
    );

    if (!parsed) continue;
    const tableSeries = await buildImportSeries(parsed, settings, checkpoint);
    const usesEveryRow = tableSeries.some(({ entries }) => entries.length === table.rows.length);
    if (!usesEveryRow) unusableRows[tableIndex] = await listUnusableRows(parsed, checkpoint);
    questions.push(...listQuestions(parsed, tableSeries));
    if (series.push(...tableSeries) > MAX_SERIES_COUNT) throw new ImportRefusal('tooManySeries');
  }

  const recommendedIds = recommendSeries(series);
  const unnamedSeries = series.filter(
    ({ id, kind, name }) => recommendedIds.has(id) && kind === 'interval' && /^\d{0,3}$/.test(name),
  );
  if (unnamedSeries.length > MAX_UNNAMED_SERIES_COUNT) throw new ImportRefusal('unnamedColumns');
  // A column that the user turned into values is meant to be imported.
  for (const { id, tableIndex, columnIndex } of series) {
    if (source.tables[tableIndex].columns[columnIndex].role !== 'value') recommendedIds.add(id);
  }
  return { columns, series, recommendedIds, questions, unusableRows, isEndOfDay };
}

/** A doubt about a series that is not imported needs no answer. */
export function listOpenQuestions(
  { questions }: ImportAnalysis,
  selectedIds: ReadonlySet<string>,
): ImportQuestion[] {
  return questions.filter(({ seriesIds }) => seriesIds.some((id) => selectedIds.has(id)));
}
