import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

function isReachable(element: Element | null): element is HTMLElement {
  return (
    element instanceof HTMLElement && element.offsetParent !== null && !element.closest('[inert]')
  );
}

/**
 * Navigation hides the focused control. This moves the keyboard focus to the title of a screen that
 * opens, and back to the last focused control of a screen that the user returns to.
 */
export function useScreenFocus(titleRef: RefObject<HTMLElement | null>): void {
  const isScreenActive = useIsFocused();
  const lastControlRef = useRef<Element | null>(null);
  useEffect(() => {
    const title = titleRef.current;
    if (!isScreenActive || !title) return;
    title.tabIndex = -1;
    if (!isReachable(document.activeElement)) {
      const target = isReachable(lastControlRef.current) ? lastControlRef.current : title;
      // Focusing a text field would open the on-screen keyboard.
      (target.matches('input, textarea') ? title : target).focus({ preventScroll: true });
    }

    const recordControl = (): void => {
      const control = document.activeElement;
      if (isReachable(title) && !control?.closest('[aria-modal]')) lastControlRef.current = control;
    };
    document.addEventListener('focusin', recordControl);
    return () => document.removeEventListener('focusin', recordControl);
  }, [isScreenActive, titleRef]);
}
