import type { Href } from 'expo-router';

import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import { isAvailableMember } from '@/domain/members/member';
import { useAreMembersLoaded, useMembersById } from '@/hooks/directory/use-directory';
import { useLiveDocument, useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { declineFeedbackRequestOperation } from '@/lib/feedback-requests/feedback-request-operations';
import {
  createIncomingRequestsQuery,
  createRequestQuery,
} from '@/lib/feedback-requests/feedback-request-queries';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';

export type IncomingRequest = FeedbackRequest & { requester: DirectoryMember };

/** Omits requests whose answer is in the outbox, and those from members who can no longer receive one. */
export function useIncomingRequests(): LiveQueryResult<IncomingRequest> {
  const result = useLiveQuery(createIncomingRequestsQuery(useSession()));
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
  const { items } = useLiveQuery(requestId ? createIncomingRequestsQuery(session) : null);
  return items.find(({ id }) => id === requestId) ?? document;
}

export function getAnswerHref({ id, requesterId }: FeedbackRequest): Href {
  return { pathname: '/feedback/give', params: { recipientId: requesterId, requestId: id } };
}
