import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { OfflineContext } from '@/context/offline-context';
import { useAppVersionStatus } from '@/hooks/releases/use-app-version-status';
import { useIsOnline, useSessionState } from '@/hooks/session/use-session-state';

import { UpdateScreen } from './update-screen';

// The splash screen stays until the stored session has been read.
void preventAutoHideAsync();

export function RootNavigator(): ReactElement | null {
  const { isRestoring, session } = useSessionState();
  const isOnline = useIsOnline();
  const versionStatus = useAppVersionStatus();

  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);

  if (isRestoring) return null;
  if (versionStatus?.isSupported === false) return <UpdateScreen {...versionStatus} />;

  return (
    <OfflineContext value={!isOnline}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="(sign-in)" />
        </Stack.Protected>
      </Stack>
    </OfflineContext>
  );
}
