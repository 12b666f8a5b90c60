import { readSetting, secureUrlSchema } from './configuration';

function readUrl(url: string) {
  return readSetting({ name: 'FUNCTIONS_URL', value: () => url }, secureUrlSchema);
}

it.each(['https://example.com', 'http://127.0.0.1:5001', 'http://localhost', 'http://[::1]'])(
  'accepts %s',
  (url) => {
    expect(readUrl(url)).toBe(url);
  },
);

it.each(['http://example.com', 'http://localhost.example.com', 'example.com'])('refuses %s', (url) => {
  expect(() => readUrl(url)).toThrow('FUNCTIONS_URL must be an https URL');
});

it('names a setting that is not set', () => {
  expect(() => readUrl('')).toThrow('FUNCTIONS_URL is not set');
});
