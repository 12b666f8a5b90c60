import type { Href } from 'expo-router';

import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import { isAvailableMember } from '@/domain/members/member';
import { useAreMembersLoaded, useMembersById } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import {
  usePreviewedQuery,
  type ListExtent,
  type PreviewedResult,
} from '@/hooks/live-queries/use-previewed-query';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { declineFeedbackRequestOperation } from '@/lib/feedback-requests/feedback-request-operations';
import {
  createIncomingRequestsQuery,
  createRequestQuery,
} from '@/lib/feedback-requests/feedback-request-queries';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';

export type IncomingRequest = FeedbackRequest & { requester: DirectoryMember };

function usePendingRequests(isEnabled: boolean, extent: ListExtent): PreviewedResult<FeedbackRequest> {
  const liveQuery = createIncomingRequestsQuery(useSession());
  return usePreviewedQuery(isEnabled ? liveQuery : null, HOME_READ_LIMITS.feedbackRequests, extent);
}

/** Omits requests whose answer is in the outbox, and those from members who can no longer receive one. */
export function useIncomingRequests(extent: ListExtent = 'complete'): PreviewedResult<IncomingRequest> {
  const result = usePendingRequests(true, extent);
  const membersById = useMembersById();
  const areRequestersLoaded = useAreMembersLoaded(result.items.map(({ requesterId }) => requesterId));
  const answers = useOptimisticItems(sendFeedbackOperation);
  const declines = useOptimisticItems(declineFeedbackRequestOperation);
  const resolvedIds = new Set([...answers, ...declines].map(({ payload }) => payload.requestId));

  const items = result.items.flatMap((request) => {
    const requester = membersById.get(request.requesterId);
    return requester && isAvailableMember(requester) && !resolvedIds.has(request.id)
      ? { ...request, requester }
      : [];
  });
  return { ...result, items, status: areRequestersLoaded ? result.status : 'loading' };
}

/** Returns a request of any status. Offline, only the stored list of pending ones may have it. */
export function useIncomingRequest(requestId: string | null): FeedbackRequest | undefined {
  const session = useSession();
  const { document } = useLiveDocument(requestId ? createRequestQuery(session, requestId) : null);
  const { items } = usePendingRequests(requestId !== null, 'complete');
  return items.find(({ id }) => id === requestId) ?? document;
}

export function getAnswerHref({ id, requesterId }: FeedbackRequest): Href {
  return { pathname: '/feedback/give', params: { recipientId: requesterId, requestId: id } };
}
