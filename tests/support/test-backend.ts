import { getBackendAddresses } from '@/dev/backend/addresses';

/** Where this Jest worker's backend runs. */
export const testBackendAddresses = getBackendAddresses(
  process.env.PEERLIGHT_TEST_PROFILE === 'second_test' ? 'second_test' : 'test',
);

export const testFirebaseOptions = { projectId: testBackendAddresses.projectId, apiKey: 'local-api-key' };
