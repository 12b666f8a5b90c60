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
          onSelect={(routeName) => {
            // useScrollToTop listens to this event.
            const target = state.routes.find(({ name }) => name === routeName)?.key;
            navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
            if (target !== state.routes[state.index]?.key) navigation.navigate(routeName);
          }}
        />
      )}
    />
  );
}
