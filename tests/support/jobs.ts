import { FEATURES } from '@/functions/src/features';
import type { Job } from '@/functions/src/jobs/define-job';
import { claimJob, commitStep, JOB_LEASE_MS, jobsCollection } from '@/functions/src/jobs/job-documents';
import { createJobWorkers } from '@/functions/src/jobs/job-workers';

import { listDocuments } from './admin';
import { waitUntil } from './wait-until';

const HOLD_MS = 60 * 60_000;

/** Runs the sweep's job task in this process, with its clock at `timestamp`. */
export async function sweepJobs(timestamp = Date.now()) {
  // To a later clock the lease of a job that the trigger is running has expired, and two workers would run it.
  await waitUntil(async () => {
    const jobs = await listDocuments('jobs', {});
    expect(jobs.filter(({ notBefore }) => notBefore.toMillis() <= Date.now())).toEqual([]);
  });
  return createJobWorkers(FEATURES.flatMap((feature) => feature.jobs ?? [])).sweepTask.run(timestamp);
}

/** Waits until the emulator's trigger has finished the job. */
export async function waitUntilJobFinishes(job: Job<never>, key: string) {
  await waitUntil(async () => {
    const jobs = await listDocuments('jobs', { kind: job.kind });
    expect(jobs.map(({ id }) => id)).not.toContain(`${job.kind}_${key}`);
  });
}

/**
 * Calls `start`, which must enqueue `job` in this process, and keeps the emulator's trigger from running it.
 * Returns the job's document and the time from which a sweep runs it.
 */
export async function holdJob<Input>(job: Job<Input>, start: () => Promise<unknown>) {
  const dueAt = Date.now() + HOLD_MS;
  const { enqueue } = job;
  let key: string | undefined;
  // Not a Jest spy, because the benchmarks call this too.
  job.enqueue = (writer, request) => {
    key = request.key;
    enqueue(writer, { ...request, notBefore: dueAt });
  };
  await start().finally(() => (job.enqueue = enqueue));

  if (key === undefined) throw new Error(`start enqueued no job of kind ${job.kind}`);
  return { reference: jobsCollection.doc(`${job.kind}_${key}`), dueAt };
}

/**
 * Starts `job` as `holdJob` does, and runs `stepCount` steps. The worker is killed after the last step's writes
 * and before its checkpoint, with the lease held. Returns the time from which `sweepJobs` resumes the job.
 */
export async function killJob<Input>(job: Job<Input>, start: () => Promise<unknown>, stepCount = 0) {
  const { reference, dueAt: now } = await holdJob(job, start);
  let claimedJob = await claimJob(reference, now, now);

  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
    if (!claimedJob) throw new Error(`Job ${reference.id} ended or paused before step ${stepNumber}`);
    const result = await job.runStoredStep(claimedJob, now);
    if (stepNumber === stepCount) break;
    const progress = result && { notBefore: now, ...result, failureCount: 0 };
    claimedJob = await commitStep(claimedJob, progress, { now, deadline: Infinity });
  }
  return now + JOB_LEASE_MS;
}
