import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import type { Rating } from '@/domain/calibration/overall-rating';
import type { CollectionName } from '@/domain/collections/collection-registry';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import type { Member } from '@/domain/members/member';
import { getSubjectDocumentId } from '@/domain/reviews/assignment';
import { isPoolMembership, pooledAssignmentSchema } from '@/domain/reviews/pooled-assignment';
import { areResultsReleased, canReadReview, type ReviewContent } from '@/domain/reviews/review-visibility';

import { queryCycleDocuments, type CycleAddress } from '../cycles/cycle-documents';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { getOverallRatingReference } from '../reviews/overall-ratings';

export function getReleaseReference(cycleId: string, subjectId: string): DocumentReference {
  return firestore.collection('resultReleases').doc(getSubjectDocumentId(cycleId, subjectId));
}

export function getPendingReleaseReference(cycleId: string, subjectId: string): DocumentReference {
  return firestore.collection('pendingReleases').doc(getSubjectDocumentId(cycleId, subjectId));
}

export async function listSharingCycles(orgId: string): Promise<CycleAddress[]> {
  const { docs } = await queryOrganisation('cycles', orgId)
    .where('resultsStage', '==', 'sharing')
    .select()
    .get();
  return docs.map(({ id }) => ({ id, orgId }));
}

/** Matches the subjects from the first to the last of `sortedSubjectIds`, which must not be empty. */
export function querySubjectRange(
  collection: CollectionName,
  cycle: CycleAddress,
  sortedSubjectIds: readonly string[],
): Query {
  return queryCycleDocuments(collection, cycle)
    .where('subjectId', '>=', sortedSubjectIds[0])
    .where('subjectId', '<=', sortedSubjectIds.at(-1));
}

/** Leaves out the subjects who have no rating. */
export async function readOverallRatings(
  cycle: Cycle,
  subjectIds: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, Rating>> {
  if (!cycle.settings.hasOverallRating || subjectIds.length === 0) return new Map();

  const references = [...new Set(subjectIds)].map((id) => getOverallRatingReference(cycle.id, id));
  const ratings = await (transaction ?? firestore).getAll(...references, {
    fieldMask: ['subjectId', 'rating'],
  });
  return new Map(
    ratings.filter(({ exists }) => exists).map((rating) => [rating.get('subjectId'), rating.get('rating')]),
  );
}

export interface AdminView {
  /** Whether the admin's own results in the cycle are released. */
  isReleased: boolean;
  canRead(content: ReviewContent, subjectId: string, authorId?: string): boolean;
}

/** Applies review visibility to figures and exports that the server reads on behalf of `admin`. */
export async function readAdminView(cycle: Cycle, admin: Pick<Member, 'id'>): Promise<AdminView> {
  const ownAssignments = queryCycleDocuments('pooledAssignments', cycle).where('reviewerId', '==', admin.id);
  const [release, pooledAssignments] = await Promise.all([
    getReleaseReference(cycle.id, admin.id).get(),
    hasPools(cycle.settings) ? listDocuments(ownAssignments, pooledAssignmentSchema) : [],
  ]);
  const isReleased = areResultsReleased(cycle, release.exists);
  const poolSubjectIds = new Set(
    pooledAssignments.filter(isPoolMembership).map(({ subjectId }) => subjectId),
  );
  return {
    isReleased,
    canRead: (content, subjectId, authorId) =>
      canReadReview(content, {
        relation: subjectId === admin.id ? 'subject' : 'admin',
        isAuthor: authorId === admin.id,
        isReleased,
        isPoolMember: poolSubjectIds.has(subjectId),
      }),
  };
}
