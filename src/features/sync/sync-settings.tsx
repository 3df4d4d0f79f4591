import { router } from 'expo-router';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useSyncServices, type SyncServices } from './sync-context';
import { useSyncStatus } from './use-sync-status';

export function SyncSettings(): ReactElement | null {
  const { t } = useTranslation();
  const services = useSyncServices();
  if (!services) return null;
  return (
    <Section title={t('sync.title')}>
      <Card isList>
        <SyncStatusRow {...services} />
        <AddDeviceRow />
      </Card>
    </Section>
  );
}

function SyncStatusRow({ syncService }: SyncServices): ReactElement {
  const { state, title, description, tone } = useSyncStatus(syncService);
  return (
    <ListRow
      icon={state === 'off' || state === 'stopped' ? RefreshCwOff : RefreshCw}
      title={title}
      description={description}
      tone={tone === 'warning' || tone === 'error' ? tone : undefined}
      onPress={() => router.navigate('/sync')}
    />
  );
}

export function AddDeviceRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={QrCodeIcon}
      title={t('sync.add.title')}
      description={t('sync.add.hint')}
      onPress={() => router.navigate('/sync/add-device')}
    />
  );
}
