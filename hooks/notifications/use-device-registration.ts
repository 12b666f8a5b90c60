import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useSession } from '@/context/session-context';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { registerDevice } from '@/lib/notifications/device-registration';

import { usePushPermission } from './use-push-permission';

/** Keeps this device's record current: at launch, on reconnecting and on each return to the foreground. */
export function useDeviceRegistration(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const { permission, checkedAt } = usePushPermission();

  useEffect(() => {
    if (permission === undefined || !isOnline) return;
    registerDevice(session, { platform: Platform.OS, hasPermission: permission === 'granted' }).catch(
      session.crashReporter.reportError,
    );
  }, [session, permission, checkedAt, isOnline]);
}
