import { getLocalHour, MORNING_HOUR } from '@/domain/cycles/cycle-dates';
import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { surveySchema, type Survey } from '@/domain/surveys/survey';
import { isReminderDue, SURVEY_REMINDER_DAY_OFFSETS } from '@/domain/surveys/survey-schedule';

import { getOrganisation } from '../organisations/get-organisation';
import { listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { runIndependently } from '../platform/run-independently';
import type { SweepTask } from '../platform/sweep';
import { startClose } from './close-survey';
import { remindAudienceJob } from './remind-audience-job';
import { openNextRound } from './repeat-survey';
import { getSurveyReference, requireSurvey } from './survey-documents';

async function advanceSurvey({ id, orgId, status }: Survey, timestamp: number): Promise<void> {
  const address = { id, orgId };
  const { timeZone } = await getOrganisation(orgId);
  const today = getCalendarDate(timestamp, timeZone);
  const hasDayStarted = getLocalHour(timestamp, timeZone) >= MORNING_HOUR;
  if (status === 'closed') return hasDayStarted ? openNextRound(address, today) : undefined;

  await firestore.runTransaction(async (transaction) => {
    const survey = await requireSurvey(address, transaction);
    if (survey.status !== 'open') return;

    if (today > survey.closeDate) {
      startClose(transaction, survey, today);
    } else if (hasDayStarted && isReminderDue(survey, today)) {
      transaction.update(getSurveyReference(id), { lastNotifiedDate: today });
      remindAudienceJob.enqueue(transaction, { key: id, orgId, input: address });
    }
  });
}

/** Sends the reminders, closes the surveys whose last day has ended, and opens the next rounds. */
export const advanceSurveys: SweepTask = {
  // Some time zones are offset from UTC by 30 or 45 minutes.
  intervalMinutes: 15,
  async run(timestamp) {
    // A local date is at most one day ahead of the UTC date.
    const latestDate = addCalendarDays(getCalendarDate(timestamp, 'UTC'), 1);
    const latestCloseDate = addCalendarDays(latestDate, Math.max(...SURVEY_REMINDER_DAY_OFFSETS));
    const surveys = firestore.collection('surveys');
    const candidates = await Promise.all(
      [
        surveys.where('status', '==', 'open').where('closeDate', '<=', latestCloseDate),
        surveys.where('status', '==', 'closed').where('nextOpenDate', '<=', latestDate),
      ].map((query) => listDocuments(query, surveySchema)),
    );
    await runIndependently(candidates.flat().map((survey) => () => advanceSurvey(survey, timestamp)));
  },
};
