import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SupporterStatus, SupporterStore, SupporterTier } from '../../cloud/supporter-store';
import type { DeviceSetting } from '../../db/device-settings';
import { useKeyStore } from '../backup/backup-context';
import { useStore } from '../shell/store-context';

export const SUPPORTER_STATUS_QUERY_KEY = ['supporterStatus'];

/** The tier that the store last reported, for Settings to show offline. */
export const SUPPORTER_TIER_SETTING: DeviceSetting<SupporterTier | null> = {
  key: 'supporterTier',
  defaultValue: null,
};

export function useSupporterStatus(supporters: SupporterStore): UseQueryResult<SupporterStatus> {
  const keyStore = useKeyStore();
  const store = useStore();

  const fetchStatus = async (): Promise<SupporterStatus> => {
    const status = await supporters.getStatus((await keyStore.getKeys()).token);
    const tier = status.subscription?.tier ?? null;
    if (tier !== store.getDeviceSetting(SUPPORTER_TIER_SETTING))
      await store.write((writer) => writer.setDeviceSetting(SUPPORTER_TIER_SETTING, tier));
    return status;
  };
  return useQuery({
    queryKey: SUPPORTER_STATUS_QUERY_KEY,
    queryFn: fetchStatus,
  });
}
