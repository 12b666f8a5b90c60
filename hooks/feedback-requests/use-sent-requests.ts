import { useSession } from '@/context/session-context';
import { groupRequestsByBatch, type RequestBatch } from '@/domain/feedback-requests/group-requests';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { requestFeedbackOperation } from '@/lib/feedback-requests/feedback-request-operations';
import { createSentRequestsQuery } from '@/lib/feedback-requests/feedback-request-queries';
import { prependOptimisticItems } from '@/lib/outbox/prepend-optimistic-items';

/** Includes the requests that are still in the outbox. */
export function useSentRequests(): LiveQueryResult<RequestBatch> {
  const result = useLiveQuery(createSentRequestsQuery(useSession()));
  const optimisticBatches = useOptimisticItems(requestFeedbackOperation).map(
    ({ id, payload, createdAt }): RequestBatch => ({
      id,
      topic: payload.topic,
      createdAt,
      responses: payload.responderIds.map((responderId) => ({
        responderId,
        status: 'pending',
        feedbackId: null,
      })),
    }),
  );
  return { ...result, items: prependOptimisticItems(groupRequestsByBatch(result.items), optimisticBatches) };
}
