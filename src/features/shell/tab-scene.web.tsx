import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

/** An inactive tab stays in the page beneath the active one, where the Tab key would reach it. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <div inert={!useIsFocused()} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
