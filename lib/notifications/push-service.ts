export interface PushService {
  /** Returns the Expo push token, or null without notification permission. */
  getPushToken(): Promise<string | null>;
}
