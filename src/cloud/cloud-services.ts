import type { CloudBackupStore } from './cloud-backup-store';
import type { HouseholdRegistry } from './household-registry';
import type { SupporterStore } from './supporter-store';
import type { SyncLog } from './sync-log';

/**
 * The backend as the app sees it. The implementations are stateless: each call takes the
 * household's token, 32 bytes as 64 lower-case hex digits, and rejects only with `CloudError`.
 */
export interface CloudServices {
  households: HouseholdRegistry;
  backups: CloudBackupStore;
  syncLog: SyncLog;
  supporters: SupporterStore;
}
