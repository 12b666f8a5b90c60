import { filterEligiblePeers } from '@/domain/cycles/subject-state';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { nominatePeersContract } from '@/domain/nominations/nomination-contracts';

import { getNominationReference } from '../cycles/assignment-documents';
import { requireOpenCycle } from '../cycles/cycle-documents';
import { notifyApprovingAdmins } from '../cycles/notify-approving-admins';
import { readSubjectState } from '../cycles/read-subject-states';
import { createApproverNotification } from '../cycles/reconcile-subjects';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';

export const nominatePeers = defineMemberCallable(
  nominatePeersContract,
  {},
  async ({ cycleId, nomineeIds }, { id: subjectId, orgId }) => {
    const needsAdmin = await runNotifyingTransaction(async (transaction, writeNotifications) => {
      const cycle = await requireOpenCycle({ id: cycleId, orgId }, transaction);
      const state = await readSubjectState(transaction, cycle, { subjectId, memberIds: nomineeIds });
      const { nomination } = state;
      const { nominationLimit } = cycle.settings;
      if (!nomination || nominationLimit === null) {
        throw new RefusalError('not_found', `${subjectId} has no nomination in cycle ${cycleId}`);
      }
      if (nomination.nomineeIds.join() === nomineeIds.join())
        return nomination.status === 'waiting' && nomination.approverId === null;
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
      return nomination.approverId === null;
    });
    // The key omits the subject, so that an organisation with few managers notifies its admins once a day.
    if (needsAdmin)
      await notifyApprovingAdmins({ id: cycleId, orgId }, `${cycleId}_${getCalendarDate(Date.now(), 'UTC')}`);
    return null;
  },
);
