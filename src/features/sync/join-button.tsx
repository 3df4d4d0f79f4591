import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { useSyncServices } from './sync-context';

export const openJoinScreen = (): void => router.navigate('/backup/enter-code');

export function JoinButton(): ReactElement | null {
  const { t } = useTranslation();
  if (!useSyncServices()) return null;
  return (
    <Button
      variant="text"
      icon={ScanQrCode}
      label={t('sync.join.action')}
      onPress={openJoinScreen}
    />
  );
}
