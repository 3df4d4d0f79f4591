import type { CloudBackupUpload } from '../../src/cloud/cloud-backup-store';
import { CloudError } from '../../src/cloud/cloud-error';
import { MAX_BACKUP_BYTES, MAX_SUMMARY_BYTES } from '../protocol/limits';
import { BACKUP_NAME_PATTERN } from '../protocol/storage';

// The server checks all of this too, but a refusal in mid-upload can look like a lost connection.

export function assertMaxSize(name: string, bytes: Uint8Array, maxByteCount: number): void {
  if (bytes.length > maxByteCount)
    throw new CloudError(
      'tooLarge',
      `${name} has ${bytes.length} bytes; the limit is ${maxByteCount}`,
    );
}

export function assertBackupName(name: string): void {
  if (!BACKUP_NAME_PATTERN.test(name))
    throw new CloudError('invalidRequest', `name must match ${BACKUP_NAME_PATTERN.source}`);
}

export function assertValidUpload({ name, summary, content }: CloudBackupUpload): void {
  assertBackupName(name);
  assertMaxSize('summary', summary, MAX_SUMMARY_BYTES);
  assertMaxSize('content', content, MAX_BACKUP_BYTES);
}
