import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { needsOverallRating } from '@/domain/calibration/overall-rating';
import { getQuestionsForKind } from '@/domain/cycles/cycle';
import { RefusalError } from '@/domain/errors/refusal-error';
import { areAnswersEqual, createAnswersSchema, submitReviewContract } from '@/domain/reviews/answers';
import { assignmentSchema, type Assignment } from '@/domain/reviews/assignment';
import {
  getReviewCollections,
  isStillAssigned,
  pooledAssignmentSchema,
} from '@/domain/reviews/pooled-assignment';

import { requireOpenCycle } from '../cycles/cycle-documents';
import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { createOverallRating, getOverallRatingReference } from './overall-ratings';

/** Throws the same refusal for a missing, a withdrawn and another member's assignment. */
async function requireOwnAssignment(
  transaction: Transaction,
  { id, orgId, reviewerId }: Pick<Assignment, 'id' | 'orgId' | 'reviewerId'>,
): Promise<{ assignment: Assignment; isPooled: boolean }> {
  const [named, pooled] = await Promise.all([
    findDocument({ collection: 'assignments', id, orgId }, assignmentSchema, transaction),
    findDocument({ collection: 'pooledAssignments', id, orgId }, pooledAssignmentSchema, transaction),
  ]);
  const assignment = named ?? pooled;
  if (assignment?.reviewerId !== reviewerId || !isStillAssigned(assignment)) {
    throw new RefusalError('review_not_assigned', `${id} is not assigned to ${reviewerId}`);
  }
  return { assignment, isPooled: pooled !== null };
}

/** An assignment moves shortly after the reporting line does, so the reporting line is checked directly. */
async function matchesReportingLine(
  transaction: Transaction,
  { kind, subjectId, reviewerId }: Assignment,
): Promise<boolean> {
  const subject = await transaction.get(firestore.collection('members').doc(subjectId));
  return (subject.get('managerId') === reviewerId) === (kind === 'manager');
}

async function readProposedRating(
  transaction: Transaction,
  { kind, cycleId, subjectId }: Assignment,
): Promise<number | null> {
  if (kind !== 'manager') return null;
  return (await transaction.get(getOverallRatingReference(cycleId, subjectId))).get('proposedRating') ?? null;
}

export const submitReview = defineMemberCallable(
  submitReviewContract,
  {},
  ({ assignmentId: id, answers, overallRating = null }, { id: reviewerId, orgId }) =>
    firestore.runTransaction(async (transaction) => {
      const { assignment, isPooled } = await requireOwnAssignment(transaction, { id, orgId, reviewerId });
      const collections = getReviewCollections(isPooled);
      const answersReference = firestore.collection(collections.answers).doc(id);
      if (assignment.status === 'submitted') {
        const submitted = await transaction.get(answersReference);
        const proposedRating = await readProposedRating(transaction, assignment);
        if (areAnswersEqual(submitted.get('answers'), answers) && proposedRating === overallRating)
          return null;
        throw new RefusalError('review_already_submitted', `${id} was submitted with other answers`);
      }

      const { cycleId, subjectId, kind } = assignment;
      const cycle = await requireOpenCycle({ id: cycleId, orgId }, transaction);
      if (!(await matchesReportingLine(transaction, assignment))) {
        throw new RefusalError('review_not_assigned', `The manager of ${subjectId} has changed`);
      }
      const parsed = createAnswersSchema(getQuestionsForKind(cycle.questions, kind)).safeParse(answers);
      if (!parsed.success) {
        const paths = parsed.error.issues.map(({ path }) => ['answers', ...path].join('.'));
        throw new RefusalError('invalid_input', `Invalid input (${paths.join('; ')})`);
      }
      if (needsOverallRating(kind, cycle.settings) !== (overallRating !== null)) {
        throw new RefusalError('invalid_input', `overallRating is ${overallRating} for a ${kind} review`);
      }

      const submittedAt = FieldValue.serverTimestamp();
      transaction.update(firestore.collection(collections.assignments).doc(id), {
        status: 'submitted',
        submittedAt,
      });
      transaction.create(answersReference, {
        orgId,
        cycleId,
        subjectId,
        reviewerId,
        kind,
        answers: parsed.data,
        submittedAt,
      });
      if (overallRating !== null) createOverallRating(transaction, assignment, overallRating);
      return null;
    }),
);
