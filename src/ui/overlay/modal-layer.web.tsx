import { useContext, useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './modal-layer';
import { OverlaysHiddenContext } from './overlay-contexts';

/** In a browser, Modal traps the keyboard focus and closes on Escape. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  const isHidden = useContext(OverlaysHiddenContext);
  // Modal records the opener after `autoFocus` has moved the focus, and so cannot restore it.
  const [opener] = useState(() => document.activeElement as HTMLElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
  return (
    <Modal transparent visible={!isHidden} aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
