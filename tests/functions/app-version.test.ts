import { checkAppVersionContract } from '@/domain/releases/app-version';
import { callFunction } from '@/tests/support/call-function';

// The local backend's MINIMUM_APP_VERSION is 0.2.0.
it.each([
  ['0.1.9', false],
  ['0.2.0', true],
  ['0.10.0', true],
])('answers version %s with isSupported %s', async (appVersion, isSupported) => {
  expect(await callFunction(null, checkAppVersionContract, { appVersion })).toMatchObject({ isSupported });
});
