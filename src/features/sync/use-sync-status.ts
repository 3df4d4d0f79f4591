import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { CLOUD_MODE } from '../../cloud/cloud-mode';
import {
  isBlockingFailure,
  type SyncFailure,
  type SyncService,
} from '../../cloud/sync/sync-service';
import { IS_SYNC_STARTED, LAST_SYNC } from '../../cloud/sync/sync-settings';
import { isHouseholdEmpty } from '../../domain/backup/household-data';
import { useFormatter } from '../../i18n/formatter-context';
import type { Tone } from '../../ui/text';
import { useDeviceSetting, useHousehold, useStore } from '../shell/store-context';

const TONE_BY_STATE = {
  off: 'normal',
  unused: 'normal',
  syncing: 'normal',
  synced: 'positive',
  waiting: 'warning',
  interrupted: 'warning',
  stopped: 'error',
} as const;

type SyncState = keyof typeof TONE_BY_STATE;

interface SyncStatus {
  state: SyncState;
  title: string;
  description: string;
  tone: Tone;
}

/** Null while the cloud is off. */
export function useSyncFailure(syncService: SyncService): SyncFailure | null {
  const failure = useSyncExternalStore(syncService.subscribe, syncService.getFailure);
  return useDeviceSetting(CLOUD_MODE) === 'on' ? failure : null;
}

function useSyncState(syncService: SyncService): SyncState {
  const household = useHousehold();
  const cloudMode = useDeviceSetting(CLOUD_MODE);
  const isStarted = useDeviceSetting(IS_SYNC_STARTED);
  const failure = useSyncFailure(syncService);
  const hasChanges = useSyncExternalStore(useStore().subscribe, syncService.hasUnsyncedChanges);
  if (cloudMode !== 'on') return 'off';
  if (isBlockingFailure(failure)) return 'stopped';
  if (!isStarted && isHouseholdEmpty(household)) return 'unused';
  if (failure) return hasChanges ? 'waiting' : 'interrupted';
  return hasChanges ? 'syncing' : 'synced';
}

export function useSyncStatus(syncService: SyncService): SyncStatus {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const state = useSyncState(syncService);
  const lastSync = useDeviceSetting(LAST_SYNC);
  const getDescription = (): string => {
    if (state === 'off' || state === 'unused') return t(`sync.${state}Hint`);
    if (!lastSync) return t('sync.neverSynced');
    return t('sync.lastSync', { date: formatDateTime(lastSync.completedAt) });
  };
  return {
    state,
    title: t(`sync.state.${state}`),
    description: getDescription(),
    tone: TONE_BY_STATE[state],
  };
}
