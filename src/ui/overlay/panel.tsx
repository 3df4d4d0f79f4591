import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useAppTheme } from '../theme';
import { ModalLayer } from './modal-layer';

const FADE_DURATION_MS = 120;

interface PanelProps {
  label: string;
  position: 'center' | 'bottom';
  onDismiss: () => void;
  children: ReactNode;
}

/** The backdrop and surface that dialogs and sheets share. */
export function Panel({ label, position, onDismiss, children }: PanelProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver }).start();
  }, [opacity]);

  const isBottom = position === 'bottom';
  return (
    <ModalLayer label={label} onDismiss={onDismiss}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View
          style={[
            styles.frame,
            isBottom ? styles.bottomFrame : styles.centerFrame,
            { marginTop: insets.top, marginBottom: isBottom ? 0 : insets.bottom },
          ]}
        >
          <View
            style={[
              styles.surface,
              { backgroundColor: colors.surface },
              isBottom && [styles.bottomSurface, { paddingBottom: insets.bottom }],
            ]}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  centerFrame: { justifyContent: 'center', padding: spacing.xl },
  bottomFrame: { justifyContent: 'flex-end', paddingTop: spacing.xxl },
  surface: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  bottomSurface: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
