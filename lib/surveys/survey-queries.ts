import { doc, getDocsFromServer, limit, orderBy, where, type Query } from 'firebase/firestore';
import type * as z from 'zod/mini';

import { surveyAudienceSchema, surveyReceiptSchema, surveySchema } from '@/domain/surveys/survey';
import type { Survey, SurveyAudience, SurveyReceipt } from '@/domain/surveys/survey';
import {
  commentPageSchema,
  groupResultSchema,
  MAX_TREND_LENGTH,
  surveyResultSchema,
  type CommentPage,
  type GroupResult,
  type SurveyResult,
} from '@/domain/surveys/survey-results';
import { parseDocument } from '@/domain/validation/parse-document';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createAdminCacheKey, createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

export function createSurveyQuery({ firestore }: MemberContext, surveyId: string): LiveQuery<Survey> {
  return {
    cacheKey: createMemberCacheKey(`survey/${surveyId}`),
    schema: surveySchema,
    source: doc(firestore, 'surveys', surveyId),
  };
}

/** At most `MAX_OPEN_SURVEY_COUNT`. Home loads it, which puts the questions on the phone. */
export function createOpenSurveysQuery(context: MemberContext): LiveQuery<Survey> {
  return {
    cacheKey: createMemberCacheKey('open-surveys'),
    schema: surveySchema,
    source: queryOrganisation(context, 'surveys', where('status', '==', 'open')),
  };
}

/** One for each running survey whose audience includes the member. */
export function createOwnReceiptsQuery(context: MemberContext): LiveQuery<SurveyReceipt> {
  return {
    cacheKey: createMemberCacheKey('survey-receipts'),
    schema: surveyReceiptSchema,
    source: queryOrganisation(context, 'surveyReceipts', where('memberId', '==', context.memberId)),
  };
}

export function createAllSurveysQuery(context: MemberContext): LiveQuery<Survey> {
  return {
    cacheKey: createAdminCacheKey('all-surveys'),
    schema: surveySchema,
    source: queryOrganisation(context, 'surveys', orderBy('createdAt', 'desc')),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createPublishedSurveysQuery(context: MemberContext): LiveQuery<Survey> {
  return {
    cacheKey: createMemberCacheKey('published-surveys'),
    schema: surveySchema,
    // Ordering by a field selects the documents that have it.
    source: queryOrganisation(context, 'surveys', orderBy('publishedAt', 'desc')),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

/** The latest results of the member's own team, newest first. */
export function createTeamResultsQuery(context: MemberContext): LiveQuery<GroupResult> {
  return {
    cacheKey: createMemberCacheKey('team-survey-results'),
    schema: groupResultSchema,
    source: queryOrganisation(
      context,
      'surveyGroupResults',
      where('managerId', '==', context.memberId),
      orderBy('createdAt', 'desc'),
      limit(MAX_TREND_LENGTH),
    ),
  };
}

export function createTeamResultQuery(context: MemberContext, surveyId: string): LiveQuery<GroupResult> {
  return {
    cacheKey: createMemberCacheKey(`team-survey-result/${surveyId}`),
    schema: groupResultSchema,
    source: queryOrganisation(
      context,
      'surveyGroupResults',
      where('managerId', '==', context.memberId),
      where('surveyId', '==', surveyId),
    ),
  };
}

export function createAudienceQuery(
  { firestore }: MemberContext,
  surveyId: string,
): LiveQuery<SurveyAudience> {
  return {
    cacheKey: createAdminCacheKey(`survey-audience/${surveyId}`),
    schema: surveyAudienceSchema,
    source: doc(firestore, 'surveyAudiences', surveyId),
  };
}

export function createResultQuery({ firestore }: MemberContext, surveyId: string): LiveQuery<SurveyResult> {
  return {
    cacheKey: createAdminCacheKey(`survey-result/${surveyId}`),
    schema: surveyResultSchema,
    source: doc(firestore, 'surveyResults', surveyId),
  };
}

export function createLatestResultQuery(context: MemberContext): LiveQuery<SurveyResult> {
  return {
    cacheKey: createAdminCacheKey('latest-survey-result'),
    schema: surveyResultSchema,
    source: queryOrganisation(context, 'surveyResults', orderBy('createdAt', 'desc'), limit(1)),
  };
}

function queryGroupResults(context: MemberContext, surveyId: string): Query {
  return queryOrganisation(
    context,
    'surveyGroupResults',
    where('surveyId', '==', surveyId),
    orderBy('index'),
  );
}

export function createGroupResultsQuery(context: MemberContext, surveyId: string): LiveQuery<GroupResult> {
  return {
    cacheKey: createAdminCacheKey(`survey-groups/${surveyId}`),
    schema: groupResultSchema,
    source: queryGroupResults(context, surveyId),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createCommentsQuery(
  context: MemberContext,
  surveyId: string,
  questionId: string,
): LiveQuery<CommentPage> {
  return {
    cacheKey: createAdminCacheKey(`survey-comments/${surveyId}/${questionId}`),
    schema: commentPageSchema,
    source: queryOrganisation(
      context,
      'surveyComments',
      where('surveyId', '==', surveyId),
      where('questionId', '==', questionId),
      orderBy('index'),
    ),
    pageSize: 2,
  };
}

async function fetchDocuments<Document>(query: Query, schema: z.ZodMiniType<Document>): Promise<Document[]> {
  return (await getDocsFromServer(query)).docs.map((document) => parseDocument(document, schema));
}

export async function fetchSurveyExport(
  context: MemberContext,
  surveyId: string,
): Promise<{ groups: GroupResult[]; commentPages: CommentPage[] }> {
  const commentsQuery = queryOrganisation(context, 'surveyComments', where('surveyId', '==', surveyId));
  const [groups, commentPages] = await Promise.all([
    fetchDocuments(queryGroupResults(context, surveyId), groupResultSchema),
    fetchDocuments(commentsQuery, commentPageSchema),
  ]);
  return { groups, commentPages };
}
