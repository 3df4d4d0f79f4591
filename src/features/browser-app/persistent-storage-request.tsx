import { useEffect } from 'react';

import { useDevice } from '../shell/services';
import { useHousehold } from '../shell/store-context';

/** Asks once a launch, and only when there is data to protect, because Firefox shows a prompt. */
export function PersistentStorageRequest(): null {
  const { browserApp } = useDevice();
  const hasMeters = useHousehold().meters.length > 0;
  useEffect(() => {
    if (hasMeters) void browserApp?.requestPersistentStorage();
  }, [browserApp, hasMeters]);
  return null;
}
