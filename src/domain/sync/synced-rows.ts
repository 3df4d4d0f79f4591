import { groups } from 'd3-array';

import { getCounterKey } from '../household';
import type { Reading } from '../readings/reading';
import type { CollectionName } from '../records';

export interface RowVersion {
  stamp: number;
  /** Random, and shared by all rows that one transaction wrote. */
  tieBreak: number;
}

export interface SyncedReading extends RowVersion {
  data: Reading;
  deleted: boolean;
}

export interface SyncedRecord extends RowVersion {
  collection: CollectionName;
  data: { id: string };
  deleted: boolean;
}

export interface SyncedRows {
  records: SyncedRecord[];
  /** The readings of one counter are in time order. */
  readings: SyncedReading[];
}

export interface LocalVersion extends RowVersion {
  /** The stamp of the last version that this device exchanged with the log, or null if none. */
  syncedStamp: number | null;
}

/** Positive if `first` wins, and 0 only for the same version. */
export function compareVersions(first: RowVersion, second: RowVersion): number {
  return first.stamp - second.stamp || first.tieBreak - second.tieBreak;
}

/** With `prefersRemote`, a local row that was never synced loses whatever its stamp is. */
export function selectWinner(
  local: LocalVersion | undefined,
  remote: RowVersion,
  prefersRemote: boolean,
): 'local' | 'remote' | 'identical' {
  if (!local || (prefersRemote && local.syncedStamp === null)) return 'remote';
  const order = compareVersions(local, remote);
  if (order === 0) return 'identical';
  return order > 0 ? 'local' : 'remote';
}

/** True if both versions were written after the last one that this device synced. */
export function areConcurrent(local: LocalVersion, remote: RowVersion): boolean {
  return local.syncedStamp === null || Math.min(local.stamp, remote.stamp) > local.syncedStamp;
}

/**
 * Returns a version of a meter's deletion that outranks a concurrent edit of the meter, or null if
 * none is needed. The edit would otherwise restore the meter without its readings.
 */
export function renewMeterDeletion(
  local: SyncedRecord & LocalVersion,
  remote: SyncedRecord,
): SyncedRecord | null {
  if (local.collection !== 'meters' || !areConcurrent(local, remote)) return null;
  const [loser, winner] = [local, remote].sort(compareVersions);
  return loser.deleted && !winner.deleted ? { ...loser, stamp: winner.stamp + 1 } : null;
}

export function countRows({ records, readings }: SyncedRows): number {
  return records.length + readings.length;
}

export function groupByCounter(readings: readonly SyncedReading[]): SyncedReading[][] {
  return groups(readings, ({ data }) => getCounterKey(data.meterId, data.tariff)).map(
    ([, counterReadings]) => counterReadings,
  );
}
