import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInProvider } from '@/context/sign-in-context';

// A deep link opens above Sign-in, so Back leads there.
export const unstable_settings = { anchor: 'sign-in' };

export default function SignInLayout(): ReactElement {
  return (
    <SignInProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SignInProvider>
  );
}
