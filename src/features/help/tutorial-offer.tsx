import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DeviceSetting } from '../../db/device-settings';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { spacing } from '../../ui/theme';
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
    <Card isList style={styles.card}>
      <ListRow
        icon={GraduationCap}
        title={t('tutorial.offer')}
        description={t('tutorial.hint')}
        trailing={null}
        onPress={openTutorial}
        style={styles.row}
      />
      <IconButton label={t('tutorial.dismiss')} icon={X} onPress={dismissOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingRight: spacing.xs,
  },
  row: { flex: 1, paddingRight: 0 },
});
