import * as z from 'zod/mini';

import { LiveQueryObserver } from './live-query-observer';

jest.mock('./listen-to-source', () => ({ listenToSource: () => ({ stop: jest.fn() }) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports unavailable when its listener raises no event within the timeout', () => {
  const observer = new LiveQueryObserver(
    { storage: { read: () => undefined } },
    { cacheArea: 'identity', cacheKey: { name: 'member' }, schema: z.object({ id: z.string() }) },
  );
  observer.subscribe(jest.fn());

  jest.runOnlyPendingTimers();

  expect(observer.getState().status).toBe('unavailable');
});
