import { runWithWriteTimeout, WRITE_TIMEOUT_MS } from './direct-writes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects a write that gets no response', async () => {
  const write = runWithWriteTimeout(new Promise(() => undefined));

  jest.advanceTimersByTime(WRITE_TIMEOUT_MS);

  await expect(write).rejects.toMatchObject({ code: 'deadline-exceeded' });
});

it('returns the result of a write that responds in time', async () => {
  await expect(runWithWriteTimeout(Promise.resolve('photos/1'))).resolves.toBe('photos/1');
});
