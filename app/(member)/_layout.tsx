import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DirectoryGuard } from '@/components/shell/directory-guard';
import { MemberProviders } from '@/components/shell/member-providers';
import { ScreenFocusProvider } from '@/components/shell/screen-focus-provider';
import { SheetInterruptionProvider } from '@/components/shell/sheet-interruption-provider';
import { WelcomeSheet } from '@/components/sign-in/welcome-sheet';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  return (
    <MemberProviders>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenFocusProvider>
            <SheetInterruptionProvider>
              {route.name === '(tabs)' ? children : <DirectoryGuard showBack>{children}</DirectoryGuard>}
            </SheetInterruptionProvider>
          </ScreenFocusProvider>
        )}
      />
      <WelcomeSheet />
    </MemberProviders>
  );
}
