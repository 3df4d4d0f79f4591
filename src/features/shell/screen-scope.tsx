import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { ScreenHouseholdContext, useHousehold } from './store-context';

/** Lets screens that are mounted but hidden update in the background, after the visible one. */
function ScreenScope({ children }: { children: ReactNode }): ReactElement {
  const household = useHousehold();
  const deferredHousehold = useDeferredValue(household);
  return (
    <ScreenHouseholdContext value={useIsFocused() ? household : deferredHousehold}>
      {children}
    </ScreenHouseholdContext>
  );
}

/** A navigator's `screenLayout`. */
export function renderScreenScope({ children }: { children: ReactNode }): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
