import { useMemo, type ReactElement, type ReactNode } from 'react';

import { BackupService } from '../../cloud/backup/backup-service';
import { CloudCommands } from '../../cloud/backup/cloud-commands';
import { KeyStore } from '../../cloud/keys/key-store';
import { useServices } from '../shell/services';
import { useStore } from '../shell/store-context';
import { BackupContext } from './backup-context';
import { useAutomaticBackups } from './use-automatic-backups';
import { useHouseholdChangeCompletion } from './use-household-change-completion';

/** Provides the keys and the backup service, and runs automatic backups and uploads. */
export function BackupProvider({ children }: { children: ReactNode }): ReactElement {
  const { device, cloud } = useServices();
  const store = useStore();
  const backups = useMemo(
    () =>
      new BackupService({
        store,
        device,
        cloud,
        keyStore: new KeyStore(device),
        getCurrentTime: Date.now,
      }),
    [store, device, cloud],
  );
  const automaticFailure = useAutomaticBackups(backups);
  useHouseholdChangeCompletion(backups.environment);
  const value = useMemo(
    () => ({
      backups,
      cloudCommands: cloud && new CloudCommands(backups, cloud),
      automaticFailure,
    }),
    [backups, cloud, automaticFailure],
  );
  return <BackupContext value={value}>{children}</BackupContext>;
}
