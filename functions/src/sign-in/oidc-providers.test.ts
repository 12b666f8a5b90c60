import { findProvider } from './oidc-providers';

const PROVIDER = {
  domain: 'example.com',
  issuer: 'https://id.example.com',
  clientId: 'id',
  clientSecret: 'secret',
};

afterEach(() => jest.restoreAllMocks());

function setProviders(value: string) {
  jest.replaceProperty(process, 'env', { ...process.env, OIDC_PROVIDERS: value });
}

it('finds a provider whose domain is configured in upper case', () => {
  setProviders(JSON.stringify([{ ...PROVIDER, domain: 'Example.COM' }]));

  expect(findProvider('ada@example.com')).toEqual({ ...PROVIDER, kind: 'standard' });
});

it.each([
  ['https://accounts.google.com', 'google'],
  ['https://login.microsoftonline.com/11111111-2222-4333-8444-555555555555/v2.0', 'entra'],
])('treats %s as %s whatever its kind says', (issuer, kind) => {
  setProviders(JSON.stringify([{ ...PROVIDER, issuer, kind: 'standard' }]));

  expect(findProvider('ada@example.com')).toMatchObject({ kind });
});

it.each(['ada@eu.example.com', 'ada@notexample.com', 'ada@example.com.test'])(
  'has no provider for %s',
  (email) => {
    setProviders(JSON.stringify([PROVIDER]));

    expect(findProvider(email)).toBeUndefined();
  },
);

it.each([
  ['', 'OIDC_PROVIDERS is not set'],
  ['[{secret', 'OIDC_PROVIDERS must be JSON'],
  ['{}', 'OIDC_PROVIDERS must be an array; use [] for no provider'],
  [JSON.stringify([{ ...PROVIDER, clientId: undefined }]), 'OIDC_PROVIDERS.0.clientId is missing'],
  [JSON.stringify([PROVIDER, PROVIDER]), 'OIDC_PROVIDERS must list each domain once'],
  [
    JSON.stringify([{ ...PROVIDER, issuer: 'http://id.example.com' }]),
    'OIDC_PROVIDERS.0.issuer must be an https URL; http is allowed on loopback only',
  ],
  [
    JSON.stringify([{ ...PROVIDER, issuer: 'https://login.microsoftonline.com/common/v2.0' }]),
    'OIDC_PROVIDERS.0.issuer must end with /TENANT_ID/v2.0 for Entra ID',
  ],
])('names the fault in %s', (value, message) => {
  setProviders(value);

  expect(() => findProvider('ada@example.com')).toThrow(new Error(message));
});
