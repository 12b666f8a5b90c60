import type { Transaction } from 'firebase-admin/firestore';

import type { Survey } from '@/domain/surveys/survey';
import { closeSurveyContract } from '@/domain/surveys/survey-contracts';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { closeSurveyJob } from './close-survey-job';
import { auditSurveyAction, getSurveyReference, getToday, requireSurvey } from './survey-documents';

/** `survey` must be open, because a second run of the job would compute results from partly deleted responses. */
export function startClose(transaction: Transaction, { id, orgId, closeDate }: Survey, today: string): void {
  transaction.update(getSurveyReference(id), {
    status: 'closing',
    closeDate: today < closeDate ? today : closeDate,
  });
  closeSurveyJob.enqueue(transaction, { key: id, orgId, input: { id, orgId } });
}

export const closeSurvey = defineMemberCallable(
  closeSurveyContract,
  { roles: ['admin'] },
  async ({ surveyId }, caller) => {
    const today = await getToday(caller.orgId);

    return runAdminTransaction(caller, async (transaction) => {
      const survey = await requireSurvey({ id: surveyId, orgId: caller.orgId }, transaction);
      if (survey.status !== 'open') return null;

      startClose(transaction, survey, today);
      auditSurveyAction(transaction, survey, caller.id, 'survey_closed');
      return null;
    });
  },
);
