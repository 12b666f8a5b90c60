import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useSession } from '@/context/session-context';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { registerDevice } from '@/lib/notifications/device-registration';

import { usePushPermission } from './use-push-permission';

/** Keeps this device's record current: at launch, on reconnecting and on each return to the foreground. */
export function useDeviceRegistration(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const { permission, checkedAt, checkPermission } = usePushPermission();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [checkPermission]);

  useEffect(() => {
    if (permission === undefined || !isOnline) return;
    registerDevice(session, { platform: Platform.OS, hasPermission: permission === 'granted' }).catch(
      session.crashReporter.reportError,
    );
  }, [session, permission, checkedAt, isOnline]);
}
