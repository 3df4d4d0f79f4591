import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsWide } from '../../ui/use-is-wide';
import { TabBar } from './navigation-bars';

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={() => (isWide ? null : <TabBar />)} />
  );
}
