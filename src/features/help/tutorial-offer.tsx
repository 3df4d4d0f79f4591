import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DeviceSetting } from '../../db/device-settings';
import { DismissibleCard } from '../../ui/dismissible-card';
import { useDeviceSetting } from '../shell/store-context';
import { useWrite } from '../shell/use-write';

const TUTORIAL_DISMISSED: DeviceSetting<boolean> = {
  key: 'tutorialDismissed',
  defaultValue: false,
};

/** Offers the tutorial until it has been opened or skipped on this device. */
export function TutorialOffer(): ReactElement | null {
  const { t } = useTranslation();
  const write = useWrite();
  const isDismissed = useDeviceSetting(TUTORIAL_DISMISSED);
  if (isDismissed) return null;

  const dismissOffer = (): void => {
    void write((writer) => writer.setDeviceSetting(TUTORIAL_DISMISSED, true));
  };
  const openTutorial = (): void => {
    router.navigate('/help/tutorial');
    dismissOffer();
  };
  return (
    <DismissibleCard
      icon={GraduationCap}
      title={t('tutorial.offer')}
      description={t('tutorial.hint')}
      onPress={openTutorial}
      dismissLabel={t('tutorial.dismiss')}
      onDismiss={dismissOffer}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: 400 },
});
