import { FieldValue } from 'firebase-admin/firestore';

import {
  finishCalibrationContract,
  getCalibrationContract,
  moveRatingContract,
} from '@/domain/calibration/calibration-contracts';
import { canCalibrate, toCalibrationRow } from '@/domain/calibration/calibration';
import { overallRatingSchema } from '@/domain/calibration/overall-rating';
import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';
import { parseDocument } from '@/domain/validation/parse-document';

import { recordAuditEvent } from '../audit/record-audit-event';
import {
  ADMIN_ONLY,
  queryCycleDocuments,
  requireCycle,
  requireParticipants,
} from '../cycles/cycle-documents';
import { readReportingLines } from '../directory/read-reporting-lines';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { requireAdmin, runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { listDocuments } from '../platform/documents';
import { getOverallRatingReference } from '../reviews/overall-ratings';
import { getPendingReleaseReference, getReleaseReference, readAdminView } from './result-documents';
import { startSharing } from './start-sharing';

export const getCalibration = defineMemberCallable(
  getCalibrationContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    const cycle = await requireCycle({ id: cycleId, orgId: caller.orgId });
    const [{ participantIds }, ratings, view] = await Promise.all([
      requireParticipants(cycle),
      listDocuments(queryCycleDocuments('overallRatings', cycle), overallRatingSchema),
      readAdminView(cycle, caller),
    ]);
    const rowsById = new Map(ratings.map((rating) => [rating.subjectId, toCalibrationRow(rating)]));
    return participantIds
      .filter((subjectId) => view.canRead('overall_rating', subjectId))
      .map(
        (subjectId) =>
          rowsById.get(subjectId) ?? { subjectId, rating: null, proposedRating: null, moveCount: 0 },
      );
  },
);

// A move writes no audit event and leaves the cycle unchanged: the subject may be an admin, who reads both.
export const moveRating = defineMemberCallable(
  moveRatingContract,
  ADMIN_ONLY,
  ({ cycleId, subjectId, rating, reason, expectedMoveCount }, caller) =>
    runNotifyingTransaction(async (transaction, writeNotifications) => {
      const { id: adminId, orgId } = caller;
      if (subjectId === adminId) throw new RefusalError('not_permitted', 'subjectId is the caller');
      await requireAdmin(transaction, caller);
      const cycle = await requireCycle({ id: cycleId, orgId }, transaction);

      const reference = getOverallRatingReference(cycleId, subjectId);
      const [stored, release, pendingRelease] = await transaction.getAll(
        reference,
        getReleaseReference(cycleId, subjectId),
        getPendingReleaseReference(cycleId, subjectId),
      );
      const current = stored?.exists ? parseDocument(stored, overallRatingSchema) : null;
      const moves = current?.moves ?? [];
      const nextMove = moves[expectedMoveCount];
      if (nextMove?.adminId === adminId && nextMove.toRating === rating && nextMove.reason === reason)
        return null;

      if (release?.exists) throw new RefusalError('results_already_shared', `${release.id} is released`);
      if (!canCalibrate(cycle)) {
        throw new RefusalError('calibration_not_running', `Cycle ${cycleId} is not being calibrated`);
      }
      if (!pendingRelease?.exists) throw new RefusalError('not_found', `${subjectId} is not in ${cycleId}`);
      if (moves.length !== expectedMoveCount) {
        throw new RefusalError('rating_changed', `${moves.length} moves; expected ${expectedMoveCount}`);
      }
      if (current?.rating === rating) throw new RefusalError('invalid_input', `rating is already ${rating}`);

      const managerId = (await readReportingLines(orgId, [subjectId], transaction)).get(subjectId)?.managerId;
      const managers = await readReportingLines(orgId, managerId ? [managerId] : [], transaction);
      const move = {
        adminId,
        fromRating: current?.rating ?? null,
        toRating: rating,
        reason,
        movedAt: Date.now(),
      };
      transaction.set(reference, {
        orgId,
        cycleId,
        subjectId,
        reviewerId: current?.reviewerId ?? null,
        proposedRating: current?.proposedRating ?? null,
        rating,
        moves: [...moves, move],
        updatedAt: FieldValue.serverTimestamp(),
      });
      writeNotifications(
        [...managers]
          .filter(([id, manager]) => id !== adminId && isAvailableMember(manager))
          .map(([recipientId]) => ({
            orgId,
            recipientId,
            kind: 'rating_moved',
            actorId: subjectId,
            targetId: cycleId,
            eventKey: reference.id,
          })),
      );
      return null;
    }),
);

export const finishCalibration = defineMemberCallable(
  finishCalibrationContract,
  ADMIN_ONLY,
  ({ cycleId }, caller) =>
    runAdminTransaction(caller, async (transaction) => {
      const { id: actorId, orgId } = caller;
      const cycle = await requireCycle({ id: cycleId, orgId }, transaction);
      if (cycle.status !== 'closed' || cycle.resultsStage === 'preparing') {
        throw new RefusalError('calibration_not_running', `Cycle ${cycleId} has not reached calibration`);
      }
      if (cycle.resultsStage !== 'calibrating') return null;

      startSharing(transaction, cycle);
      recordAuditEvent(transaction, {
        orgId,
        actorId,
        action: 'calibration_finished',
        targetId: cycleId,
        value: null,
      });
      return null;
    }),
);
