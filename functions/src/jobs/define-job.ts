import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type SetOptions,
} from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import * as z from 'zod/mini';

import type { JobKind, StepResult } from '../platform/job-kind';
import { findJob, isLeased, jobsCollection } from './job-documents';
import { runJob } from './run-job';

const MAX_WAIT_MS = 30_000;
const POLL_INTERVAL_MS = 200;

/** A transaction or a write batch. */
export interface AtomicWriter {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

interface JobRequest<Input> {
  /** Identifies the job within its kind, such as a cycle id. One worker at a time runs each key. */
  key: string;
  /** Null for a job that serves every organisation. Deleting an organisation deletes its jobs. */
  orgId: string | null;
  input: Input;
  /** Epoch milliseconds. The default is now; the sweep starts a later job. */
  notBefore?: number;
}

interface JobStep<Input, Checkpoint> {
  input: Input;
  /** Null in the first step. */
  checkpoint: Checkpoint | null;
  /** Epoch milliseconds. Use it in place of `Date.now()`, so that a test can supply the clock. */
  now: number;
}

interface JobOptions<Input, Checkpoint> extends Pick<JobKind, 'kind' | 'secrets'> {
  /** `input` and `checkpoint` are stored as JSON, and outlive a deployment. Keep personal data out. */
  input: z.ZodMiniType<Input>;
  checkpoint: z.ZodMiniType<Checkpoint>;
  /** Runs again after a kill or an error, so it must be idempotent. Keep it under a minute. */
  runStep(step: JobStep<Input, Checkpoint>): Promise<StepResult<Checkpoint>>;
}

export interface Job<Input> extends JobKind {
  /** Adds the job to `writer`. An unfinished job with the same key starts again, after its current step. */
  enqueue(writer: AtomicWriter, request: JobRequest<Input>): void;
  /**
   * For a callable that reports the result of a short job: runs the job in this process, even before its
   * `notBefore`, or waits up to 30 seconds for the worker that holds it. Resolves to whether it has finished.
   */
  runNow(key: string): Promise<boolean>;
}

function getJobReference(kind: string, key: string): DocumentReference {
  return jobsCollection.doc(`${kind}_${key}`);
}

/** Defines long work that finishes with the app closed. List the result in the `jobs` of its `Feature`. */
export function defineJob<Input, Checkpoint>(options: JobOptions<Input, Checkpoint>): Job<Input> {
  const { kind, secrets } = options;
  const jobKind: JobKind = {
    kind,
    secrets,
    runStoredStep: ({ input, checkpoint }, now) =>
      options.runStep({
        input: options.input.parse(input),
        checkpoint: z.nullable(options.checkpoint).parse(checkpoint),
        now,
      }),
  };

  return {
    ...jobKind,
    enqueue(writer, { key, orgId, input, notBefore = Date.now() }) {
      const fields = {
        kind,
        orgId,
        input,
        requestId: randomUUID(),
        checkpoint: null,
        notBefore: Timestamp.fromMillis(notBefore),
        failureCount: 0,
      };
      // The merge keeps the lease of a running worker.
      writer.set(getJobReference(kind, key), fields, { mergeFields: Object.keys(fields) });
    },
    async runNow(key) {
      const reference = getJobReference(kind, key);
      const deadline = Date.now() + MAX_WAIT_MS;
      await runJob(jobKind, reference, { getNow: Date.now, startsEarly: true });

      let job = await findJob(reference);
      while (job && isLeased(job, Date.now()) && Date.now() < deadline) {
        await delay(POLL_INTERVAL_MS);
        job = await findJob(reference);
      }
      return job === null;
    },
  };
}
