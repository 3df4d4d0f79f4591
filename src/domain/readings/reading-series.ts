import { bisectLeft, sum } from 'd3-array';

import type { Instant, TimeRange } from '../time/time-range';
import type { Reading } from './reading';

/** The numeric fields of a reading, in the order in which they are packed. */
export const SERIES_COLUMNS = [
  'takenAt',
  'valueMicros',
  'endsAt',
  'rolloverDigits',
  'temperature',
] as const;

export type SeriesColumn = (typeof SERIES_COLUMNS)[number];

/** One counter's readings in time order, as columns of equal length. NaN stands for null. */
export type ReadingSeries = Readonly<Record<SeriesColumn, Float64Array>>;

export function buildSeries(
  getColumn: (column: SeriesColumn, columnIndex: number) => Float64Array,
): ReadingSeries {
  const entries = SERIES_COLUMNS.map((column, index) => [column, getColumn(column, index)]);
  return Object.fromEntries(entries) as ReadingSeries;
}

export const EMPTY_SERIES: ReadingSeries = buildSeries(() => new Float64Array());

/** `readings` belong to one counter and may be in any order. */
export function createSeries(readings: readonly Pick<Reading, SeriesColumn>[]): ReadingSeries {
  const sorted = [...readings].sort((first, second) => first.takenAt - second.takenAt);
  return buildSeries((column) => new Float64Array(sorted.map((reading) => reading[column] ?? NaN)));
}

/** `parts` must be in time order and must not overlap. */
export function concatSeries(parts: readonly ReadingSeries[]): ReadingSeries {
  const rowCount = sum(parts, (part) => part.takenAt.length);
  return buildSeries((column) => {
    const values = new Float64Array(rowCount);
    let offset = 0;
    for (const part of parts) {
      values.set(part[column], offset);
      offset += part[column].length;
    }
    return values;
  });
}

export function sliceSeries(series: ReadingSeries, range: TimeRange): ReadingSeries {
  const startIndex = bisectLeft(series.takenAt, range.start);
  const endIndex = bisectLeft(series.takenAt, range.end);
  return buildSeries((column) => series[column].subarray(startIndex, endIndex));
}

/** Returns a copy in which `replacement` takes the position of all readings inside `range`. */
export function replaceSeriesRange(
  series: ReadingSeries,
  range: TimeRange,
  replacement: ReadingSeries,
): ReadingSeries {
  return concatSeries([
    sliceSeries(series, { start: -Infinity, end: range.start }),
    replacement,
    sliceSeries(series, { start: range.end, end: Infinity }),
  ]);
}

export function removeReading(series: ReadingSeries, takenAt: Instant | null): ReadingSeries {
  if (takenAt === null) return series;
  return replaceSeriesRange(series, { start: takenAt, end: takenAt + 1 }, EMPTY_SERIES);
}

export function upsertReading(series: ReadingSeries, reading: Reading): ReadingSeries {
  const range = { start: reading.takenAt, end: reading.takenAt + 1 };
  return replaceSeriesRange(series, range, createSeries([reading]));
}
