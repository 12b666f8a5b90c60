import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DirectoryGuard } from '@/components/shell/directory-guard';
import { MemberProviders } from '@/components/shell/member-providers';
import { WelcomeSheet } from '@/components/sign-in/welcome-sheet';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  return (
    <MemberProviders>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <DirectoryGuard showBack>{children}</DirectoryGuard>
        }
      />
      <WelcomeSheet />
    </MemberProviders>
  );
}
