import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UPLOAD_STATE } from '../../cloud/backup/backup-settings';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import { useFormatter } from '../../i18n/formatter-context';
import { ListRow } from '../../ui/list-row';
import { useServices } from '../shell/services';
import { useDeviceSetting } from '../shell/store-context';

const ICON_BY_STATUS = {
  notSetUp: CloudOff,
  on: Cloud,
  pending: CloudAlert,
  off: CloudOff,
  erased: CloudOff,
};

function useCloudStatus(): keyof typeof ICON_BY_STATUS {
  const { cloud } = useServices();
  const mode = useDeviceSetting(CLOUD_MODE);
  const { pendingNames } = useDeviceSetting(UPLOAD_STATE);
  if (!cloud) return 'notSetUp';
  return mode === 'on' && pendingNames.length > 0 ? 'pending' : mode;
}

export function CloudStatusRow({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const status = useCloudStatus();
  const { lastBackupAt } = useDeviceSetting(UPLOAD_STATE);
  const getDescription = (): string => {
    if (status === 'notSetUp' || status === 'erased') return t(`backup.cloud.${status}Hint`);
    if (lastBackupAt === null) return t('backup.cloud.noBackup');
    return t('backup.cloud.lastBackup', { date: formatDateTime(lastBackupAt) });
  };
  return (
    <ListRow
      icon={ICON_BY_STATUS[status]}
      title={t(`backup.cloud.${status}`)}
      description={getDescription()}
      tone={status === 'pending' ? 'warning' : undefined}
      onPress={onPress}
    />
  );
}
