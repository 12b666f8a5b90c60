import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import type { Rating } from '@/domain/calibration/overall-rating';
import { getSubjectDocumentId, type Assignment } from '@/domain/reviews/assignment';

import { firestore } from '../platform/firebase';

export function getOverallRatingReference(cycleId: string, subjectId: string): DocumentReference {
  return firestore.collection('overallRatings').doc(getSubjectDocumentId(cycleId, subjectId));
}

/** Stores the rating of a manager review, in the transaction that submits it. */
export function createOverallRating(
  transaction: Transaction,
  { orgId, cycleId, subjectId, reviewerId }: Assignment,
  rating: Rating,
): void {
  transaction.create(getOverallRatingReference(cycleId, subjectId), {
    orgId,
    cycleId,
    subjectId,
    reviewerId,
    proposedRating: rating,
    rating,
    moves: [],
    updatedAt: FieldValue.serverTimestamp(),
  });
}
