import { BACKUP_SCHEMA_VERSION } from './backup-header';

export class InvalidBackupError extends Error {
  constructor(
    /** A `damaged` file is a backup that was truncated or altered. */
    readonly reason: 'foreign' | 'damaged' | 'tooLarge' | 'missing',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class NewerBackupError extends Error {
  constructor(readonly schemaVersion: number) {
    super(
      `Backup schemaVersion ${schemaVersion} is newer than the supported ${BACKUP_SCHEMA_VERSION}`,
    );
  }
}
