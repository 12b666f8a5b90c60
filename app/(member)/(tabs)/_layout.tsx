import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberTabBar } from '@/components/shell/member-tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <MemberTabBar
          activeRouteName={state.routes[state.index]?.name ?? 'index'}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    />
  );
}
