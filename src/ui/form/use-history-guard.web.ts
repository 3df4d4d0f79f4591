import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `confirmLeaving` before the browser's Back or Forward button leaves the screen. The router
 * handles these by resetting its state, which bypasses `usePreventRemove`.
 */
export function useHistoryGuard(isEnabled: boolean, confirmLeaving: () => Promise<boolean>): void {
  const isActive = useIsFocused() && isEnabled;
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    const { key } = event.destination;
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.traverseTo(key));
  });
  useEffect(() => {
    if (!isActive || !('navigation' in window)) return;
    const listener = (event: NavigateEvent): void => handleNavigate(event);
    navigation.addEventListener('navigate', listener);
    return () => navigation.removeEventListener('navigate', listener);
  }, [isActive]);
}
