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

  expect(findProvider('ada@example.com')).toEqual(PROVIDER);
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
])('names the fault in %s', (value, message) => {
  setProviders(value);

  expect(() => findProvider('ada@example.com')).toThrow(new Error(message));
});
