import { request } from 'node:http';
import { once } from 'node:events';

// The emulator keeps the listeners of closed clients and runs them after every commit, until the rules
// deny them. Without this, writes take seconds by the middle of a full run.
beforeAll(async () => {
  // Only `npm test` sets the profile. The benchmarks keep their generated data.
  if (!process.env.PEERLIGHT_TEST_PROFILE) return;

  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  const [response] = await once(request(url, { method: 'DELETE', agent: false }).end(), 'response');
  await response.toArray();
});
