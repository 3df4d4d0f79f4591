import { useTranslation } from 'react-i18next';

import { LAST_BACKUP } from '../../cloud/backup/backup-settings';
import { useFormatter } from '../../i18n/formatter-context';
import { useDeviceSetting } from '../shell/store-context';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const lastBackup = useDeviceSetting(LAST_BACKUP);
  return lastBackup
    ? t('backup.lastBackup', { date: formatDateTime(lastBackup.createdAt) })
    : t('backup.noBackup');
}
