import * as z from 'zod/mini';

import { isAvailableMember } from '@/domain/members/member';
import { getReceiptId } from '@/domain/surveys/survey';

import { readReportingLines } from '../directory/read-reporting-lines';
import { defineJob } from '../jobs/define-job';
import { runNotifyingTransaction } from '../notifications/send-notifications';
import { firestore } from '../platform/firebase';
import { getAudienceReference, requireAudience, requireSurvey, type SurveyAddress } from './survey-documents';
import { createSurveyNotification, NOTIFICATION_PAGE_SIZE } from './survey-notifications';

/** Returns whether members remain. Progress commits with the page, so a repeated step resets no receipt. */
function invitePage(address: SurveyAddress): Promise<boolean> {
  return runNotifyingTransaction(async (transaction, writeNotifications) => {
    const { id: surveyId, orgId, status } = await requireSurvey(address, transaction);
    const { memberIds, pendingGroupIndexes } = await requireAudience(address, transaction);
    if (status !== 'open' || pendingGroupIndexes.length === 0) return false;

    const pageIds = memberIds.slice(-pendingGroupIndexes.length).slice(0, NOTIFICATION_PAGE_SIZE);
    const membersById = await readReportingLines(orgId, pageIds, transaction);
    for (const [index, memberId] of pageIds.entries()) {
      const member = membersById.get(memberId);
      if (!member || !isAvailableMember(member)) continue;

      const receipt = {
        orgId,
        surveyId,
        memberId,
        groupIndex: pendingGroupIndexes[index],
        submissionId: null,
      };
      transaction.create(
        firestore.collection('surveyReceipts').doc(getReceiptId(surveyId, memberId)),
        receipt,
      );
      writeNotifications([{ ...createSurveyNotification(address, 'survey_opened'), recipientId: memberId }]);
    }
    const remainingIndexes = pendingGroupIndexes.slice(pageIds.length);
    transaction.update(getAudienceReference(surveyId), { pendingGroupIndexes: remainingIndexes });
    return remainingIndexes.length > 0;
  });
}

export const inviteAudienceJob = defineJob({
  kind: 'inviteSurveyAudience',
  input: z.object({ id: z.string(), orgId: z.string() }),
  checkpoint: z.null(),
  runStep: async ({ input }) => ((await invitePage(input)) ? { checkpoint: null } : null),
});
