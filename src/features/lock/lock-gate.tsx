import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { OverlaysHiddenContext } from '../../ui/overlay/overlay-contexts';
import { useDevice } from '../shell/services';
import { LockContext, useHasPin } from './lock-context';
import { LockLayer } from './lock-layer';
import { LockScreen } from './lock-screen';
import { useAutoLock } from './use-auto-lock';

/** Mounts `children` at the first unlock. Later locks only hide them, so their state survives. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const hasPin = useHasPin();
  const [isLocked, setIsLocked] = useState(hasPin);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!hasPin);
  const lockApp = useCallback(() => setIsLocked(true), []);
  const unlockApp = (): void => {
    setIsLocked(false);
    setHasBeenUnlocked(true);
  };
  const lock = useMemo(() => ({ isLocked, lockApp }), [isLocked, lockApp]);

  useAutoLock(hasPin, lockApp);
  useEffect(() => void device.setAppSwitcherPrivacy?.(hasPin), [device, hasPin]);

  return (
    <LockContext value={lock}>
      <OverlaysHiddenContext value={isLocked}>
        <View
          aria-hidden={isLocked}
          collapsable={false}
          style={[styles.app, isLocked && styles.hidden]}
        >
          {hasBeenUnlocked && children}
        </View>
      </OverlaysHiddenContext>
      {isLocked && (
        <LockLayer>
          <LockScreen onUnlock={unlockApp} />
        </LockLayer>
      )}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // On a phone, `display: none` would destroy the native views and their scroll positions.
  hidden: Platform.select<ViewStyle>({
    web: { display: 'none' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
