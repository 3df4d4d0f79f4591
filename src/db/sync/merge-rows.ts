import { group } from 'd3-array';

import {
  areConcurrent,
  groupByCounter,
  renewMeterDeletion,
  selectWinner,
  type SyncedReading,
  type SyncedRecord,
  type SyncedRows,
} from '../../domain/sync/synced-rows';
import type { Writer } from '../writer';
import { queryLocalReadings, queryRecordsByIds } from './sync-queries';
import { markRowsSynced, saveRecordVersion, saveRemoteReadings } from './sync-writes';

interface MergeOptions {
  /** While a device joins, the household's version of a row always wins. */
  isJoining: boolean;
}

async function mergeRecords(
  writer: Writer,
  remoteRecords: readonly SyncedRecord[],
  { isJoining }: MergeOptions,
): Promise<void> {
  for (const [collection, records] of group(remoteRecords, (record) => record.collection)) {
    const ids = records.map(({ data }) => data.id);
    const localRecords = await queryRecordsByIds(writer.database, collection, ids);
    // Every new database stores default settings, which must not replace the household's.
    const prefersRemote = isJoining || collection === 'householdSettings';
    for (const remote of records) {
      const local = localRecords.find(({ data }) => data.id === remote.data.id);
      const winner = selectWinner(local, remote, prefersRemote);
      const deletion = local && renewMeterDeletion(local, remote);
      if (deletion) await saveRecordVersion(writer, deletion, local.syncedStamp);
      else if (winner === 'remote') await saveRecordVersion(writer, remote, remote.stamp);
      else if (winner === 'identical')
        await markRowsSynced(writer, { records: [remote], readings: [] });
    }
  }
}

async function mergeCounterReadings(
  writer: Writer,
  remoteReadings: readonly SyncedReading[],
  { isJoining }: MergeOptions,
): Promise<SyncedReading[]> {
  const localByTime = await queryLocalReadings(writer.database, remoteReadings);
  const winningReadings: SyncedReading[] = [];
  const identicalReadings: SyncedReading[] = [];
  const losingReadings: SyncedReading[] = [];
  for (const remote of remoteReadings) {
    const local = localByTime.get(remote.data.takenAt);
    const winner = selectWinner(local, remote, isJoining);
    if (winner === 'identical') {
      identicalReadings.push(remote);
      continue;
    }
    if (winner === 'remote') winningReadings.push(remote);
    if (local && areConcurrent(local, remote))
      losingReadings.push(winner === 'remote' ? local : remote);
  }
  await saveRemoteReadings(writer, winningReadings);
  await markRowsSynced(writer, { records: [], readings: identicalReadings });
  return losingReadings;
}

/** Merges rows from the log. Returns the readings, local or remote, that lost to a concurrent edit. */
export async function mergeRemoteRows(
  writer: Writer,
  rows: SyncedRows,
  options: MergeOptions,
): Promise<SyncedReading[]> {
  await mergeRecords(writer, rows.records, options);
  const losingReadings: SyncedReading[][] = [];
  for (const counterReadings of groupByCounter(rows.readings))
    losingReadings.push(await mergeCounterReadings(writer, counterReadings, options));
  return losingReadings.flat();
}
