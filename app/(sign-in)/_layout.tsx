import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function SignInLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
