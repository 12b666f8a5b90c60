import type { PushService } from '@/lib/notifications/push-service';

/** A `PushService` for Expo Go and the web preview, neither of which receives remote notifications. */
export function createLocalPushService(pushToken: string | null = null): PushService {
  return {
    getPushToken: async () => pushToken,
  };
}
