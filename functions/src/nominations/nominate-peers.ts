import { filterEligiblePeers } from '@/domain/cycles/subject-state';
import { RefusalError } from '@/domain/errors/refusal-error';
import { nominatePeersContract } from '@/domain/nominations/nomination-contracts';

import { getNominationReference } from '../cycles/assignment-documents';
import { requireOpenCycle } from '../cycles/cycle-documents';
import { readSubjectState } from '../cycles/read-subject-states';
import { createApproverNotification } from '../cycles/reconcile-subjects';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';

export const nominatePeers = defineMemberCallable(
  nominatePeersContract,
  {},
  ({ cycleId, nomineeIds }, { id: subjectId, orgId }) =>
    runNotifyingTransaction(async (transaction, writeNotifications) => {
      const cycle = await requireOpenCycle({ id: cycleId, orgId }, transaction);
      const state = await readSubjectState(transaction, cycle, { subjectId, memberIds: nomineeIds });
      const { nomination } = state;
      const { nominationLimit } = cycle.settings;
      if (!nomination || nominationLimit === null) {
        throw new RefusalError('not_found', `${subjectId} has no nomination in cycle ${cycleId}`);
      }
      if (nomination.nomineeIds.join() === nomineeIds.join()) return null;
      if (nomination.status === 'approved') {
        throw new RefusalError('nominations_already_approved', `Nomination ${nomination.id} is approved`);
      }
      if (nomineeIds.length > nominationLimit) {
        throw new RefusalError(
          'too_many_nominees',
          `nomineeIds has ${nomineeIds.length} entries; the maximum is ${nominationLimit}`,
        );
      }
      const eligibleIds = filterEligiblePeers(state, cycle.settings, {
        reviewerIds: nomineeIds,
        chooserId: subjectId,
      });
      if (eligibleIds.length < nomineeIds.length) {
        throw new RefusalError(
          'peer_not_eligible',
          `Only [${eligibleIds.join(', ')}] of nomineeIds can be peers`,
        );
      }

      transaction.update(getNominationReference(cycleId, subjectId), { status: 'waiting', nomineeIds });
      if (nomination.status === 'not_started' && nomination.approverId !== null) {
        writeNotifications([createApproverNotification(cycle, subjectId, nomination.approverId)]);
      }
      return null;
    }),
);
