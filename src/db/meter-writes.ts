import type { Household } from '../domain/household';
import { listDependentMeters } from '../domain/meters/meter-graph';
import { COLLECTION_NAMES } from '../domain/records';
import type { Writer } from './writer';

/** Also deletes the meter's readings and every record that has its id as `meterId`. */
export async function deleteMeter(
  writer: Writer,
  household: Household,
  meterId: string,
): Promise<void> {
  const [dependent] = listDependentMeters(household, meterId);
  if (dependent) throw new Error(`Meter ${meterId} is a source of virtual meter ${dependent.id}`);

  await deleteMeterEntries(writer, household, meterId);
  await writer.deleteRecords('meters', [meterId]);
}

export async function deleteMeterEntries(
  writer: Writer,
  household: Household,
  meterId: string,
): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const records: readonly { id: string; meterId?: string | null }[] = household[collection];
    const ownedIds = records.filter((record) => record.meterId === meterId).map(({ id }) => id);
    await writer.deleteRecords(collection, ownedIds);
  }
  await writer.deleteAllReadings(meterId);
}

/** The group's meters are kept, without a group. */
export async function deleteGroup(
  writer: Writer,
  household: Household,
  groupId: string,
): Promise<void> {
  const members = household.meters.filter((meter) => meter.groupId === groupId);
  await writer.saveRecords(
    'meters',
    members.map((meter) => ({ ...meter, groupId: null })),
  );
  await writer.deleteRecords('groups', [groupId]);
}
