import { millisecondsInHour } from 'date-fns/constants';

import type { Job } from '@/functions/src/jobs/define-job';
import { runJob } from '@/functions/src/jobs/run-job';

import { holdJob } from '../jobs';
import { retryServerWrite } from './retry-server-write';

/** Calls `start`, which must enqueue `job` in this process and be idempotent, and resolves when the job ends. */
export type JobRunner = <Input>(job: Job<Input>, start: () => Promise<unknown>) => Promise<void>;

/**
 * Returns a runner that asks `shouldKill` after each step's writes. A killed worker stores no checkpoint and
 * keeps its lease, and the next worker starts when that has expired.
 */
export function createKillingJobRunner(shouldKill: () => boolean): JobRunner {
  return async (job, start) => {
    const { reference, dueAt } = await holdJob(job, () => retryServerWrite(start));
    let now = dueAt;

    function runWorker(): Promise<void> {
      now += millisecondsInHour;
      return new Promise((resolve, reject) => {
        const runStoredStep: typeof job.runStoredStep = async (...stepArguments) => {
          const result = await job.runStoredStep(...stepArguments);
          // The promise of a killed worker's step never settles.
          return shouldKill() ? new Promise(() => resolve()) : result;
        };
        runJob({ ...job, runStoredStep }, reference, { getNow: () => now }).then(resolve, reject);
      });
    }

    while ((await reference.get()).exists) await retryServerWrite(runWorker);
  };
}
