import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../ui/theme';

/** Covers the app and keeps all input away from it. */
export function LockLayer({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useAppTheme().colors.background;
  useEffect(() => {
    Keyboard.dismiss();
    // A deep link can open a form with `autoFocus` beneath this layer.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const layer = (
    <View role="main" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {children}
    </View>
  );
  if (Platform.OS !== 'android') return layer;
  // A Modal is a separate window, which receives the back button and a hardware keyboard's input.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {layer}
    </Modal>
  );
}
