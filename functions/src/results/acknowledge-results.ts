import { FieldValue } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';
import { acknowledgeResultsContract } from '@/domain/sharing/sharing-contracts';

import { readReportingLines } from '../directory/read-reporting-lines';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { getReleaseReference } from './result-documents';

export const acknowledgeResults = defineMemberCallable(
  acknowledgeResultsContract,
  {},
  ({ cycleId, comment }, { id: subjectId, orgId, managerId }) =>
    runNotifyingTransaction(async (transaction, writeNotifications) => {
      const release = await transaction.get(getReleaseReference(cycleId, subjectId));
      if (release.get('acknowledgement') === 'given') {
        if (release.get('comment') === comment) return null;
        throw new RefusalError('results_already_acknowledged', `${release.id} has another comment`);
      }
      if (release.get('acknowledgement') !== 'requested') {
        throw new RefusalError('not_found', `${release.id} requests no acknowledgement`);
      }

      const managers = await readReportingLines(orgId, managerId ? [managerId] : [], transaction);
      transaction.update(release.ref, {
        acknowledgement: 'given',
        acknowledgedAt: FieldValue.serverTimestamp(),
        comment,
      });
      writeNotifications(
        [...managers]
          .filter(([, manager]) => isAvailableMember(manager))
          .map(([recipientId]) => ({
            orgId,
            recipientId,
            kind: 'results_acknowledged',
            actorId: subjectId,
            targetId: cycleId,
            eventKey: release.id,
          })),
      );
      return null;
    }),
);
