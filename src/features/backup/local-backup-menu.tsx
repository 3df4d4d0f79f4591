import FileDown from 'lucide-react-native/icons/file-down';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupEntry } from '../../cloud/backup/local-backups';
import { useFormatter } from '../../i18n/formatter-context';
import { MenuButton } from '../../ui/overlay/menu-button';
import { useConfirmation } from '../../ui/overlay/use-confirmation';
import { useDevice } from '../shell/services';
import { useBackupContext } from './backup-context';
import { describeContents } from './describe-backup';
import { useBackupFailurePrompt } from './use-backup-failure-prompt';
import { BACKUP_MIME_TYPE } from './use-save-backup-file';

interface LocalBackupMenuProps {
  entry: BackupEntry;
  onDeleted: () => void;
}

export function LocalBackupMenu({ entry, onDeleted }: LocalBackupMenuProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const device = useDevice();
  const { backups } = useBackupContext();
  const confirmAction = useConfirmation();
  const showSaveFailure = useBackupFailurePrompt(t('form.saveFailed'));
  const showDeleteFailure = useBackupFailurePrompt(t('restore.notDeleted'));
  const date = formatter.formatDateTime(entry.createdAt);

  const shareBackup = async (): Promise<void> => {
    const bytes = await backups.localBackups.readBackup(entry.name);
    await device.shareFile({ name: entry.name, mimeType: BACKUP_MIME_TYPE, bytes });
  };
  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('restore.deleteTitle'),
      message: t('restore.deleteMessage', {
        date,
        contents: describeContents(t, formatter, entry),
      }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await backups.deleteLocalBackup(entry.name);
    onDeleted();
  };
  return (
    <MenuButton
      label={t('common.actionsFor', { name: date })}
      title={date}
      items={[
        {
          label: t('restore.saveAsFile'),
          icon: FileDown,
          onPress: () => void shareBackup().catch(showSaveFailure),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => void confirmAndDelete().catch(showDeleteFailure),
        },
      ]}
    />
  );
}
