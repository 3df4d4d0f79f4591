import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button unless `onBack` is undefined. The latest subscriber has priority. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  // An effect event, because subscribing again on each render would change the priority.
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
