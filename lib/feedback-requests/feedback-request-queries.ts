import { doc, orderBy, where } from 'firebase/firestore';

import { feedbackRequestSchema, type FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import type { Feedback } from '@/domain/feedback/feedback';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

const SENT_PAGE_SIZE = 40;

/** The requests that wait for the member's answer. */
export function createIncomingRequestsQuery(context: MemberContext): LiveQuery<FeedbackRequest> {
  return {
    cacheKey: createMemberCacheKey('feedback-requests/incoming'),
    schema: feedbackRequestSchema,
    source: queryOrganisation(
      context,
      'feedbackRequests',
      where('responderId', '==', context.memberId),
      where('status', '==', 'pending'),
      orderBy('createdAt', 'desc'),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createSentRequestsQuery(context: MemberContext): LiveQuery<FeedbackRequest> {
  return {
    cacheKey: createMemberCacheKey('feedback-requests/sent'),
    schema: feedbackRequestSchema,
    source: queryOrganisation(
      context,
      'feedbackRequests',
      where('requesterId', '==', context.memberId),
      orderBy('createdAt', 'desc'),
    ),
    pageSize: SENT_PAGE_SIZE,
  };
}

export function createRequestQuery(
  { firestore }: MemberContext,
  requestId: string,
): LiveQuery<FeedbackRequest> {
  return {
    cacheKey: createMemberCacheKey(`feedback-request/${requestId}`),
    schema: feedbackRequestSchema,
    source: doc(firestore, 'feedbackRequests', requestId),
  };
}

/** The request that `feedback` answers, if any. The rules deny it to a manager who shares the feedback. */
export function createAnsweredRequestQuery(
  context: MemberContext,
  { id, fromId, toId }: Feedback,
): LiveQuery<FeedbackRequest> {
  return {
    cacheKey: createMemberCacheKey(`feedback-requests/answered-by/${id}`),
    schema: feedbackRequestSchema,
    source: queryOrganisation(
      context,
      'feedbackRequests',
      where('requesterId', '==', toId),
      where('responderId', '==', fromId),
      where('feedbackId', '==', id),
    ),
  };
}
