import { filterEligiblePeers, getManagerId } from '@/domain/cycles/subject-state';
import { RefusalError } from '@/domain/errors/refusal-error';
import { approveNominationsContract } from '@/domain/nominations/nomination-contracts';

import { MANAGERS_AND_ADMINS, requireOpenCycle } from '../cycles/cycle-documents';
import { readSubjectStates } from '../cycles/read-subject-states';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { requireAdmin } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { writeApprovals } from './write-approvals';

/** Approves the lists that the caller sees, whatever the subjects have nominated since. */
export const approveNominations = defineMemberCallable(
  approveNominationsContract,
  MANAGERS_AND_ADMINS,
  ({ cycleId, approvals }, caller) =>
    runNotifyingTransaction(async (transaction, writeNotifications) => {
      const cycle = await requireOpenCycle({ id: cycleId, orgId: caller.orgId }, transaction);
      const nomineeIdsBySubjectId = new Map(
        approvals.map(({ subjectId, nomineeIds }) => [subjectId, nomineeIds]),
      );
      const states = await readSubjectStates(
        cycle,
        {
          subjectIds: [...nomineeIdsBySubjectId.keys()],
          memberIds: [...nomineeIdsBySubjectId.values()].flat(),
        },
        transaction,
      );
      if (states.some((state) => getManagerId(state) !== caller.id)) await requireAdmin(transaction, caller);

      let skippedCount = 0;
      const newApprovals = states.flatMap((state) => {
        const { nomination, subjectId } = state;
        const nomineeIds = nomineeIdsBySubjectId.get(subjectId) ?? [];
        if (!nomination) throw new RefusalError('subject_not_participant', `${subjectId} has no nomination`);
        if (nomination.status === 'approved') {
          const isRepeat =
            nomination.approvedById === caller.id && nomination.nomineeIds.join() === nomineeIds.join();
          if (!isRepeat) skippedCount += 1;
          return [];
        }
        const reviewerIds = filterEligiblePeers(state, cycle.settings, {
          reviewerIds: nomineeIds,
          chooserId: caller.id,
        });
        if (reviewerIds.length < nomineeIds.length) {
          throw new RefusalError(
            'peer_not_eligible',
            `Only [${reviewerIds.join(', ')}] can be peers of ${subjectId}`,
          );
        }
        return { state, reviewerIds };
      });
      writeNotifications(writeApprovals(transaction, cycle, caller.id, newApprovals));
      return { skippedCount };
    }),
);
