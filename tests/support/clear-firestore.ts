import { once } from 'node:events';
import { request } from 'node:http';

import { waitUntil } from './wait-until';

// A transaction that an earlier test left open blocks the deletion until the emulator expires it.
const CLEAR_TIMEOUT_MS = 120_000;

let isDataShared = false;

/**
 * The emulator keeps the listeners of closed clients and runs them after every commit, until the rules
 * deny them. Deleting their members ends them.
 */
export async function clearFirestore(): Promise<void> {
  // Only `npm test` sets the profile. The benchmarks keep their generated data.
  if (!process.env.PEERLIGHT_TEST_PROFILE) return;

  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  await waitUntil(async () => {
    const [response] = await once(request(url, { method: 'DELETE', agent: false }).end(), 'response');
    const body = Buffer.concat(await response.toArray());
    if (response.statusCode !== 200)
      throw new Error(`Clearing Firestore returned ${response.statusCode}: ${body}`);
  }, CLEAR_TIMEOUT_MS);
}

export async function clearUnsharedData(): Promise<void> {
  if (!isDataShared) await clearFirestore();
}

/** For a screen test file that writes its data in `beforeAll`. */
export function shareDataBetweenTests(): void {
  isDataShared = true;
}
