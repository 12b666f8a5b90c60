import { describeCloseDate } from '@/domain/surveys/describe-survey';
import { isAcceptingResponses } from '@/domain/surveys/survey';

import type { DigestSource } from '../notifications/digest-source';
import { queryOrganisation } from '../platform/documents';
import { requireSurvey } from './survey-documents';

export const surveyDigestSource: DigestSource = {
  notificationKinds: ['survey_opened', 'survey_reminder'],
  async listWaitingItems({ id, orgId }, { today }) {
    const receipts = await queryOrganisation('surveyReceipts', orgId)
      .where('memberId', '==', id)
      .where('submissionId', '==', null)
      .get();
    const surveys = await Promise.all(
      receipts.docs.map((receipt) => requireSurvey({ id: receipt.get('surveyId'), orgId })),
    );
    return surveys
      .filter((survey) => isAcceptingResponses(survey, today))
      .map((survey) => ({
        title: 'An anonymous survey to answer',
        detail: describeCloseDate(survey.closeDate, today),
        path: `/surveys/${survey.id}/answer`,
      }));
  },
};
