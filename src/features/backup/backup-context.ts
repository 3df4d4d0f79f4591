import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useEffect } from 'react';

import type { BackupService } from '../../cloud/backup/backup-service';
import type { CloudCommands } from '../../cloud/backup/cloud-commands';
import type { HouseholdKeys } from '../../cloud/keys/household-keys';
import type { KeyStore } from '../../cloud/keys/key-store';
import { useRequiredContext } from '../../ui/use-required-context';

interface BackupContextValue {
  backups: BackupService;
  /** Null in a build with no backend address. */
  cloudCommands: CloudCommands | null;
  /** What the last automatic backup threw, or null if a backup has succeeded since. */
  automaticFailure: unknown;
}

export const BackupContext = createContext<BackupContextValue | null>(null);

export function useBackupContext(): BackupContextValue {
  return useRequiredContext(BackupContext, 'BackupProvider');
}

export function useKeyStore(): KeyStore {
  return useBackupContext().backups.environment.keyStore;
}

export function useHouseholdKeysQuery(): UseQueryResult<HouseholdKeys> {
  const keyStore = useKeyStore();
  const query = useQuery({ queryKey: ['householdKeys'], queryFn: () => keyStore.getKeys() });
  const { refetch } = query;
  useEffect(() => keyStore.subscribe(() => void refetch()), [keyStore, refetch]);
  return query;
}

/** Undefined until the keys have loaded. */
export function useHouseholdKeys(): HouseholdKeys | undefined {
  return useHouseholdKeysQuery().data;
}
