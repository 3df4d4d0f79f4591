import { createContext, use, useSyncExternalStore } from 'react';

import type { DeviceSetting } from '../../db/device-settings';
import type { Store } from '../../db/store';
import type { Household } from '../../domain/household';
import { useRequiredContext } from '../../ui/use-required-context';

/** A query whose key starts with this is refetched whenever household data changes. */
export const HOUSEHOLD_QUERY_KEY = 'household';

export const StoreContext = createContext<Store | null>(null);
export const HouseholdContext = createContext<Household | null>(null);
/** Separate from `HouseholdContext`, whose changes React would still pass to hidden screens. */
export const ScreenHouseholdContext = createContext<Household | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

export function useHousehold(): Household {
  const household = use(ScreenHouseholdContext) ?? use(HouseholdContext);
  if (!household) throw new Error('Component is rendered outside HouseholdContext');
  return household;
}

export function useDeviceSetting<Value>(setting: DeviceSetting<Value>): Value {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.getDeviceSetting(setting));
}
