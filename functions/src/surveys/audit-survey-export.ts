import { auditSurveyExportContract } from '@/domain/surveys/survey-contracts';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { auditSurveyAction, requireSurvey } from './survey-documents';

/** The phone builds the file, from documents that an admin can already read. */
export const auditSurveyExport = defineMemberCallable(
  auditSurveyExportContract,
  { roles: ['admin'] },
  ({ surveyId }, caller) =>
    runAdminTransaction(caller, async (transaction) => {
      const survey = await requireSurvey({ id: surveyId, orgId: caller.orgId }, transaction);
      auditSurveyAction(transaction, survey, caller.id, 'survey_exported');
      return null;
    }),
);
