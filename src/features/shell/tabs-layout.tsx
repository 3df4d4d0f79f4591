import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsWide } from '../../ui/use-is-wide';
import { TabBar } from './navigation-bars';
import { renderScreenScope } from './screen-scope';

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs
      screenLayout={renderScreenScope}
      screenOptions={{ headerShown: false }}
      tabBar={() => (isWide ? null : <TabBar />)}
    />
  );
}
