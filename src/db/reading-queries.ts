import { and, asc, desc, eq, gt, lt, not, sql, type SQL } from 'drizzle-orm';

import type { Reading, ReadingKey } from '../domain/readings/reading';
import type { Instant } from '../domain/time/time-range';
import type { Database } from './database';
import { readings } from './schema';

/** Small enough that a write which waits for one page is not noticeably late. */
export const READINGS_PER_PAGE = 2000;

/** SQLite's JSON rounds a REAL to 15 digits, whereas `quote` keeps all of them. */
export const TEMPERATURE_AS_TEXT = sql`iif(temperature IS NULL, NULL, quote(temperature))`;

export const READING_COLUMNS = {
  meterId: readings.meterId,
  tariff: readings.tariff,
  takenAt: readings.takenAt,
  valueMicros: readings.valueMicros,
  endsAt: readings.endsAt,
  rolloverDigits: readings.rolloverDigits,
  temperature: readings.temperature,
  note: readings.note,
  source: readings.source,
};

function isReadingOfMeter(meterId: string): SQL | undefined {
  return and(eq(readings.meterId, meterId), not(readings.deleted));
}

/** Newest first. */
export function listLatestReadings(
  database: Database,
  meterId: string,
  page: { offset: number; limit: number },
): Promise<Reading[]> {
  return database
    .select(READING_COLUMNS)
    .from(readings)
    .where(isReadingOfMeter(meterId))
    .orderBy(desc(readings.takenAt), desc(readings.tariff))
    .limit(page.limit)
    .offset(page.offset);
}

/** Returns the reading of each tariff that has one at `takenAt`. */
export function listReadingsAt(
  database: Database,
  meterId: string,
  takenAt: Instant,
): Promise<Reading[]> {
  return database
    .select(READING_COLUMNS)
    .from(readings)
    .where(and(isReadingOfMeter(meterId), eq(readings.takenAt, takenAt)));
}

export async function findAdjacentReading(
  database: Database,
  key: ReadingKey,
  side: 'previous' | 'next',
): Promise<Reading | undefined> {
  const [compare, order] = side === 'next' ? [gt, asc] : [lt, desc];
  const rows = await database
    .select(READING_COLUMNS)
    .from(readings)
    .where(
      and(
        isReadingOfMeter(key.meterId),
        eq(readings.tariff, key.tariff),
        compare(readings.takenAt, key.takenAt),
      ),
    )
    .orderBy(order(readings.takenAt))
    .limit(1);
  return rows.at(0);
}
