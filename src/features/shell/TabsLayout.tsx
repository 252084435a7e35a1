import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useStoreRefresh } from '@/state/purchases';

import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  useStoreRefresh();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
