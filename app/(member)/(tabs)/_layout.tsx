import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { DirectoryGuard } from '@/components/shell/directory-guard';
import { MemberTabBar } from '@/components/shell/member-tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === 'index' ? children : <DirectoryGuard showBack={false}>{children}</DirectoryGuard>
      }
      tabBar={({ state, navigation }) => (
        <MemberTabBar
          activeRouteName={state.routes[state.index]?.name ?? 'index'}
          onSelect={(routeName) => {
            const route = state.routes.find(({ name }) => name === routeName);
            // useScrollToTop listens to this event.
            navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
            if (route !== state.routes[state.index]) navigation.navigate(routeName, route?.params);
          }}
        />
      )}
    />
  );
}
