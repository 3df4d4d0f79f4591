import { eq, sql } from 'drizzle-orm';

import type { Household } from '../../domain/household';
import { COLLECTION_NAMES, type Collections } from '../../domain/records';
import type { MeterMatch } from '../../domain/sync/match-meters';
import { adaptCollections } from '../../domain/sync/merge-collections';
import { readings, records } from '../schema';
import type { Writer } from '../writer';

// These writes prepare a device for another household's log. They remove rows without leaving
// deletion markers, so that joining deletes nothing on the household's other devices.

async function removeAllRecords(writer: Writer, household: Household): Promise<void> {
  await writer.database.delete(records);
  for (const name of COLLECTION_NAMES)
    for (const { id } of household[name]) writer.changes.trackRecord(name, id, null);
}

export async function removeAllRows(writer: Writer, household: Household): Promise<void> {
  await removeAllRecords(writer, household);
  const meters = await writer.database.selectDistinct({ id: readings.meterId }).from(readings);
  await writer.database.delete(readings);
  for (const { id } of meters) writer.changes.trackAllReadings(id);
}

/** Drops the deletion markers, and makes every other row unsynced and older than any edit. */
export async function resetRowVersions(writer: Writer): Promise<void> {
  for (const table of [records, readings]) {
    await writer.database.delete(table).where(eq(table.deleted, true));
    await writer.database.update(table).set({ stamp: 0, syncedStamp: null, dirty: true });
  }
}

/** Keeps this device's data, and gives the meters in `matches` their ids in `remote`. */
export async function prepareMerge(
  writer: Writer,
  household: Household,
  remote: Collections,
  matches: readonly MeterMatch[],
): Promise<void> {
  const collections = adaptCollections(household, remote, matches);
  await removeAllRecords(writer, household);
  for (const name of COLLECTION_NAMES) await writer.saveRecords(name, collections[name]);
  await resetRowVersions(writer);

  for (const match of matches) {
    await writer.database.run(
      sql`UPDATE OR REPLACE readings SET meter_id = ${match.remote.id} WHERE meter_id = ${match.local.id}`,
    );
    writer.changes.trackAllReadings(match.local.id);
    writer.changes.trackAllReadings(match.remote.id);
  }
}
