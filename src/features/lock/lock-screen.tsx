import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import { PinChallenge } from './pin-challenge';
import { useBiometricUnlock } from './use-biometrics';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isEnabled: hasBiometrics, startUnlock } = useBiometricUnlock(onUnlock);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  // The user may leave the app while the PIN is being verified.
  const unlockInForeground = (): void => {
    if (AppState.currentState !== 'background') onUnlock();
  };
  return (
    <ScrollView
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={styles.content}
    >
      {isHelpOpen ? (
        <EmptyState
          icon={KeyRound}
          title={t('lock.forgotten.title')}
          message={t('lock.forgotten.message')}
        >
          <Button label={t('common.back')} onPress={() => setIsHelpOpen(false)} />
        </EmptyState>
      ) : (
        <Column align="center">
          <Icon source={LockKeyhole} size={32} />
          <PinChallenge
            title={t('lock.enterPin')}
            submitLabel={t('lock.unlock')}
            onSuccess={unlockInForeground}
          />
          <Column gap="xs">
            {hasBiometrics && (
              <Button
                variant="secondary"
                icon={Fingerprint}
                label={t('lock.biometrics.label')}
                onPress={startUnlock}
              />
            )}
            <Button
              variant="text"
              label={t('lock.forgotten.title')}
              onPress={() => setIsHelpOpen(true)}
            />
          </Column>
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
