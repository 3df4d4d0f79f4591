import type { FileDirectory } from '../../device/files/file-directory';
import { createBackupName, getSequenceNumber } from '../../domain/backup/backup-name';
import { selectBackupsToPrune } from '../../domain/backup/retention';
import type { Instant } from '../../domain/time/time-range';
import { parseFirstLine } from './backup-document';
import { InvalidBackupError } from './backup-errors';
import { decodeHeader, type BackupHeader } from './backup-header';
import type { BackupFile } from './create-backup-file';
import { MAX_HEADER_BYTE_COUNT } from './parse-backup-file';

export interface BackupEntry extends BackupHeader {
  name: string;
}

export function sortNewestFirst(entries: readonly BackupEntry[]): BackupEntry[] {
  return [...entries].sort(
    (first, second) =>
      second.createdAt - first.createdAt ||
      getSequenceNumber(second.name) - getSequenceNumber(first.name),
  );
}

/** The backup files in the app's private storage. */
export class LocalBackups {
  constructor(private readonly directory: FileDirectory) {}

  /** Newest first. A file without a readable header is neither listed nor pruned. */
  async listBackups(): Promise<BackupEntry[]> {
    const entries: BackupEntry[] = [];
    for (const { name } of await this.directory.listFiles()) {
      const header = await this.readHeader(name);
      if (header) entries.push({ ...header, name });
    }
    return sortNewestFirst(entries);
  }

  async readHeader(name: string): Promise<BackupHeader | null> {
    const bytes = await this.directory.readFile(name, MAX_HEADER_BYTE_COUNT);
    return bytes && decodeHeader(parseFirstLine(bytes));
  }

  async readBackup(name: string): Promise<Uint8Array> {
    const bytes = await this.directory.readFile(name);
    if (!bytes) throw new InvalidBackupError('missing', `Local backup ${name} does not exist`);
    return bytes;
  }

  /** Stores `file` under an unused name. Calls must not overlap. */
  async addBackup({ header, bytes }: BackupFile): Promise<BackupEntry> {
    const existingNames = (await this.directory.listFiles()).map((file) => file.name);
    const name = createBackupName(header.createdAt, existingNames);
    await this.directory.writeFile(name, bytes);
    return { ...header, name };
  }

  deleteBackup(name: string): Promise<void> {
    return this.directory.deleteFile(name);
  }

  /** Returns the names of the deleted backups. */
  async pruneAutomaticBackups(now: Instant): Promise<string[]> {
    const automaticBackups = (await this.listBackups()).filter(({ kind }) => kind === 'automatic');
    const names = selectBackupsToPrune(automaticBackups, now).map(({ name }) => name);
    for (const name of names) await this.deleteBackup(name);
    return names;
  }
}
