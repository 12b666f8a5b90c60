import { setImmediate } from 'node:timers/promises';

import { runIndependently } from './run-independently';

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
