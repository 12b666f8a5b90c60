import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { areAnswersEqual, createAnswersSchema, submitReviewContract } from '@/domain/reviews/answers';
import { assignmentSchema, type Assignment } from '@/domain/reviews/assignment';

import { requireOpenCycle } from '../cycles/cycle-documents';
import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

/** A manager assignment moves shortly after the reporting line does, so the line itself decides. */
async function hasReportingLineEnded(transaction: Transaction, assignment: Assignment): Promise<boolean> {
  if (assignment.kind !== 'manager') return false;
  const subject = await transaction.get(firestore.collection('members').doc(assignment.subjectId));
  return subject.get('managerId') !== assignment.reviewerId;
}

export const submitReview = defineMemberCallable(
  submitReviewContract,
  {},
  ({ assignmentId, answers }, { id: reviewerId, orgId }) =>
    firestore.runTransaction(async (transaction) => {
      const address = { collection: 'assignments', id: assignmentId, orgId };
      const assignment = await findDocument(address, assignmentSchema, transaction);
      if (assignment?.reviewerId !== reviewerId) {
        throw new RefusalError('review_not_assigned', `${assignmentId} is not assigned to ${reviewerId}`);
      }

      const answersReference = firestore.collection('reviewAnswers').doc(assignmentId);
      if (assignment.status === 'submitted') {
        const submitted = await transaction.get(answersReference);
        if (areAnswersEqual(submitted.get('answers'), answers)) return null;
        throw new RefusalError(
          'review_already_submitted',
          `${assignmentId} was submitted with other answers`,
        );
      }

      const { cycleId, subjectId, kind } = assignment;
      const cycle = await requireOpenCycle({ id: cycleId, orgId }, transaction);
      if (await hasReportingLineEnded(transaction, assignment)) {
        throw new RefusalError('review_not_assigned', `${reviewerId} no longer manages ${subjectId}`);
      }
      const parsed = createAnswersSchema(cycle.questions).safeParse(answers);
      if (!parsed.success) {
        const paths = parsed.error.issues.map(({ path }) => ['answers', ...path].join('.'));
        throw new RefusalError('invalid_input', `Invalid input (${paths.join('; ')})`);
      }

      const submittedAt = FieldValue.serverTimestamp();
      transaction.update(firestore.collection('assignments').doc(assignmentId), {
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
      return null;
    }),
);
