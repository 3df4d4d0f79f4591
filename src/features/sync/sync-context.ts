import { createContext, use } from 'react';

import type { HouseholdJoiner } from '../../cloud/sync/household-joiner';
import type { SyncService } from '../../cloud/sync/sync-service';

export interface SyncServices {
  syncService: SyncService;
  joiner: HouseholdJoiner;
}

export const SyncContext = createContext<SyncServices | null>(null);

/** Null in a build with no backend address. */
export function useSyncServices(): SyncServices | null {
  return use(SyncContext);
}
