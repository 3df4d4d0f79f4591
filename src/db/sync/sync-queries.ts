import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { ReadingKey, ReadingSource, Tariff } from '../../domain/readings/reading';
import type {
  LocalVersion,
  SyncedReading,
  SyncedRecord,
  SyncedRows,
} from '../../domain/sync/synced-rows';
import type { Instant } from '../../domain/time/time-range';
import type { Database } from '../database';
import { READINGS_PER_PAGE, TEMPERATURE_AS_TEXT } from '../reading-queries';
import { records } from '../schema';

// A page is small enough that a write which waits for it is not noticeably late.
export const RECORDS_PER_PAGE = 100;

export type LocalReading = SyncedReading & LocalVersion;
export type LocalRecord = SyncedRecord & LocalVersion;

type ReadingRow = [
  meterId: string,
  tariff: Tariff,
  takenAt: number,
  valueMicros: number,
  endsAt: number | null,
  rolloverDigits: number | null,
  temperature: string | null,
  note: string | null,
  source: ReadingSource,
  stamp: number,
  tieBreak: number,
  deleted: 0 | 1,
  syncedStamp: number | null,
];

/** Returns the first page of `source`, a FROM clause with its WHERE, in primary key order. */
export async function queryReadingPage(database: Database, source: SQL): Promise<LocalReading[]> {
  const [[json]] = await database.values<[string]>(sql`
    SELECT json_group_array(json_array(meter_id, tariff, taken_at, value_micros, ends_at,
      rollover_digits, ${TEMPERATURE_AS_TEXT}, note, source,
      stamp, tie_break, deleted, synced_stamp))
    FROM (SELECT * FROM ${source} ORDER BY meter_id, taken_at, tariff LIMIT ${READINGS_PER_PAGE})`);
  return (JSON.parse(json) as ReadingRow[]).map((row) => ({
    data: {
      meterId: row[0],
      tariff: row[1],
      takenAt: row[2],
      valueMicros: row[3],
      endsAt: row[4],
      rolloverDigits: row[5],
      temperature: row[6] === null ? null : Number(row[6]),
      note: row[7],
      source: row[8],
    },
    stamp: row[9],
    tieBreak: row[10],
    deleted: row[11] === 1,
    syncedStamp: row[12],
  }));
}

/** Includes deleted readings. Starts at the first reading if `after` is undefined. */
export function queryReadingsAfter(
  database: Database,
  after: ReadingKey | undefined,
): Promise<LocalReading[]> {
  if (!after) return queryReadingPage(database, sql`readings`);
  return queryReadingPage(
    database,
    sql`readings
      WHERE (meter_id, taken_at, tariff) > (${after.meterId}, ${after.takenAt}, ${after.tariff})`,
  );
}

/** Returns this device's version of each of `counterReadings`, which are of one counter. */
export async function queryLocalReadings(
  database: Database,
  counterReadings: readonly SyncedReading[],
): Promise<Map<Instant, LocalReading>> {
  const { meterId, tariff } = counterReadings[0].data;
  const times = counterReadings.map(({ data }) => data.takenAt);
  const readingsByTime = new Map<Instant, LocalReading>();
  for (let start = 0; start < times.length; start += READINGS_PER_PAGE) {
    const timesJson = JSON.stringify(times.slice(start, start + READINGS_PER_PAGE));
    const page = await queryReadingPage(
      database,
      sql`readings WHERE meter_id = ${meterId} AND tariff = ${tariff}
        AND taken_at IN (SELECT value FROM json_each(${timesJson}))`,
    );
    for (const reading of page) readingsByTime.set(reading.data.takenAt, reading);
  }
  return readingsByTime;
}

/** Includes deleted records. */
export function queryRecords(database: Database, condition?: SQL): Promise<LocalRecord[]> {
  return database.select().from(records).where(condition);
}

export function queryRecordsByIds(
  database: Database,
  collection: SyncedRecord['collection'],
  ids: readonly string[],
): Promise<LocalRecord[]> {
  return queryRecords(database, and(eq(records.collection, collection), inArray(records.id, ids)));
}

/**
 * Returns the next page of rows to upload. Deleted records come after all readings, so that no
 * device sees a deleted meter whose readings are yet to be deleted.
 */
export async function queryDirtyRows(database: Database): Promise<SyncedRows> {
  const readings = await queryReadingPage(
    database,
    sql`readings INDEXED BY dirty_readings WHERE dirty`,
  );
  const dirtyRecords = await database
    .select()
    .from(records)
    .where(eq(records.dirty, true))
    .orderBy(records.deleted)
    .limit(RECORDS_PER_PAGE);
  const isLastPage = readings.length < READINGS_PER_PAGE;
  return { readings, records: dirtyRecords.filter(({ deleted }) => isLastPage || !deleted) };
}
