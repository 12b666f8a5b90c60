import * as z from 'zod/mini';

import { maskSmallCount, MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import type { Survey } from '@/domain/surveys/survey';

import { defineJob } from '../jobs/define-job';
import { notifyAdmins, notifyAvailableMembers } from '../notifications/notify-available-members';
import { deleteMatchingPage } from '../platform/bulk-writes';
import { queryOrganisation } from '../platform/documents';
import {
  countResponses,
  getAudienceReference,
  getSurveyReference,
  queryReceipts,
  queryResponses,
  requireSurvey,
} from './survey-documents';
import { createSurveyNotification } from './survey-notifications';
import { writeComments, writeScores } from './write-results';

const checkpointSchema = z.object({
  phase: z.enum(['compute', 'erase', 'announce']),
  responseCount: z.number(),
  commentCountByQuestionId: z.record(z.string(), z.number()),
});

type Checkpoint = z.infer<typeof checkpointSchema>;

async function createFirstCheckpoint(survey: Survey): Promise<Checkpoint> {
  const responseCount = await countResponses(survey);
  const phase = responseCount >= MIN_RESPONSE_COUNT ? 'compute' : 'erase';
  return { phase, responseCount, commentCountByQuestionId: {} };
}

/** Writes the comments of one question or, after the last of them, the scores. */
async function computeNextResult(survey: Survey, checkpoint: Checkpoint): Promise<Checkpoint> {
  const counts = checkpoint.commentCountByQuestionId;
  const question = survey.questions.find(({ id, kind }) => kind === 'comment' && !(id in counts));
  if (question) {
    const commentCount = await writeComments(survey, question.id);
    return { ...checkpoint, commentCountByQuestionId: { ...counts, [question.id]: commentCount } };
  }
  await writeScores(survey, counts);
  return { ...checkpoint, phase: 'erase' };
}

/** Notifications go too: a reminder shows who had not responded, and a read time suggests when someone did. */
async function eraseNextPage(survey: Survey, checkpoint: Checkpoint): Promise<Checkpoint> {
  const notifications = queryOrganisation('notifications', survey.orgId)
    .where('targetId', '==', survey.id)
    .where('kind', 'in', ['survey_opened', 'survey_reminder']);
  const hasMoreByQuery = await Promise.all(
    [queryResponses(survey), queryReceipts(survey), notifications].map(deleteMatchingPage),
  );
  return hasMoreByQuery.includes(true) ? checkpoint : { ...checkpoint, phase: 'announce' };
}

async function notifyResultReaders(survey: Survey, { responseCount }: Checkpoint): Promise<void> {
  await getAudienceReference(survey.id).update({ pendingGroupIndexes: [] });
  await getSurveyReference(survey.id).update({
    status: 'closed',
    responseCount: maskSmallCount(responseCount),
  });
  await notifyAdmins(createSurveyNotification(survey, 'survey_closed'));

  const groups = await queryOrganisation('surveyGroupResults', survey.orgId)
    .where('surveyId', '==', survey.id)
    .select('managerId')
    .get();
  await notifyAvailableMembers(
    groups.docs.flatMap((group) => group.get('managerId') ?? []),
    createSurveyNotification(survey, 'survey_team_results'),
  );
}

/** Deletion starts only after the checkpoint that ends `compute`, so results always cover every response. */
export const closeSurveyJob = defineJob({
  kind: 'closeSurvey',
  input: z.object({ id: z.string(), orgId: z.string() }),
  checkpoint: checkpointSchema,
  async runStep({ input, checkpoint }) {
    const survey = await requireSurvey(input);
    switch (checkpoint?.phase) {
      case undefined:
        return { checkpoint: await createFirstCheckpoint(survey) };
      case 'compute':
        return { checkpoint: await computeNextResult(survey, checkpoint) };
      case 'erase':
        return { checkpoint: await eraseNextPage(survey, checkpoint) };
      case 'announce':
        await notifyResultReaders(survey, checkpoint);
        return null;
    }
  },
});
