import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

import type { JobKind } from '../platform/job-kind';
import type { SweepTask } from '../platform/sweep';
import type { WriteEvent } from '../platform/triggers';
import { jobsCollection } from './job-documents';
import { runJob } from './run-job';

interface JobWorkers {
  secrets: NonNullable<JobKind['secrets']>;
  /** Starts a job that was enqueued, or whose worker released it. */
  handleWrite(event: WriteEvent): Promise<void>;
  /** Starts the jobs whose `notBefore` has passed, and resumes those whose lease has expired. */
  sweepTask: SweepTask;
}

export function createJobWorkers(jobKinds: readonly JobKind[]): JobWorkers {
  const secrets = [...new Set(jobKinds.flatMap((jobKind) => jobKind.secrets ?? []))];

  async function runStoredJob(job: DocumentSnapshot, getNow: () => number): Promise<void> {
    const jobKind = jobKinds.find(({ kind }) => kind === job.get('kind'));
    if (!jobKind) throw new Error(`No Feature lists the kind of job ${job.id}`);
    await runJob(jobKind, job.ref, { getNow });
  }

  async function runDueJobs(timestamp: number): Promise<void> {
    // A retried sweep keeps its scheduled time, and a lease must never start in the past.
    const clockOffsetMs = Math.max(0, timestamp - Date.now());
    const getNow = (): number => Date.now() + clockOffsetMs;
    const dueJobs = await jobsCollection.where('notBefore', '<=', Timestamp.fromMillis(getNow())).get();

    // One job at a time bounds the memory.
    const errors: unknown[] = [];
    for (const job of dueJobs.docs) {
      await runStoredJob(job, getNow).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0)
      throw new AggregateError(errors, `${errors.length} of ${dueJobs.size} jobs failed`);
  }

  return {
    secrets,
    async handleWrite({ data }) {
      if (data?.after.exists && !data.after.get('lease')) await runStoredJob(data.after, Date.now);
    },
    sweepTask: { intervalMinutes: 1, secrets, run: runDueJobs },
  };
}
