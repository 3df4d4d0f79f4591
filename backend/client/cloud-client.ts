import type { CloudServices } from '../../src/cloud/cloud-services';
import { ApiClient } from './api-client';
import { createBackupClient, createHouseholdClient, createSyncLogClient } from './storage-clients';
import { createSupporterClient } from './supporter-client';

export function createCloudClient(backendUrl: string): CloudServices {
  const api = new ApiClient(backendUrl);
  return {
    households: createHouseholdClient(api),
    backups: createBackupClient(api),
    syncLog: createSyncLogClient(api),
    supporters: createSupporterClient(api),
  };
}
