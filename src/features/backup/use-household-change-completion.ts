import { useEffect } from 'react';

import type { BackupEnvironment } from '../../cloud/backup/backup-environment';
import { completeHouseholdChange } from '../../cloud/household-change';
import { useDevice } from '../shell/services';

/** Completes pending changes at launch, on reconnect and after the keys change. */
export function useHouseholdChangeCompletion(environment: BackupEnvironment): void {
  const device = useDevice();
  useEffect(() => {
    const { cloud, keyStore } = environment;
    if (!cloud) return;
    // After a failure, the change stays pending until the next trigger.
    const completeChange = (): void =>
      void completeHouseholdChange(environment, cloud).catch(() => undefined);

    completeChange();
    const unsubscribeFromKeys = keyStore.subscribe(completeChange);
    const unsubscribeFromReconnect = device.subscribeToReconnect(completeChange);
    return () => {
      unsubscribeFromKeys();
      unsubscribeFromReconnect();
    };
  }, [device, environment]);
}
