import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Survey, SurveyResponse } from '@/domain/surveys/survey';
import {
  calculateGroupResults,
  createTrendPoint,
  MAX_TREND_LENGTH,
  surveyResultSchema,
  type TrendPoint,
} from '@/domain/surveys/survey-results';
import { calculateScores, isScaleQuestion } from '@/domain/surveys/survey-scores';

import { createMissingDocuments } from '../platform/bulk-writes';
import { listDocuments, queryOrganisation, streamDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { shuffleTexts } from '../results/shuffle-texts';
import { queryResponses, requireAudience } from './survey-documents';

const COMMENT_PAGE_SIZE = 25;

/** Reads only the answers to `questionIds`, so that memory holds one question's comments at most. */
async function readResponses(
  survey: Survey,
  questionIds: readonly string[],
): Promise<Pick<SurveyResponse, 'groupIndex' | 'answers'>[]> {
  const fields = questionIds.map((id) => new FieldPath('answers', id));
  const responses = [];
  for await (const response of streamDocuments(queryResponses(survey).select('groupIndex', ...fields))) {
    responses.push({ groupIndex: response.get('groupIndex'), answers: response.get('answers') ?? {} });
  }
  return responses;
}

/** Returns the number of comments. */
export async function writeComments(survey: Survey, questionId: string): Promise<number> {
  const { id: surveyId, orgId } = survey;
  const comments = (await readResponses(survey, [questionId]))
    .map(({ answers }) => String(answers[questionId] ?? ''))
    .filter((text) => text !== '');

  await createMissingDocuments(
    splitIntoBatches(shuffleTexts(comments, questionId), COMMENT_PAGE_SIZE).map((texts, index) => ({
      reference: firestore.collection('surveyComments').doc(`${surveyId}_${questionId}_${index}`),
      data: { orgId, surveyId, questionId, index, texts },
    })),
  );
  return comments.length;
}

async function readPreviousTrend({ orgId, name }: Survey): Promise<TrendPoint[]> {
  const query = queryOrganisation('surveyResults', orgId)
    .where('name', '==', name)
    .orderBy('createdAt', 'desc')
    .limit(1);
  return (await listDocuments(query, surveyResultSchema))[0]?.trend ?? [];
}

/** Only creates documents, so a repeated call changes no result. */
export async function writeScores(
  survey: Survey,
  commentCountByQuestionId: Record<string, number>,
): Promise<void> {
  const { id: surveyId, orgId, name, closeDate, questions } = survey;
  const { groupIds } = await requireAudience(survey);
  const responses = await readResponses(
    survey,
    questions.filter(isScaleQuestion).map(({ id }) => id),
  );
  const scores = calculateScores(
    questions,
    responses.map(({ answers }) => answers),
  );
  const trend = [...(await readPreviousTrend(survey)), createTrendPoint({ surveyId, closeDate, scores })];
  const sharedFields = { orgId, name, createdAt: FieldValue.serverTimestamp() };

  await createMissingDocuments([
    ...calculateGroupResults(survey, groupIds, responses).map((group) => ({
      reference: firestore.collection('surveyGroupResults').doc(`${surveyId}_${group.index}`),
      data: { ...sharedFields, ...group, surveyId, closeDate, organisationScores: scores },
    })),
    {
      reference: firestore.collection('surveyResults').doc(surveyId),
      data: { ...sharedFields, scores, commentCountByQuestionId, trend: trend.slice(-MAX_TREND_LENGTH) },
    },
  ]);
}
