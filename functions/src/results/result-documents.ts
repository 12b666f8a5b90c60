import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import type { Rating } from '@/domain/calibration/overall-rating';
import type { Cycle } from '@/domain/cycles/cycle';
import type { Member } from '@/domain/members/member';
import { getSubjectDocumentId } from '@/domain/reviews/assignment';
import { areResultsReleased, canReadReview, type ReviewContent } from '@/domain/reviews/review-visibility';

import type { CycleAddress } from '../cycles/cycle-documents';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { getOverallRatingReference } from '../reviews/overall-ratings';

export function getReleaseReference(cycleId: string, subjectId: string): DocumentReference {
  return firestore.collection('resultReleases').doc(getSubjectDocumentId(cycleId, subjectId));
}

export function getPendingReleaseReference(cycleId: string, subjectId: string): DocumentReference {
  return firestore.collection('pendingReleases').doc(getSubjectDocumentId(cycleId, subjectId));
}

export function queryCycleCollection(collection: string, cycle: CycleAddress): Query {
  return queryOrganisation(collection, cycle.orgId).where('cycleId', '==', cycle.id);
}

/** Matches the subjects from the first to the last of `sortedSubjectIds`, which must not be empty. */
export function querySubjectRange(
  collection: string,
  cycle: CycleAddress,
  sortedSubjectIds: readonly string[],
): Query {
  return queryCycleCollection(collection, cycle)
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
  const isReleased = areResultsReleased(cycle, (await getReleaseReference(cycle.id, admin.id).get()).exists);
  return {
    isReleased,
    canRead: (content, subjectId, authorId) =>
      canReadReview(content, {
        relation: subjectId === admin.id ? 'subject' : 'admin',
        isAuthor: authorId === admin.id,
        isReleased,
      }),
  };
}
