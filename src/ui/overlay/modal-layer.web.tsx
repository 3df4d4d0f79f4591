import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './modal-layer';

/** In a browser, Modal traps the keyboard focus and closes on Escape. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
