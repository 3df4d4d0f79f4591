import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BackupEnvironment } from '../../cloud/backup/backup-environment';
import type { CloudServices } from '../../cloud/cloud-services';
import { completeHouseholdChange } from '../../cloud/household-change';
import type { SupporterStatus, SupporterTier } from '../../cloud/supporter-store';
import type { DeviceSetting } from '../../db/device-settings';
import { useBackupContext } from '../backup/backup-context';

export const SUPPORTER_STATUS_QUERY_KEY = ['supporterStatus'];

/** The tier that the store last reported, for Settings to show offline. */
export const SUPPORTER_TIER_SETTING: DeviceSetting<SupporterTier | null> = {
  key: 'supporterTier',
  defaultValue: null,
};

export async function fetchSupporterStatus(
  environment: BackupEnvironment,
  cloud: CloudServices,
): Promise<SupporterStatus> {
  const { store } = environment;
  const token = await completeHouseholdChange(environment, cloud);
  const status = await cloud.supporters.getStatus(token);
  const tier = status.subscription?.tier ?? null;
  if (tier !== store.getDeviceSetting(SUPPORTER_TIER_SETTING))
    await store.write((writer) => writer.setDeviceSetting(SUPPORTER_TIER_SETTING, tier));
  return status;
}

export function useSupporterStatus(cloud: CloudServices): UseQueryResult<SupporterStatus> {
  const { environment } = useBackupContext().backups;
  return useQuery({
    queryKey: SUPPORTER_STATUS_QUERY_KEY,
    queryFn: () => fetchSupporterStatus(environment, cloud),
  });
}
