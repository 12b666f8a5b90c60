import { doc, orderBy, where } from 'firebase/firestore';

import { feedbackSchema, type Feedback, type Tone } from '@/domain/feedback/feedback';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey, createReportCacheKey, type CacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

export interface FeedbackFilter {
  tone: Tone | null;
  /** The other person: the sender of received feedback, or the recipient of given feedback. */
  personId: string | null;
}

export const NO_FEEDBACK_FILTER: FeedbackFilter = { tone: null, personId: null };

/** `fields` holds equality filters; a null value does not filter. */
function createFeedbackListQuery(
  context: MemberContext,
  cacheKeyPrefix: CacheKey,
  fields: Record<string, string | null>,
): LiveQuery<Feedback> {
  const filters = Object.entries(fields).flatMap(([name, value]) => (value ? where(name, '==', value) : []));
  return {
    cacheKey: { ...cacheKeyPrefix, name: [cacheKeyPrefix.name, ...Object.values(fields)].join('/') },
    schema: feedbackSchema,
    source: queryOrganisation(context, 'feedback', ...filters, orderBy('createdAt', 'desc')),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createReceivedFeedbackQuery(
  context: MemberContext,
  { tone, personId }: FeedbackFilter,
): LiveQuery<Feedback> {
  return createFeedbackListQuery(context, createMemberCacheKey('feedback'), {
    toId: context.memberId,
    fromId: personId,
    tone,
  });
}

export function createGivenFeedbackQuery(
  context: MemberContext,
  { tone, personId }: FeedbackFilter,
): LiveQuery<Feedback> {
  return createFeedbackListQuery(context, createMemberCacheKey('feedback'), {
    toId: personId,
    fromId: context.memberId,
    tone,
  });
}

/** The feedback that colleagues shared with the manager of `reportId`. */
export function createReportFeedbackQuery(
  context: MemberContext,
  reportId: string,
  tone: Tone | null,
): LiveQuery<Feedback> {
  const fields = { toId: reportId, visibility: 'recipient_manager', tone };
  return createFeedbackListQuery(context, createReportCacheKey(reportId, 'feedback'), fields);
}

/** One feedback that the member sent or received. */
export function createFeedbackQuery({ firestore }: MemberContext, feedbackId: string): LiveQuery<Feedback> {
  return {
    cacheKey: createMemberCacheKey(`feedback-item/${feedbackId}`),
    schema: feedbackSchema,
    source: doc(firestore, 'feedback', feedbackId),
  };
}
