import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';

import { useIsWide } from '../../ui/use-is-wide';
import { TabBar } from './navigation-bars';
import { renderScreenScope } from './screen-scope';
import { TabScene } from './tab-scene';

function renderTabScene(props: { children: ReactNode }): ReactElement {
  return <TabScene>{renderScreenScope(props)}</TabScene>;
}

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs
      screenLayout={renderTabScene}
      screenOptions={{ headerShown: false }}
      tabBar={() => (isWide ? null : <TabBar />)}
    />
  );
}
