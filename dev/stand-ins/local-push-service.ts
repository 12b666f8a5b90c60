import type { PushPermission, PushService } from '@/lib/notifications/push-service';

export interface LocalPushService extends PushService {
  /** Simulates a tap on a notification. With no subscriber, the tap waits for one, as on a cold start. */
  simulateTap(data: unknown): void;
}

/**
 * A `PushService` for Expo Go, the web preview and tests, none of which receives remote notifications.
 * The simulated system dialog always grants permission.
 */
export function createLocalPushService(
  pushToken: string | null = null,
  initialPermission: PushPermission = 'requestable',
): LocalPushService {
  let permission = initialPermission;
  let tapListener: ((data: unknown) => void) | undefined;
  const pendingTaps: unknown[] = [];

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable') permission = 'granted';
      return permission;
    },
    getPushToken: async () => (permission === 'granted' ? pushToken : null),
    async unregister() {
      pendingTaps.length = 0;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      for (const data of pendingTaps.splice(0)) listener(data);
      return () => {
        tapListener = undefined;
      };
    },
    simulateTap(data) {
      if (tapListener) tapListener(data);
      else pendingTaps.push(data);
    },
  };
}
