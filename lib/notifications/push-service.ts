/** `requestable`: the system dialog can still be shown. `blocked`: only the system settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system dialog and returns the outcome. */
  requestPermission(): Promise<PushPermission>;
  /** Returns the Expo push token, or null without notification permission. */
  getPushToken(): Promise<string | null>;
  /** Unregisters this device from the platform's push service and clears its delivered notifications. */
  unregister(): Promise<void>;
  /**
   * Calls `listener` once with the data of each tapped notification, including one that was tapped
   * before the subscription, as on a cold start. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
