import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { MIN_FETCH_INTERVAL_MS, useThrottledQuery } from './use-throttled-query';

beforeEach(() => jest.useFakeTimers({ doNotFake: [] }));
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function renderThrottledQuery(responseTimeMs: number) {
  const queryClient = new QueryClient();
  const fetchedVersions: string[] = [];
  const { rerender } = renderHook(
    (version: string) =>
      useThrottledQuery(version, {
        queryKey: ['test'],
        queryFn() {
          fetchedVersions.push(version);
          return new Promise((resolve) => setTimeout(() => resolve(null), responseTimeMs));
        },
      }),
    {
      initialProps: 'first',
      wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
    },
  );
  return { fetchedVersions, setVersion: rerender };
}

it('fetches only the last of several changes within the interval', async () => {
  const { fetchedVersions, setVersion } = renderThrottledQuery(10);

  for (const version of ['second', 'third', 'last']) {
    await advanceTime(MIN_FETCH_INTERVAL_MS / 10);
    setVersion(version);
  }
  await advanceTime(MIN_FETCH_INTERVAL_MS);

  expect(fetchedVersions).toEqual(['first', 'last']);
});

it('starts no request while another is pending', async () => {
  const { fetchedVersions, setVersion } = renderThrottledQuery(5 * MIN_FETCH_INTERVAL_MS);

  setVersion('last');
  await advanceTime(4 * MIN_FETCH_INTERVAL_MS);

  expect(fetchedVersions).toEqual(['first']);
});

it('fetches a change that arrived during a request', async () => {
  const { fetchedVersions, setVersion } = renderThrottledQuery(5 * MIN_FETCH_INTERVAL_MS);

  setVersion('last');
  await advanceTime(6 * MIN_FETCH_INTERVAL_MS);
  await advanceTime(1);

  expect(fetchedVersions).toEqual(['first', 'last']);
});
