import { and, eq, sql } from 'drizzle-orm';

import { findMeter, type Household } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import type { CollectionName, RecordOf } from '../../domain/records';
import { countOrphanedEntries } from '../../domain/sync/review-items';
import type { Database } from '../database';
import { deleteMeterEntries } from '../meter-writes';
import { records } from '../schema';
import type { Writer } from '../writer';
import { queryReadingPage, queryRecords, queryRecordsByIds } from './sync-queries';

/** A meter that one device deleted while another added entries to it. */
export interface DeletedMeter {
  meter: Meter;
  lateEntryCount: number;
}

export async function listDeletedMetersWithEntries(
  database: Database,
  household: Household,
): Promise<DeletedMeter[]> {
  const entryCounts = countOrphanedEntries(household);
  if (entryCounts.size === 0) return [];
  const rows = await queryRecordsByIds(database, 'meters', [...entryCounts.keys()]);
  return rows.map(({ data }) => ({
    meter: data as Meter,
    lateEntryCount: entryCounts.get(data.id) ?? 0,
  }));
}

/** Does nothing if another device has restored the meter in the meantime. */
export async function discardLateEntries(
  writer: Writer,
  household: Household,
  meterId: string,
): Promise<void> {
  if (!findMeter(household, meterId)) await deleteMeterEntries(writer, household, meterId);
}

/** Also restores the rows that were deleted with the meter, which share its tie-break. */
export async function restoreDeletedMeter(writer: Writer, meterId: string): Promise<void> {
  const meterRow = (await queryRecordsByIds(writer.database, 'meters', [meterId])).at(0);
  if (!meterRow?.deleted) return;
  const { tieBreak } = meterRow;

  const ownedRows = await queryRecords(
    writer.database,
    and(
      eq(records.deleted, true),
      eq(records.tieBreak, tieBreak),
      sql`data ->> 'meterId' = ${meterId}`,
    ),
  );
  for (const { collection, data } of [meterRow, ...ownedRows])
    await writer.saveRecords(collection, [data as RecordOf<CollectionName>]);

  for (;;) {
    const page = await queryReadingPage(
      writer.database,
      sql`readings WHERE meter_id = ${meterId} AND deleted AND tie_break = ${tieBreak}`,
    );
    if (page.length === 0) return;
    await writer.saveReadings(page.map(({ data }) => data));
  }
}
