import * as z from 'zod/mini';

import { defineJob } from '@/functions/src/jobs/define-job';
import { JOB_LEASE_MS } from '@/functions/src/jobs/job-documents';
import { createJobWorkers } from '@/functions/src/jobs/job-workers';
import { firestore } from '@/functions/src/platform/firebase';
import type { StepResult } from '@/functions/src/platform/job-kind';
import { deleteMatchingDocuments } from '@/functions/src/platform/bulk-writes';
import { listDocuments } from '@/tests/support/admin';
import { killJob } from '@/tests/support/jobs';

const MINUTE_MS = 60_000;

/** A job of three steps, whose checkpoint is the next step's index. `onStep` can replace a step's result. */
function createCountingJob(onStep?: (index: number, now: number) => Promise<StepResult<number> | void>) {
  const stepIndexes: number[] = [];
  const job = defineJob({
    kind: 'count',
    input: z.object({ stepCount: z.int() }),
    checkpoint: z.int(),
    async runStep({ input, checkpoint, now }) {
      const index = checkpoint ?? 0;
      stepIndexes.push(index);
      return (await onStep?.(index, now)) ?? (index + 1 < input.stepCount ? { checkpoint: index + 1 } : null);
    },
  });
  const enqueueJob = (notBefore?: number) =>
    firestore.runTransaction(async (transaction) =>
      job.enqueue(transaction, { key: 'key', orgId: null, input: { stepCount: 3 }, notBefore }),
    );
  return { job, stepIndexes, enqueueJob, sweep: createJobWorkers([job]).sweepTask.run };
}

const listJobs = () => listDocuments('jobs', {});

afterEach(() => deleteMatchingDocuments(firestore.collection('jobs')));

it('runs each step once and then deletes the job', async () => {
  const { stepIndexes, enqueueJob, sweep } = createCountingJob();
  await enqueueJob();

  await sweep(Date.now());

  expect({ stepIndexes, jobs: await listJobs() }).toEqual({ stepIndexes: [0, 1, 2], jobs: [] });
});

it('stores no job when the caller’s transaction fails', async () => {
  const { job } = createCountingJob();

  const transactionResult = firestore.runTransaction(async (transaction) => {
    job.enqueue(transaction, { key: 'key', orgId: null, input: { stepCount: 1 } });
    throw new Error('Refused');
  });

  await expect(transactionResult).rejects.toThrow('Refused');
  expect(await listJobs()).toEqual([]);
});

it('does not start a job before notBefore', async () => {
  const { stepIndexes, enqueueJob, sweep } = createCountingJob();
  await enqueueJob(Date.now() + 60 * MINUTE_MS);

  await sweep(Date.now() + 50 * MINUTE_MS);

  expect(stepIndexes).toEqual([]);
});

it('lets one of several concurrent workers run the job', async () => {
  const { stepIndexes, enqueueJob, sweep } = createCountingJob();
  await enqueueJob();

  await Promise.all([sweep(Date.now()), sweep(Date.now()), sweep(Date.now())]);

  expect(stepIndexes).toEqual([0, 1, 2]);
});

it('leaves a killed worker’s job until the lease expires', async () => {
  const { job, stepIndexes, enqueueJob, sweep } = createCountingJob();
  const resumeAt = await killJob(job, enqueueJob, 2);

  await sweep(resumeAt - JOB_LEASE_MS / 2);

  expect(stepIndexes).toEqual([0, 1]);
});

it('resumes a killed job from its last checkpoint', async () => {
  const { job, stepIndexes, enqueueJob, sweep } = createCountingJob();
  const resumeAt = await killJob(job, enqueueJob, 2);

  await sweep(resumeAt);

  expect(stepIndexes).toEqual([0, 1, 1, 2]);
});

it('stops a worker whose expired lease another worker has taken', async () => {
  const onStep = jest.fn().mockImplementationOnce((_index, now) => sweep(now + JOB_LEASE_MS + MINUTE_MS));
  const { stepIndexes, enqueueJob, sweep } = createCountingJob(onStep);
  await enqueueJob();

  await sweep(Date.now());

  expect(stepIndexes).toEqual([0, 0, 1, 2]);
});

it('pauses until the notBefore that a step returns', async () => {
  const notBefore = Date.now() + 60 * MINUTE_MS;
  const { stepIndexes, enqueueJob, sweep } = createCountingJob(
    jest.fn().mockResolvedValueOnce({ checkpoint: 1, notBefore }),
  );
  await enqueueJob();

  await sweep(Date.now());
  expect(stepIndexes).toEqual([0]);

  await sweep(notBefore);
  expect(stepIndexes).toEqual([0, 1, 2]);
});

it.each([
  ['does not retry a failed step at once', 0, [0, 1]],
  ['retries a failed step after a delay', 2 * MINUTE_MS, [0, 1, 1, 2]],
])('%s', async (_description, delayMs, expectedStepIndexes) => {
  const onStep = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Unavailable'));
  const { stepIndexes, enqueueJob, sweep } = createCountingJob(onStep);
  await enqueueJob();
  await expect(sweep(Date.now())).rejects.toThrow('1 of 1 jobs failed');

  await sweep(Date.now() + delayMs);

  expect(stepIndexes).toEqual(expectedStepIndexes);
});

it('starts again when the job is enqueued during its last step', async () => {
  const onStep = jest.fn(async () => {
    if (stepIndexes.length === 3) await enqueueJob();
  });
  const { stepIndexes, enqueueJob, sweep } = createCountingJob(onStep);
  await enqueueJob();

  await sweep(Date.now());

  expect(stepIndexes).toEqual([0, 1, 2, 0, 1, 2]);
});

it('keeps a job whose kind this deployment does not know', async () => {
  await createCountingJob().enqueueJob();

  await expect(createJobWorkers([]).sweepTask.run(Date.now())).rejects.toThrow('1 of 1 jobs failed');

  expect(await listJobs()).toHaveLength(1);
});
