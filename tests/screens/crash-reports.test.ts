import { flush } from '@sentry/react-native';
import { createServer } from 'node:http';

import { createSentryCrashReporter } from '@/lib/crash-reports/sentry-crash-reporter';
import { registerTeardown } from '@/tests/support/teardown';
import { waitUntil } from '@/tests/support/wait-until';

const PRIVATE_TEXT = 'Ravi Patel ravi@example.com 7KQ2-M9XD needs to listen more';

async function startReceiver() {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(Buffer.concat(await request.toArray()).toString());
    response.end('{}');
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  registerTeardown('test', () => server.close());
  return { server, bodies, dsn: `http://key@127.0.0.1:${server.address().port}/1` };
}

async function captureReport(error) {
  const { bodies, dsn } = await startReceiver();
  const crashReporter = createSentryCrashReporter(dsn);
  console.info(PRIVATE_TEXT);
  crashReporter.reportError(error);
  return waitUntil(() => bodies.find((body) => body.includes('"exception"')) ?? false);
}

beforeEach(() => {
  // The development-only symbolicator would ask a Metro server for source lines.
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.spyOn(console, 'info').mockImplementation(() => undefined);
});
afterEach(() => jest.restoreAllMocks());

it('reports the type and stack of an error', async () => {
  const report = await captureReport(new TypeError('undefined is not a function'));

  expect(report).toMatch(/"type":"TypeError".*"frames":\[\{/);
});

it.each([
  ['an error message', new Error(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) })],
  ['a message line that resembles a path', new Error(`Invalid body\n${PRIVATE_TEXT} and/or talk less`)],
  ['a thrown object', { body: PRIVATE_TEXT }],
  ['a thrown string', PRIVATE_TEXT],
])('omits the text of %s and of earlier log lines', async (_, error) => {
  expect(await captureReport(error)).not.toMatch(/Ravi|ravi@|7KQ2|listen more/);
});

it('continues when the receiver is unreachable', async () => {
  const { server, dsn } = await startReceiver();
  await new Promise((resolve) => server.close(resolve));

  createSentryCrashReporter(dsn).reportError(new Error('Unreachable receiver'));

  await expect(flush()).resolves.toEqual(expect.any(Boolean));
});

it('drops reports without a DSN', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  createSentryCrashReporter(undefined).reportError(new Error('No DSN'));

  expect(fetchSpy).not.toHaveBeenCalled();
});
