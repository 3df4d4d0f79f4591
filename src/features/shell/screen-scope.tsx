import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ScreenHouseholdContext, useHousehold } from './store-context';

/** Leaves time for the query and the navigation that follow a save. */
const HIDDEN_UPDATE_DELAY_MS = 250;

/** Lets screens that are mounted but hidden update in the background, after the visible one. */
function ScreenScope({ children }: { children: ReactNode }): ReactElement {
  const household = useHousehold();
  const isFocused = useIsFocused();
  const [shownHousehold, setShownHousehold] = useState(household);
  if (isFocused && shownHousehold !== household) setShownHousehold(household);

  useEffect(() => {
    if (shownHousehold === household) return;
    const timer = setTimeout(
      () => startTransition(() => setShownHousehold(household)),
      HIDDEN_UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [household, shownHousehold]);

  return <ScreenHouseholdContext value={shownHousehold}>{children}</ScreenHouseholdContext>;
}

/** A navigator's `screenLayout`. */
export function renderScreenScope({ children }: { children: ReactNode }): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
