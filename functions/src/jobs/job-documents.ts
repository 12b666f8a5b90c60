import { millisecondsInMinute } from 'date-fns/constants';
import {
  FieldValue,
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { jobDocumentSchema, type JobDocument } from '@/domain/jobs/job';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';

/** Each step renews the lease, so this bounds one step and not the job. */
export const JOB_LEASE_MS = 5 * millisecondsInMinute;

export const jobsCollection = firestore.collection('jobs');

export function isLeased({ lease }: JobDocument, now: number): boolean {
  return lease !== undefined && lease.expiresAtMs > now;
}

export async function findJob(reference: DocumentReference): Promise<JobDocument | null> {
  const snapshot = await reference.get();
  return snapshot.exists ? parseDocument(snapshot, jobDocumentSchema) : null;
}

/** Leases the job. Returns null when it is missing or leased, or when its `notBefore` follows `dueBy`. */
export async function claimJob(
  reference: DocumentReference,
  now: number,
  dueBy: number,
): Promise<JobDocument | null> {
  for (;;) {
    const snapshot = await reference.get();
    if (!snapshot.exists) return null;
    const job = parseDocument(snapshot, jobDocumentSchema);
    if (job.notBefore > dueBy || isLeased(job, now)) return null;

    const lease = { workerId: randomUUID(), expiresAtMs: now + JOB_LEASE_MS };
    try {
      // Unlike a transaction, a precondition takes no lock for which competing workers would wait.
      await reference.update({ lease }, { lastUpdateTime: snapshot.updateTime });
      return { ...job, lease };
    } catch (error) {
      const { code } = error as { code?: GrpcStatus };
      if (code !== GrpcStatus.FAILED_PRECONDITION && code !== GrpcStatus.NOT_FOUND) throw error;
    }
  }
}

export type JobProgress = Pick<JobDocument, 'checkpoint' | 'notBefore' | 'failureCount'>;

function toProgressFields({ checkpoint, notBefore, failureCount }: JobProgress): DocumentData {
  return { checkpoint, notBefore: Timestamp.fromMillis(notBefore), failureCount };
}

/**
 * Stores a step's `progress`, or deletes the job for null. Returns the job with a renewed lease when its
 * next step is due and `now` precedes `deadline`; otherwise the lease is released.
 */
export function commitStep(
  claimedJob: JobDocument,
  progress: JobProgress | null,
  { now, deadline }: { now: number; deadline: number },
): Promise<JobDocument | null> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(jobsCollection.doc(claimedJob.id));
    const storedJob = snapshot.exists ? parseDocument(snapshot, jobDocumentSchema) : null;
    if (!storedJob?.lease || storedJob.lease.workerId !== claimedJob.lease?.workerId) return null;

    // An enqueue during the step has reset the progress, and takes precedence over the step's result.
    const nextProgress = storedJob.requestId === claimedJob.requestId ? progress : storedJob;
    if (nextProgress === null) {
      transaction.delete(snapshot.ref);
      return null;
    }

    const shouldContinue = nextProgress.notBefore <= now && now < deadline;
    const lease = { ...storedJob.lease, expiresAtMs: now + JOB_LEASE_MS };
    transaction.update(snapshot.ref, {
      ...toProgressFields(nextProgress),
      lease: shouldContinue ? lease : FieldValue.delete(),
    });
    return shouldContinue ? { ...storedJob, ...nextProgress, lease } : null;
  });
}
