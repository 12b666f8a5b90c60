import type { Href } from 'expo-router';

import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { FeedbackRequest } from '@/domain/feedback-requests/feedback-request';
import { isAvailableMember } from '@/domain/members/member';
import { STORAGE_FAILURE_MESSAGE, useAction, type Action } from '@/hooks/actions/use-action';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { declineFeedbackRequestOperation } from '@/lib/feedback-requests/feedback-request-operations';
import { createIncomingRequestsQuery } from '@/lib/feedback-requests/feedback-request-queries';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';

export type IncomingRequest = FeedbackRequest & { requester: DirectoryMember };

/** Omits requests whose answer is in the outbox, and those from members who can no longer receive one. */
export function useIncomingRequests(): IncomingRequest[] {
  const { items: requests } = useLiveQuery(createIncomingRequestsQuery(useSession()));
  const membersById = useMembersById();
  const answers = useOptimisticItems(sendFeedbackOperation);
  const declines = useOptimisticItems(declineFeedbackRequestOperation);
  const resolvedIds = new Set([...answers, ...declines].map(({ payload }) => payload.requestId));

  return requests.flatMap((request) => {
    const requester = membersById.get(request.requesterId);
    return requester && isAvailableMember(requester) && !resolvedIds.has(request.id)
      ? { ...request, requester }
      : [];
  });
}

export function useDeclineRequest(): Action<string> {
  const { outbox } = useSession();
  return useAction((requestId: string) => outbox.enqueue(declineFeedbackRequestOperation, { requestId }), {
    failureMessage: STORAGE_FAILURE_MESSAGE,
  });
}

export function getAnswerHref({ id, requesterId }: FeedbackRequest): Href {
  return { pathname: '/feedback/give', params: { recipientId: requesterId, requestId: id } };
}
