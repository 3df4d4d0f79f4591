import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createBackupName } from '../../domain/backup/backup-name';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { useDevice } from '../shell/services';
import { useBackupContext } from './backup-context';
import { useBackupFailurePrompt } from './use-backup-failure-prompt';

export const BACKUP_MIME_TYPE = 'application/json';

interface SaveBackupFile {
  /** Shares the current data as a backup file. A failure is shown instead of being thrown. */
  saveBackupFile: () => Promise<void>;
  /** Render this anywhere in the screen. */
  dialog: ReactElement | null;
}

export function useSaveBackupFile(): SaveBackupFile {
  const { t } = useTranslation();
  const device = useDevice();
  const { backups } = useBackupContext();
  const { runJob, dialog } = useJobDialog();
  const showFailure = useBackupFailurePrompt(t('backup.failed'));

  const shareBackup = async (): Promise<void> => {
    const file = await runJob(t('backup.backingUp'), (control) =>
      backups.createFile('manual', control),
    );
    if (!file) return;
    const name = createBackupName(file.header.createdAt, []);
    await device.shareFile({ name, mimeType: BACKUP_MIME_TYPE, bytes: file.bytes });
  };
  return { saveBackupFile: () => shareBackup().catch(showFailure), dialog };
}
