import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PinKeyHandlers {
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  submitPin: () => void;
}

/** On a phone, a hardware keyboard operates the pad's buttons through the system's focus. */
export const useHardwareKeys: (
  padRef: RefObject<View | null>,
  handlers: PinKeyHandlers,
) => void = () => undefined;
