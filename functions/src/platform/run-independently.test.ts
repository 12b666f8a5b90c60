import { setImmediate } from 'node:timers/promises';

import * as logger from 'firebase-functions/logger';

import { runIndependently } from './run-independently';

jest.mock('firebase-functions/logger');

it('finishes the other operations before it rejects with the failure', async () => {
  const error = new Error('The first operation failed');
  let isFinished = false;
  const run = runIndependently([
    () => Promise.reject(error),
    async () => {
      await setImmediate();
      isFinished = true;
    },
  ]);

  await expect(run).rejects.toMatchObject({ errors: [error] });
  expect(isFinished).toBe(true);
});

it('logs the cause of a failure', async () => {
  const error = new Error('The query requires an index');

  await expect(runIndependently([() => Promise.reject(error)])).rejects.toThrow();

  expect(logger.error).toHaveBeenCalledWith(error);
});
