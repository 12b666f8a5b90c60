import { useSession } from '@/context/session-context';
import type { Recognition } from '@/domain/recognition/recognition';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { prependOptimisticItems } from '@/lib/outbox/prepend-optimistic-items';
import { sendRecognitionOperation } from '@/lib/recognition/recognition-operations';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';

/** Includes the member's own recognition that is still in the outbox. */
export function useRecognitionFeed(recipientId: string | null): LiveQueryResult<Recognition> {
  const session = useSession();
  const result = useLiveQuery(createRecognitionFeedQuery(session, recipientId));
  const optimisticRecognition = useOptimisticItems(sendRecognitionOperation)
    .filter(({ payload }) => recipientId === null || payload.recipientIds.includes(recipientId))
    .map(({ id, payload, createdAt }) => ({
      ...payload,
      id,
      orgId: session.orgId,
      fromId: session.memberId,
      recipientCount: payload.recipientIds.length,
      applauderIds: [],
      createdAt,
    }));

  return { ...result, items: prependOptimisticItems(result.items, optimisticRecognition) };
}
