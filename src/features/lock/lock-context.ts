import { createContext } from 'react';

import { useRequiredContext } from '../../ui/use-required-context';
import { useDeviceSetting } from '../shell/store-context';
import { PIN_HASH_SETTING } from './pin-storage';

interface Lock {
  isLocked: boolean;
  lockApp: () => void;
}

export const LockContext = createContext<Lock | null>(null);

export function useLock(): Lock {
  return useRequiredContext(LockContext, 'LockGate');
}

export function useHasPin(): boolean {
  return useDeviceSetting(PIN_HASH_SETTING) !== null;
}
