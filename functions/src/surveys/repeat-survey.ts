import { addCalendarDays } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';
import { stopSurveyRepeatContract } from '@/domain/surveys/survey-contracts';

import { notifyAdmins } from '../notifications/notify-available-members';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { openRound } from './launch-survey';
import {
  auditSurveyAction,
  getSurveyReference,
  requireAudience,
  requireSurvey,
  type SurveyAddress,
} from './survey-documents';
import { createSurveyNotification } from './survey-notifications';

/** Opens the next round if it is due. A refusal, such as for an audience that has shrunk, ends the repeat. */
export async function openNextRound(address: SurveyAddress, today: string): Promise<void> {
  try {
    await firestore.runTransaction(async (transaction) => {
      const survey = await requireSurvey(address, transaction);
      if (survey.status !== 'closed' || survey.nextOpenDate === null || survey.nextOpenDate > today) return;

      const { isEveryone, memberIds } = await requireAudience(address, transaction);
      const input = {
        ...survey,
        closeDate: addCalendarDays(today, survey.openDayCount),
        audienceIds: isEveryone ? null : memberIds,
      };
      const id = firestore.collection('surveys').doc().id;
      await openRound(transaction, { id, orgId: address.orgId }, input, today);
    });
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    // The date is cleared last, so that a failure before it notifies again.
    await notifyAdmins(createSurveyNotification(address, 'survey_repeat_failed'));
    await getSurveyReference(address.id).update({ nextOpenDate: null });
  }
}

export const stopSurveyRepeat = defineMemberCallable(
  stopSurveyRepeatContract,
  { roles: ['admin'] },
  ({ surveyId }, caller) =>
    runAdminTransaction(caller, async (transaction) => {
      const survey = await requireSurvey({ id: surveyId, orgId: caller.orgId }, transaction);
      const nextRounds = await transaction.get(
        queryOrganisation('surveys', caller.orgId).where('previousSurveyId', '==', surveyId).select(),
      );
      if (!nextRounds.empty)
        throw new RefusalError('survey_round_superseded', `${surveyId} has a next round`);
      if (survey.nextOpenDate === null) return null;

      transaction.update(getSurveyReference(surveyId), { repeat: 'none', nextOpenDate: null });
      auditSurveyAction(transaction, survey, caller.id, 'survey_repeat_stopped');
      return null;
    }),
);
