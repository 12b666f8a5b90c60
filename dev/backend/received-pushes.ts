import { type BackendAddresses, LOOPBACK_HOST } from './addresses';

/**
 * How the push server treats a token such as `ExponentPushToken[unregistered-1]`:
 * - `unregistered`: the ticket reports `DeviceNotRegistered`.
 * - `uninstalled`: the ticket is ok, and the receipt reports `DeviceNotRegistered`.
 * - `delayed`: the ticket is ok, and no receipt becomes available.
 * - `throttled`: the first ticket reports `MessageRateExceeded`.
 * - `unavailable`: the first request that holds the token fails with status 503.
 * - `invalid`: a request that holds the token fails with status 400.
 * - `foreign`: the token belongs to another Expo project, and a request that mixes projects fails.
 * - `unresponsive`: a request that holds the token gets no response.
 */
export type PushTokenBehaviour =
  | 'unregistered'
  | 'uninstalled'
  | 'delayed'
  | 'throttled'
  | 'unavailable'
  | 'invalid'
  | 'foreign'
  | 'unresponsive';

export interface ReceivedPush {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Returns the messages that the push server accepted for `pushToken`, oldest first. */
export async function listReceivedPushes(
  { ports }: BackendAddresses,
  pushToken: string,
): Promise<ReceivedPush[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.push}/messages?token=${encodeURIComponent(pushToken)}`,
  );
  return (await response.json()) as ReceivedPush[];
}
