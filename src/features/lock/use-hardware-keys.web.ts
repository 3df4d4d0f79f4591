import { useEffectEvent, useLayoutEffect, type RefObject } from 'react';

import type { PinKeyHandlers } from './use-hardware-keys';

/** Sends digits, Backspace and Enter to the pad while it is visible. */
export function useHardwareKeys(
  padRef: RefObject<HTMLElement | null>,
  handlers: PinKeyHandlers,
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const pad = padRef.current;
    if (!pad?.offsetParent || event.ctrlKey || event.metaKey || event.altKey) return;
    if (/^\d$/.test(event.key)) {
      // Takes the focus from any button, which Enter would otherwise press.
      pad.focus();
      handlers.appendDigit(event.key);
    } else if (event.key === 'Backspace') {
      handlers.deleteDigit();
    } else if (event.key === 'Enter' && event.target === pad) {
      handlers.submitPin();
    }
  });
  // A passive effect runs after the pad is painted, and would miss a key pressed in between.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
