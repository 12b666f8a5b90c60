import { useSession } from '@/context/session-context';
import type { Recognition } from '@/domain/recognition/recognition';
import { useLiveItem, useLiveItemIds } from '@/hooks/live-queries/use-live-items';
import type { LiveListResult } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItem, useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import type { Identified } from '@/lib/live-queries/live-query';
import { prependOptimisticItems } from '@/lib/outbox/prepend-optimistic-items';
import { sendRecognitionOperation } from '@/lib/recognition/recognition-operations';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';

/** Lists the ids in the feed, including the member's own recognition that is still in the outbox. */
export function useRecognitionFeed(recipientId: string | null): LiveListResult<Identified> {
  const result = useLiveItemIds(createRecognitionFeedQuery(useSession(), recipientId));
  const optimisticItems = useOptimisticItems(sendRecognitionOperation).filter(
    ({ payload }) => recipientId === null || payload.recipientIds.includes(recipientId),
  );
  return { ...result, items: prependOptimisticItems(result.items, optimisticItems) };
}

/** Returns one recognition that `useRecognitionFeed(recipientId)` lists. */
export function useFeedRecognition(recipientId: string | null, id: string): Recognition | undefined {
  const session = useSession();
  const recognition = useLiveItem(createRecognitionFeedQuery(session, recipientId), id);
  const outboxItem = useOptimisticItem(sendRecognitionOperation, id);
  if (recognition || !outboxItem) return recognition;

  const { payload, createdAt } = outboxItem;
  return {
    ...payload,
    id,
    orgId: session.orgId,
    fromId: session.memberId,
    recipientCount: payload.recipientIds.length,
    applauderIds: [],
    createdAt,
  };
}
