import { FieldPath } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { isAvailableMember } from '@/domain/members/member';

import { readReportingLines } from '../directory/read-reporting-lines';
import { defineJob } from '../jobs/define-job';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { queryReceipts, requireSurvey } from './survey-documents';
import { createSurveyNotification, NOTIFICATION_PAGE_SIZE } from './survey-notifications';

/** Reminds those who have not responded. Its checkpoint is the last receipt's id. */
export const remindAudienceJob = defineJob({
  kind: 'remindSurveyAudience',
  input: z.object({ id: z.string(), orgId: z.string() }),
  checkpoint: z.string(),
  async runStep({ input: address, checkpoint }) {
    // Paging over all receipts keeps the checkpoint from naming someone who has not responded.
    const query = queryReceipts(address).orderBy(FieldPath.documentId()).limit(NOTIFICATION_PAGE_SIZE);
    const { docs: receipts } = await (checkpoint === null ? query : query.startAfter(checkpoint)).get();
    const memberIds = receipts
      .filter((receipt) => receipt.get('submissionId') === null)
      .map((receipt): string => receipt.get('memberId'));
    const membersById = await readReportingLines(address.orgId, memberIds);

    // A reminder shows who had not responded, so none may be written after the close has deleted them.
    return runNotifyingTransaction(async (transaction, writeNotifications) => {
      if ((await requireSurvey(address, transaction)).status !== 'open') return null;

      const notification = createSurveyNotification(address, 'survey_reminder');
      writeNotifications(
        [...membersById].flatMap(([recipientId, member]) =>
          isAvailableMember(member) ? { ...notification, recipientId } : [],
        ),
      );
      const lastReceipt = receipts[NOTIFICATION_PAGE_SIZE - 1];
      return lastReceipt ? { checkpoint: lastReceipt.id } : null;
    });
  },
});
