import { getBackendAddresses } from '@/dev/backend/addresses';

/** Where `npm test` runs the backend. */
export const testBackendAddresses = getBackendAddresses('test');

export const testFirebaseOptions = { projectId: testBackendAddresses.projectId, apiKey: 'local-api-key' };
