import { getFullCounterRange, queryCounterPage } from '../../db/counter-readings';
import { HOUSEHOLD_REVISION } from '../../db/household-revision';
import type { CounterRange } from '../../db/series-blocks';
import type { Store } from '../../db/store';
import type { Cryptography } from '../../device/crypto/cryptography';
import { countAllReadings } from '../../domain/backup/household-data';
import { encodeReadingBlock } from '../../domain/backup/reading-block';
import type { Household } from '../../domain/household';
import { reportProgress, type JobControl } from '../../domain/job-control';
import type { ReadingSeries } from '../../domain/readings/reading-series';
import { COLLECTION_NAMES } from '../../domain/records';
import { encodeElements, joinDocument } from './backup-document';
import { BACKUP_SCHEMA_VERSION, encodeHeader, type BackupHeader } from './backup-header';

export interface BackupFile {
  header: BackupHeader;
  bytes: Uint8Array;
  /** The value of `HOUSEHOLD_REVISION` that the file holds. */
  revision: number;
}

async function encodeCounter(
  store: Store,
  counterKey: string,
  onSliceEncoded: (readingCount: number) => Promise<void>,
): Promise<Uint8Array[]> {
  const slices: Uint8Array[] = [];
  let remainingRange: CounterRange | null = getFullCounterRange(counterKey);
  while (remainingRange) {
    const range: CounterRange = remainingRange;
    const page = await store.read((database) => queryCounterPage(database, range));
    if (page.readings.length > 0) slices.push(encodeElements([encodeReadingBlock(page.readings)]));
    remainingRange = page.remainingRange;
    await onSliceEncoded(page.readings.length);
  }
  return slices;
}

/**
 * Writes may run between two slices. The counters that they change are then encoded again, so the
 * result is always one committed state.
 */
async function encodeReadings(
  store: Store,
  control?: JobControl,
): Promise<{ household: Household; revision: number; slices: Uint8Array[] }> {
  const totalCount = Math.max(1, countAllReadings(store.getHousehold()));
  let encodedCount = 0;
  const onSliceEncoded = async (readingCount: number): Promise<void> => {
    encodedCount += readingCount;
    if (control) await reportProgress(control, Math.min(1, encodedCount / totalCount));
  };

  const slicesBySeries = new Map<ReadingSeries, Uint8Array[]>();
  let household: Household;
  do {
    household = store.getHousehold();
    for (const [counterKey, series] of household.seriesByCounter) {
      if (!slicesBySeries.has(series))
        slicesBySeries.set(series, await encodeCounter(store, counterKey, onSliceEncoded));
    }
  } while (household !== store.getHousehold());

  return {
    household,
    revision: store.getDeviceSetting(HOUSEHOLD_REVISION),
    slices: [...household.seriesByCounter.values()].flatMap(
      (series) => slicesBySeries.get(series) ?? [],
    ),
  };
}

/** Without `control` this uses no timer, since Android stops timers while the app is in the background. */
export async function createBackupFile(
  store: Store,
  cryptography: Cryptography,
  identity: Pick<BackupHeader, 'id' | 'createdAt' | 'kind'>,
  control?: JobControl,
): Promise<BackupFile> {
  const { household, revision, slices } = await encodeReadings(store, control);
  const header: BackupHeader = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    ...identity,
    meterCount: household.meters.length,
    readingCount: countAllReadings(household),
  };
  const bytes = await joinDocument(cryptography, encodeHeader(header), [
    ...COLLECTION_NAMES.map((name): [string, Uint8Array[]] => [
      name,
      [encodeElements(household[name])],
    ]),
    ['readings', slices],
  ]);
  return { header, bytes, revision };
}
