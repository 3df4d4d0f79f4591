import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createI18n } from '../../i18n/create-i18n';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import { detectLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { restartWithNewDatabase } from './damaged-database';
import { useDevice } from './services';

export interface StartupProblem {
  reason: 'openElsewhere' | 'newer' | 'damaged' | 'unavailable' | 'crashed';
  detail?: string;
}

/** Uses the device's language, because the user's choice is in the database. */
export function StartupProblemScreen({ reason, detail }: StartupProblem): ReactElement {
  const device = useDevice();
  const insets = useSafeAreaInsets();
  const { t } = useMemo(
    () => createI18n(detectLanguage(device.getRegion().languageTags)),
    [device],
  );
  const [failureDetail, setFailureDetail] = useState<string>();
  const startNewDatabase = (): void => {
    restartWithNewDatabase(device).catch((error: unknown) =>
      setFailureDetail(getRootCauseMessage(error)),
    );
  };
  const isWaiting = reason === 'openElsewhere';
  return (
    <ScrollView
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={isWaiting ? AppWindow : TriangleAlert}
        title={t(`shell.${reason}.title`)}
        message={t(`shell.${reason}.message`)}
      >
        {!isWaiting && (
          <Button label={t('common.tryAgain')} onPress={() => void reloadAppAsync()} />
        )}
        {reason === 'damaged' && (
          <Button
            variant="secondary"
            label={t('shell.damaged.startNew')}
            onPress={startNewDatabase}
          />
        )}
        <Text variant="bodySmall" tone="muted" selectable style={styles.detail}>
          {failureDetail ?? detail}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.xxl },
  detail: { textAlign: 'center' },
});
