import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { NARROW_CONTENT_WIDTH, radius } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { useRequiredContext } from '../use-required-context';
import { SnackbarContext } from './overlay-contexts';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

/** The height of a tab bar, a form's footer or a floating button. */
const BOTTOM_CONTROLS_HEIGHT = 76;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

interface SnackbarContent {
  sequenceNumber: number;
  message: string;
  action?: SnackbarAction;
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setContent((previous) => ({
      sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
      message,
      action,
    }));
  }, []);
  // Paper's Snackbar is a live region, which iOS does not support.
  useAnnouncement(Platform.OS === 'ios' ? content?.message : undefined);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {content && (
        <Snackbar
          key={content.sequenceNumber}
          visible
          action={content.action}
          duration={content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={() => setContent(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {content.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_CONTROLS_HEIGHT, maxWidth: NARROW_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: radius.control },
});
