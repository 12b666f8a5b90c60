import { orderBy, where } from 'firebase/firestore';

import { feedbackRequestSchema, type FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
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
