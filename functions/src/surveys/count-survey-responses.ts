import { maskSmallCount } from '@/domain/surveys/reporting-groups';
import { countSurveyResponsesContract } from '@/domain/surveys/survey-contracts';

import { defineMemberCallable } from '../platform/callables';
import { countResponses, requireSurvey } from './survey-documents';

/** Counts responses and not receipts: erasure deletes a receipt, and the decrease would reveal a response. */
export const countSurveyResponses = defineMemberCallable(
  countSurveyResponsesContract,
  { roles: ['admin'] },
  async ({ surveyId }, { orgId }) => {
    const survey = await requireSurvey({ id: surveyId, orgId });
    return { responseCount: survey.responseCount ?? maskSmallCount(await countResponses(survey)) };
  },
);
