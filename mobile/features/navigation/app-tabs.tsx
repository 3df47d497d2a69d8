import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBarSpace, useTabBarHeight } from '../../components/tab-bar-space';
import { FloatingTabBar } from './floating-tab-bar';
import { TABS } from './tabs';

export function AppTabs(): ReactNode {
  return (
    <TabBarSpace value={useTabBarHeight()}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TABS.map(({ key, route }) => (
          <Tabs.Screen key={key} name={route} />
        ))}
      </Tabs>
    </TabBarSpace>
  );
}
