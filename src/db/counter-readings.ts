import { sql } from 'drizzle-orm';

import { EARLIEST_INSTANT, LATEST_INSTANT } from '../domain/field-schemas';
import type { Reading, ReadingSource, Tariff } from '../domain/readings/reading';
import type { Database } from './database';
import { READINGS_PER_PAGE, TEMPERATURE_AS_TEXT } from './reading-queries';
import type { CounterRange } from './series-blocks';

type ReadingRow = [
  takenAt: number,
  valueMicros: number,
  endsAt: number | null,
  rolloverDigits: number | null,
  temperature: string | null,
  note: string | null,
  source: ReadingSource,
];

export interface CounterPage {
  readings: Reading[];
  /** The range of the following pages, or null if this is the last one. */
  remainingRange: CounterRange | null;
}

/** Returns the range of all readings of the counter whose `getCounterKey` is `counterKey`. */
export function getFullCounterRange(counterKey: string): CounterRange {
  const separatorIndex = counterKey.lastIndexOf('/');
  return {
    meterId: counterKey.slice(0, separatorIndex),
    tariff: counterKey.slice(separatorIndex + 1) as Tariff,
    start: EARLIEST_INSTANT,
    end: LATEST_INSTANT + 1,
  };
}

/** Returns the earliest readings in `range`, oldest first. */
export async function queryCounterPage(
  database: Database,
  range: CounterRange,
): Promise<CounterPage> {
  const { meterId, tariff } = range;
  const [[json]] = await database.values<[string]>(sql`
    SELECT json_group_array(json_array(taken_at, value_micros, ends_at, rollover_digits,
      ${TEMPERATURE_AS_TEXT}, note, source))
    FROM (
      SELECT * FROM readings
      WHERE meter_id = ${meterId} AND tariff = ${tariff} AND NOT deleted
        AND taken_at >= ${range.start} AND taken_at < ${range.end}
      ORDER BY taken_at LIMIT ${READINGS_PER_PAGE}
    )`);
  // Indexing is several times as fast as destructuring on Hermes.
  const readings = (JSON.parse(json) as ReadingRow[]).map((row) => ({
    meterId,
    tariff,
    takenAt: row[0],
    valueMicros: row[1],
    endsAt: row[2],
    rolloverDigits: row[3],
    temperature: row[4] === null ? null : Number(row[4]),
    note: row[5],
    source: row[6],
  }));
  if (readings.length < READINGS_PER_PAGE) return { readings, remainingRange: null };
  return {
    readings,
    remainingRange: { ...range, start: readings[readings.length - 1].takenAt + 1 },
  };
}
