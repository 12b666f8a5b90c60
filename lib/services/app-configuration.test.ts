import { parseAppConfiguration } from './app-configuration';

const validExtraConfig = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'acme',
  FUNCTIONS_REGION: 'europe-west2',
  PRIVACY_POLICY_URL: 'https://acme.example/privacy',
  eas: { projectId: 'id' },
};

it('accepts a configuration without SENTRY_DSN', () => {
  expect(parseAppConfiguration(validExtraConfig)).toEqual(validExtraConfig);
});

it('names every missing setting', () => {
  expect(() =>
    parseAppConfiguration({ FUNCTIONS_REGION: 'us-central1', FIREBASE_API_KEY: '', eas: {} }),
  ).toThrow(
    'FIREBASE_API_KEY is missing; FIREBASE_PROJECT_ID is missing; PRIVACY_POLICY_URL is not an https URL; eas.projectId is missing (EAS_PROJECT_ID)',
  );
});

it('rejects a SENTRY_DSN that is not https', () => {
  expect(() =>
    parseAppConfiguration({ ...validExtraConfig, SENTRY_DSN: 'http://key@sentry.example/1' }),
  ).toThrow('SENTRY_DSN is not an https URL');
});

it('rejects a URL as FUNCTIONS_REGION', () => {
  expect(() =>
    parseAppConfiguration({ ...validExtraConfig, FUNCTIONS_REGION: 'http://functions.example' }),
  ).toThrow('FUNCTIONS_REGION is not a region name');
});
