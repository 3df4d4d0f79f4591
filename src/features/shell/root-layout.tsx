import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Column, Row } from '../../ui/layout';
import { ModalHost } from '../../ui/overlay/modal-host';
import { PromptProvider } from '../../ui/overlay/prompt';
import { SnackbarProvider } from '../../ui/overlay/snackbar';
import { useIsWide } from '../../ui/use-is-wide';
import { BackupProvider } from '../backup/backup-provider';
import { PersistentStorageRequest } from '../browser-app/persistent-storage-request';
import { LockGate } from '../lock/lock-gate';
import { NotificationScheduler } from '../reminders/notification-scheduler';
import { SyncProvider } from '../sync/sync-provider';
import { AppThemeProvider } from './app-theme-provider';
import { LocalizationProvider } from './localization-provider';
import { NavigationRail } from './navigation-bars';
import { renderScreenScope } from './screen-scope';
import { StoreGate } from './store-gate';

const STACK_OPTIONS = {
  headerShown: false,
  // On iOS 26, sliding a finger along a chart would otherwise go back. The edge swipe remains.
  fullScreenGestureEnabled: false,
};

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <StoreGate>
            <BackupProvider>
              <SyncProvider>
                <LocalizationProvider>
                  <LockGate>
                    <ModalHost>
                      <PromptProvider>
                        <SnackbarProvider>
                          <Navigation />
                          <PersistentStorageRequest />
                          <NotificationScheduler />
                        </SnackbarProvider>
                      </PromptProvider>
                    </ModalHost>
                  </LockGate>
                </LocalizationProvider>
              </SyncProvider>
            </BackupProvider>
          </StoreGate>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Navigation(): ReactElement {
  const isWide = useIsWide();
  return (
    <Row gap="none" align="stretch" fill>
      {isWide && <NavigationRail />}
      <Column role="main" fill>
        <Stack screenLayout={renderScreenScope} screenOptions={STACK_OPTIONS} />
      </Column>
    </Row>
  );
}
