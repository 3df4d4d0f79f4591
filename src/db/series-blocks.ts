import { bisectLeft, group } from 'd3-array';
import { and, eq, gte, sql } from 'drizzle-orm';

import { getCounterKey } from '../domain/household';
import type { Tariff } from '../domain/readings/reading';
import {
  buildSeries,
  concatSeries,
  replaceSeriesRange,
  SERIES_COLUMNS,
  type ReadingSeries,
} from '../domain/readings/reading-series';
import type { TimeRange } from '../domain/time/time-range';
import type { Database } from './database';
import { seriesBlocks } from './schema';

// `series_blocks` is a packed copy of the numbers in `readings`, kept current by the write path.
// Loading it at start-up is far faster than decoding one row for each reading.

const ROWS_PER_BLOCK = 2048;
const ROWS_PER_QUERY = 10_000;

export interface CounterRange extends TimeRange {
  meterId: string;
  tariff: Tariff;
}

type JsonColumn = (number | null)[];

/**
 * A block is a JSON array of columns, in which a column of nulls is empty. It is not a BLOB,
 * because expo-sqlite's browser build returns BLOBs as views of memory that the next row reuses.
 */
function encodeBlock(series: ReadingSeries, blockIndex: number): string {
  const columns = SERIES_COLUMNS.map((column) => {
    const values = series[column].subarray(
      blockIndex * ROWS_PER_BLOCK,
      (blockIndex + 1) * ROWS_PER_BLOCK,
    );
    return values.every(Number.isNaN) ? [] : Array.from(values);
  });
  return JSON.stringify(columns);
}

function decodeBlock(data: string): ReadingSeries {
  const columns = JSON.parse(data) as JsonColumn[];
  return buildSeries((_, columnIndex) => {
    const column = columns[columnIndex];
    const values = new Float64Array(columns[0].length).fill(NaN);
    for (let index = 0; index < column.length; index++) values[index] = column[index] ?? NaN;
    return values;
  });
}

export async function loadAllSeries(database: Database): Promise<Map<string, ReadingSeries>> {
  const rows = await database
    .select()
    .from(seriesBlocks)
    .orderBy(seriesBlocks.counterKey, seriesBlocks.blockIndex);
  const seriesByCounter = new Map<string, ReadingSeries>();
  for (const [counterKey, blocks] of group(rows, (row) => row.counterKey)) {
    seriesByCounter.set(counterKey, concatSeries(blocks.map((block) => decodeBlock(block.data))));
  }
  return seriesByCounter;
}

async function querySeries(database: Database, range: CounterRange): Promise<ReadingSeries> {
  const parts: ReadingSeries[] = [];
  let start = range.start;
  while (start < range.end) {
    const [[json]] = await database.values<[string]>(sql`
      SELECT json_group_array(json_array(taken_at, value_micros, ends_at, rollover_digits, temperature))
      FROM (
        SELECT * FROM readings
        WHERE meter_id = ${range.meterId} AND tariff = ${range.tariff} AND NOT deleted
          AND taken_at >= ${start} AND taken_at < ${range.end}
        ORDER BY taken_at LIMIT ${ROWS_PER_QUERY}
      )`);
    const rows = JSON.parse(json) as (number | null)[][];
    const part = buildSeries((_, index) => new Float64Array(rows.map((row) => row[index] ?? NaN)));
    parts.push(part);
    start = rows.length < ROWS_PER_QUERY ? range.end : part.takenAt[rows.length - 1] + 1;
  }
  return concatSeries(parts);
}

/** Reads `range` again from `readings`, rewrites the affected blocks and returns the new series. */
export async function refreshSeries(
  database: Database,
  previousSeries: ReadingSeries,
  range: CounterRange,
): Promise<ReadingSeries> {
  const series = replaceSeriesRange(previousSeries, range, await querySeries(database, range));
  const counterKey = getCounterKey(range.meterId, range.tariff);
  const firstBlockIndex = Math.floor(bisectLeft(series.takenAt, range.start) / ROWS_PER_BLOCK);
  const blockCount = Math.ceil(series.takenAt.length / ROWS_PER_BLOCK);

  await database
    .delete(seriesBlocks)
    .where(
      and(eq(seriesBlocks.counterKey, counterKey), gte(seriesBlocks.blockIndex, firstBlockIndex)),
    );
  for (let blockIndex = firstBlockIndex; blockIndex < blockCount; blockIndex++) {
    const data = encodeBlock(series, blockIndex);
    await database.insert(seriesBlocks).values({ counterKey, blockIndex, data });
  }
  return series;
}
