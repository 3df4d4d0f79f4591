import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { HouseholdJoiner } from '../../cloud/sync/household-joiner';
import { SyncService } from '../../cloud/sync/sync-service';
import { useBackupContext } from '../backup/backup-context';
import { useServices } from '../shell/services';
import { startAutomaticSync } from './automatic-sync';
import { SyncContext } from './sync-context';

/** Provides the sync services, and syncs automatically. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { device, cloud } = useServices();
  const { backups } = useBackupContext();
  const services = useMemo(
    () =>
      cloud && {
        syncService: new SyncService(backups, cloud),
        joiner: new HouseholdJoiner(backups, cloud),
      },
    [backups, cloud],
  );
  useEffect(() => {
    if (services) return startAutomaticSync(services.syncService, backups.environment, device);
  }, [services, backups, device]);
  return <SyncContext value={services}>{children}</SyncContext>;
}
