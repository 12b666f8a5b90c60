import { FieldValue, type DocumentData } from 'firebase-admin/firestore';

import type { Cycle } from '@/domain/cycles/cycle';
import { hasReleases, type Release } from '@/domain/sharing/release';

import type { CycleAddress } from '../cycles/cycle-documents';
import { readReportingLines } from '../directory/read-reporting-lines';
import type { NewNotification } from '../notifications/send-notifications';
import { createMissingDocuments } from '../platform/bulk-writes';
import { firestore } from '../platform/firebase';
import { getPendingReleaseReference, getReleaseReference, readOverallRatings } from './result-documents';

export function toReleaseDocument(
  cycle: Cycle,
  fields: Pick<Release, 'subjectId' | 'releasedById' | 'summary' | 'overallRating'>,
): DocumentData {
  return {
    ...fields,
    orgId: cycle.orgId,
    cycleId: cycle.id,
    releasedAt: FieldValue.serverTimestamp(),
    acknowledgement: cycle.settings.hasAcknowledgement ? 'requested' : 'not_requested',
    acknowledgedAt: null,
    comment: '',
  };
}

export function describeReleaseEvent({ id, orgId }: CycleAddress): Omit<NewNotification, 'recipientId'> {
  return { orgId, kind: 'results_released', actorId: null, targetId: id, eventKey: id };
}

/** For a cycle that is released at the close. */
export async function createReleases(cycle: Cycle, subjectIds: readonly string[]): Promise<void> {
  if (!hasReleases(cycle.settings)) return;

  const ratings = await readOverallRatings(cycle, subjectIds);
  await createMissingDocuments(
    subjectIds.map((subjectId) => ({
      reference: getReleaseReference(cycle.id, subjectId),
      data: toReleaseDocument(cycle, {
        subjectId,
        releasedById: null,
        summary: '',
        overallRating: ratings.get(subjectId) ?? null,
      }),
    })),
  );
}

/** Reads the members in its transaction, so that a concurrent change of manager or deletion is not missed. */
export function createPendingReleases(cycle: CycleAddress, subjectIds: readonly string[]): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const subjectsById = await readReportingLines(cycle.orgId, subjectIds, transaction);
    for (const [subjectId, { status, managerId }] of subjectsById) {
      if (status === 'deleted') continue;
      const fields = { orgId: cycle.orgId, cycleId: cycle.id, subjectId, managerId };
      transaction.set(getPendingReleaseReference(cycle.id, subjectId), fields);
    }
  });
}
