import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { JobDocument } from '@/domain/jobs/job';

import type { JobKind, StepResult } from '../platform/job-kind';
import { claimJob, commitStep, type JobProgress } from './job-documents';

// Leaves the last step time to end within the 9-minute timeout of an event function.
const RUN_DURATION_MS = 4 * millisecondsInMinute;
const FIRST_RETRY_DELAY_MS = millisecondsInMinute;
const MAX_RETRY_DELAY_MS = millisecondsInHour;

interface RunOptions {
  getNow: () => number;
  /** Starts the job even if its `notBefore` is in the future. */
  startsEarly?: boolean;
}

function getRetryProgress({ checkpoint, failureCount }: JobDocument, now: number): JobProgress {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return { checkpoint, notBefore: now + delayMs, failureCount: failureCount + 1 };
}

/**
 * Runs the job's steps if it is due and no other worker holds its lease. A failed step schedules its own
 * retry and rejects. After `RUN_DURATION_MS` the lease is released, which starts the `jobs` trigger again.
 */
export async function runJob(
  jobKind: JobKind,
  reference: DocumentReference,
  { getNow, startsEarly }: RunOptions,
): Promise<void> {
  const deadline = getNow() + RUN_DURATION_MS;
  let job = await claimJob(reference, getNow(), startsEarly ? Infinity : getNow());

  while (job) {
    let result: StepResult<unknown>;
    try {
      result = await jobKind.runStoredStep(job, getNow());
    } catch (error) {
      await commitStep(job, getRetryProgress(job, getNow()), { now: getNow(), deadline: 0 });
      throw error;
    }
    const now = getNow();
    const progress = result && { ...result, notBefore: result.notBefore ?? now, failureCount: 0 };
    job = await commitStep(job, progress, { now, deadline });
  }
}
