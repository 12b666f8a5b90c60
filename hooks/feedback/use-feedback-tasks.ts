import type { Href } from 'expo-router';

import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { getAnswerHref, useIncomingRequests } from '@/hooks/feedback-requests/use-incoming-requests';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useQueuedItems } from '@/hooks/outbox/use-outbox-items';
import { requestFeedbackOperation } from '@/lib/feedback-requests/feedback-request-operations';
import { createIncomingRequestsQuery } from '@/lib/feedback-requests/feedback-request-queries';
import { replyToFeedbackOperation, sendFeedbackOperation } from '@/lib/feedback/feedback-operations';
import type { OutboxItem } from '@/lib/outbox/outbox-operation';

function toUnsentTasks({ id, refusal }: OutboxItem, subject: string, href: Href): HomeTask[] {
  if (!refusal) return [];
  return [{ id, kind: 'unsent', title: `${subject} wasn’t sent`, subtitle: getReasonMessage(refusal), href }];
}

/** Returns the refused items that are not visible on Home, then the requests that await an answer. */
export function useFeedbackTasks(): HomeTaskList {
  const queuedFeedback = useQueuedItems(sendFeedbackOperation);
  const queuedReplies = useQueuedItems(replyToFeedbackOperation);
  const queuedRequests = useQueuedItems(requestFeedbackOperation);
  const requests = useIncomingRequests();
  const { status, refresh } = useLiveQuery(createIncomingRequestsQuery(useSession()));

  const tasks = [
    ...queuedFeedback.flatMap((item) => toUnsentTasks(item, 'Your feedback', '/feedback?tab=given')),
    ...queuedReplies.flatMap((item) =>
      toUnsentTasks(item, 'Your reply', `/feedback/${item.payload.feedbackId}`),
    ),
    ...queuedRequests.flatMap((item) => toUnsentTasks(item, 'Your request', '/feedback?tab=requests')),
    ...requests.map((request): HomeTask => ({
      id: request.id,
      kind: 'feedback_request',
      title: `${getFirstName(request.requester)} asked for feedback`,
      subtitle: getExcerpt(request.topic),
      memberId: request.requesterId,
      href: getAnswerHref(request),
    })),
  ];
  return { status, tasks, refresh };
}
