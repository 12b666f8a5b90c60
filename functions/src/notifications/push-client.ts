import type { Expo, ExpoPushErrorReceipt } from 'expo-server-sdk';
import * as logger from 'firebase-functions/logger';

import { pushAccessToken, pushServiceUrl } from '../platform/parameters';
import { removePushToken } from './devices';
import { importPushLibraries } from './push-libraries';

const REQUEST_TIMEOUT_MS = 10_000;

let pushClient: Expo | undefined;

export async function getPushClient(): Promise<Expo> {
  const { Expo, Pool } = await importPushLibraries();
  pushClient ??= new Expo({
    accessToken: pushAccessToken.value(),
    // The SDK has no option for the origin or a timeout. A Pool sends every request to its own origin.
    httpAgent: new Pool(pushServiceUrl.value(), {
      headersTimeout: REQUEST_TIMEOUT_MS,
      bodyTimeout: REQUEST_TIMEOUT_MS,
    }),
  });
  return pushClient;
}

/** Handles the error in a ticket or a receipt. Its message quotes the token, so only its code is logged. */
export async function handlePushError({ details }: ExpoPushErrorReceipt, pushToken: string): Promise<void> {
  if (details?.error === 'DeviceNotRegistered') await removePushToken(pushToken);
  else logger.error(`Expo did not deliver a push: ${details?.error ?? 'no error code'}`);
}
