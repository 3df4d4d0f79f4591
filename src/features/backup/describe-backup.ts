import type { TFunction } from 'i18next';

import { InvalidBackupError, NewerBackupError } from '../../cloud/backup/backup-errors';
import { BACKUP_SCHEMA_VERSION, type BackupHeader } from '../../cloud/backup/backup-header';
import { MAX_BACKUP_MEGABYTES } from '../../cloud/backup/parse-backup-file';
import { CloudError, type CloudErrorCode } from '../../cloud/cloud-error';
import { DecryptionError } from '../../cloud/keys/household-keys';
import { InvalidBatchError } from '../../cloud/sync/batch-format';
import { describeWriteFailure } from '../../i18n/describe-failure';
import { formatCount } from '../../i18n/format-count';
import type { Formatter } from '../../i18n/formatter';

/** "2 meters, 1,250 readings". */
export function describeContents(
  t: TFunction,
  formatter: Formatter,
  counts: Pick<BackupHeader, 'meterCount' | 'readingCount'>,
): string {
  return (['meterCount', 'readingCount'] as const)
    .map((name) => t(`restore.${name}`, formatCount(formatter, counts[name])))
    .join(', ');
}

export function describeCloudProblem(t: TFunction, code: CloudErrorCode): string {
  switch (code) {
    case 'unreachable':
    case 'storageFull':
    case 'tooLarge':
    case 'tokenRevoked':
    case 'erased':
      return t(`backup.problem.${code}`);
    case 'notFound':
      return t('restore.problem.missing');
    default:
      return t('backup.problem.server');
  }
}

export function describeBackupFailure(t: TFunction, error: unknown): string {
  if (error instanceof CloudError) return describeCloudProblem(t, error.code);
  if (error instanceof DecryptionError) return t('restore.problem.damaged');
  if (error instanceof InvalidBatchError) return t(`sync.problem.${error.reason}`);
  if (error instanceof InvalidBackupError)
    return t(`restore.problem.${error.reason}`, { megabytes: MAX_BACKUP_MEGABYTES });
  if (error instanceof NewerBackupError)
    return t('restore.problem.newer', {
      version: error.schemaVersion,
      supportedVersion: BACKUP_SCHEMA_VERSION,
    });
  return describeWriteFailure(t, error);
}
