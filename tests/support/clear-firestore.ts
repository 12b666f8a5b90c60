import { once } from 'node:events';
import { request } from 'node:http';

let isDataShared = false;

/**
 * The emulator keeps the listeners of closed clients and runs them after every commit, until the rules
 * deny them. Deleting their members ends them.
 */
export async function clearFirestore(): Promise<void> {
  // Only `npm test` sets the profile. The benchmarks keep their generated data.
  if (!process.env.PEERLIGHT_TEST_PROFILE) return;

  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  const [response] = await once(request(url, { method: 'DELETE', agent: false }).end(), 'response');
  await response.toArray();
}

export async function clearUnsharedData(): Promise<void> {
  if (!isDataShared) await clearFirestore();
}

/** For a screen test file that writes its data in `beforeAll`. */
export function shareDataBetweenTests(): void {
  isDataShared = true;
}
