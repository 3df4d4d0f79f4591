import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBackButton } from '../use-back-button';
import { useLayerRegistration } from './modal-host';
import { PromptContext, SnackbarContext } from './overlay-contexts';

export interface ModalLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Covers the app while it is mounted. It uses a portal, because iOS cannot present one native
 * Modal while another is closing, as when a menu entry opens a confirmation.
 *
 * `children` render in ModalHost. Of the contexts beneath it, they get only those forwarded here.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  const showPrompt = use(PromptContext);
  const showSnackbar = use(SnackbarContext);
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(props.onDismiss);
  return (
    <Portal>
      <PromptContext value={showPrompt}>
        <SnackbarContext value={showSnackbar}>
          <LayerView {...props} />
        </SnackbarContext>
      </PromptContext>
    </Portal>
  );
}

/** Holds the screen reader's focus while no other layer covers it. */
function LayerView({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  const { isTopLayer } = useLayerRegistration();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isTopLayer && viewRef.current)
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  }, [isTopLayer]);
  return (
    <View
      ref={viewRef}
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopLayer}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
