import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export interface ModalLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Covers the app while it is mounted. It uses a portal, because iOS cannot present one native
 * Modal while another is closing, as when a menu entry opens a confirmation.
 */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
