import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import { firestore } from '@/functions/src/platform/firebase';
import { advanceSurveys } from '@/functions/src/surveys/advance-surveys';
import { closeSurveyJob } from '@/functions/src/surveys/close-survey-job';
import { inviteAudienceJob } from '@/functions/src/surveys/invite-audience-job';
import { openRound } from '@/functions/src/surveys/launch-survey';

import { adminFirestore, listDocuments, readDocument } from '../admin';
import { getTeamDate } from '../note-fixture';
import { createSurveyValues, SURVEY_ANSWERS } from '../survey-fixtures';
import type { TeamFixture } from '../team-fixture';
import { createUniqueId } from '../unique-values';
import type { JobRunner } from './killed-jobs';
import { retryServerWrite } from './retry-server-write';
import { describeMismatch, type FinalRecord } from './write-log';

export const COMMENT_QUESTION_ID = 'q3';
/** The days from a round's launch to its close date. */
export const ROUND_DAY_COUNT = 3;

/** Adds enough responses without a comment for the round to have results, whoever else answers. */
function storeBaselineResponses(orgId: string, surveyId: string) {
  const batch = adminFirestore.batch();
  for (let index = 0; index < MIN_RESPONSE_COUNT; index++) {
    const response = { orgId, surveyId, groupIndex: 0, answers: SURVEY_ANSWERS };
    batch.set(adminFirestore.doc(`surveyResponses/${surveyId}-${index}`), response);
  }
  return batch.commit();
}

/** Resolves to the survey's id once every member is invited. */
export async function openSurveyRound(team: TeamFixture, runJob: JobRunner): Promise<string> {
  const address = { id: createUniqueId(), orgId: team.organisation.id };
  const values = createSurveyValues({ closeDate: getTeamDate(team, ROUND_DAY_COUNT) });
  await runJob(inviteAudienceJob, () =>
    firestore.runTransaction(async (transaction) => {
      const { exists } = await transaction.get(firestore.doc(`surveys/${address.id}`));
      if (!exists) await openRound(transaction, address, values, getTeamDate(team, 0));
    }),
  );
  await retryServerWrite(() => storeBaselineResponses(address.orgId, address.id));
  return address.id;
}

export function closeExpiredSurveyRound(runJob: JobRunner): Promise<void> {
  return runJob(closeSurveyJob, () => advanceSurveys.run(Date.now()));
}

/** Returns the comments of the closed rounds that match `filters`. Each starts with its author's id. */
export async function listSurveyRecords(filters: Record<string, string>): Promise<FinalRecord[]> {
  const texts: string[] = (await listDocuments('surveyComments', filters)).flatMap((page) => page.texts);
  return texts.map((text) => ({ kind: 'surveyAnswer', authorId: text.split(' ')[0] ?? '', text }));
}

/** Checks that a closed round counts each member once, and keeps no response or receipt. */
export async function findSurveyViolations(surveyId: string): Promise<string[]> {
  const comments = await listSurveyRecords({ surveyId });
  const actual = {
    authorCount: new Set(comments.map(({ authorId }) => authorId)).size,
    responseCount: (await readDocument(`surveys/${surveyId}`))?.responseCount,
    scoredCount: (await readDocument(`surveyResults/${surveyId}`))?.scores.responseCount,
    storedResponseCount: (await listDocuments('surveyResponses', { surveyId })).length,
    storedReceiptCount: (await listDocuments('surveyReceipts', { surveyId })).length,
  };
  const expected = {
    authorCount: comments.length,
    responseCount: MIN_RESPONSE_COUNT + comments.length,
    scoredCount: MIN_RESPONSE_COUNT + comments.length,
    storedResponseCount: 0,
    storedReceiptCount: 0,
  };
  return describeMismatch(`Survey ${surveyId}`, actual, expected);
}
