import type { Store } from '../../db/store';
import { queryReadingsAfter } from '../../db/sync/sync-queries';
import type { SyncedReading } from '../../domain/sync/synced-rows';
import { CLOUD_MODE } from '../cloud-mode';
import type { HouseholdKeys } from '../keys/household-keys';
import type { SyncLog } from '../sync-log';

/** What one sync run works with. The keys do not change during a run. */
export interface SyncSession {
  store: Store;
  syncLog: SyncLog;
  keys: HouseholdKeys;
  createId: () => string;
}

export class CloudTurnedOffError extends Error {}

/** Call before each upload, because the user can turn the cloud off during a run. */
export function assertCloudOn(store: Store): void {
  const mode = store.getDeviceSetting(CLOUD_MODE);
  if (mode !== 'on') throw new CloudTurnedOffError(`CLOUD_MODE changed to ${mode} during a sync`);
}

/** Visits all readings, including deleted ones. Other writes can run between two pages. */
export async function forEachReadingPage(
  store: Store,
  visitPage: (page: SyncedReading[]) => Promise<void> | void,
): Promise<void> {
  let page: SyncedReading[] = [];
  for (;;) {
    const lastKey = page.at(-1)?.data;
    page = await store.read((database) => queryReadingsAfter(database, lastKey));
    if (page.length === 0) return;
    await visitPage(page);
  }
}
