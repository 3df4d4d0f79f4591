import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { SyncedReading, SyncedRecord, SyncedRows } from '../../domain/sync/synced-rows';
import { records } from '../schema';
import type { Writer } from '../writer';

// Unlike the methods of `Writer`, these writes keep each row's stamp and tie-break.

export async function saveRecordVersion(
  writer: Writer,
  { collection, data, stamp, tieBreak, deleted }: SyncedRecord,
  syncedStamp: number | null,
): Promise<void> {
  const columns = { data, stamp, tieBreak, deleted, dirty: stamp !== syncedStamp, syncedStamp };
  await writer.database
    .insert(records)
    .values({ collection, id: data.id, ...columns })
    .onConflictDoUpdate({ target: [records.collection, records.id], set: columns });
  writer.changes.trackRecord(collection, data.id, deleted ? null : data);
}

export async function saveRemoteReadings(
  writer: Writer,
  readings: readonly SyncedReading[],
): Promise<void> {
  if (readings.length === 0) return;
  const rows = readings.map(({ data, stamp, tieBreak, deleted }) => [
    data.meterId,
    data.takenAt,
    data.tariff,
    data.valueMicros,
    data.endsAt,
    data.rolloverDigits,
    data.temperature,
    data.note,
    data.source,
    stamp,
    tieBreak,
    deleted,
  ]);
  await writer.database.run(sql`
    REPLACE INTO readings (meter_id, taken_at, tariff, value_micros, ends_at, rollover_digits,
      temperature, note, source, stamp, synced_stamp, tie_break, deleted, dirty)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 9, value ->> 10, value ->> 11, 0
    FROM json_each(${JSON.stringify(rows)})`);
  writer.changes.trackReadings(readings.map(({ data }) => data));
}

/** A row that was edited while its upload was in progress must stay dirty. */
function differsFromVersion(stamp: SQL | number, tieBreak: SQL | number): SQL {
  return sql`(stamp, tie_break) != (${stamp}, ${tieBreak})`;
}

/** Records that the log holds these versions of the rows. */
export async function markRowsSynced(writer: Writer, rows: SyncedRows): Promise<void> {
  for (const { collection, data, stamp, tieBreak } of rows.records) {
    await writer.database
      .update(records)
      .set({ syncedStamp: stamp, dirty: differsFromVersion(stamp, tieBreak) })
      .where(and(eq(records.collection, collection), eq(records.id, data.id)));
  }

  if (rows.readings.length === 0) return;
  const versions = rows.readings.map(({ data, stamp, tieBreak }) => [
    data.meterId,
    data.takenAt,
    data.tariff,
    stamp,
    tieBreak,
  ]);
  await writer.database.run(sql`
    UPDATE readings SET synced_stamp = value ->> 3,
      dirty = ${differsFromVersion(sql`value ->> 3`, sql`value ->> 4`)}
    FROM json_each(${JSON.stringify(versions)})
    WHERE meter_id = value ->> 0 AND taken_at = value ->> 1 AND tariff = value ->> 2`);
}

export async function markAllRecordsDirty(writer: Writer): Promise<void> {
  await writer.database.update(records).set({ dirty: true });
}

/** `page` must be consecutive readings in primary key order, and not empty. */
export async function markReadingPageDirty(
  writer: Writer,
  page: readonly SyncedReading[],
): Promise<void> {
  const toKey = ({ data }: SyncedReading): SQL =>
    sql`(${data.meterId}, ${data.takenAt}, ${data.tariff})`;
  await writer.database.run(sql`
    UPDATE readings SET dirty = 1
    WHERE (meter_id, taken_at, tariff) BETWEEN ${toKey(page[0])} AND ${toKey(page[page.length - 1])}`);
}
