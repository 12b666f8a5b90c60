import { useSession } from '@/context/session-context';
import type { Feedback } from '@/domain/feedback/feedback';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItems } from '@/hooks/outbox/use-outbox-items';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';
import { createGivenFeedbackQuery, type FeedbackFilter } from '@/lib/feedback/feedback-queries';
import { prependOptimisticItems } from '@/lib/outbox/prepend-optimistic-items';

/** Includes the feedback that is still in the outbox. */
export function useGivenFeedback(filter: FeedbackFilter): LiveQueryResult<Feedback> {
  const session = useSession();
  const result = useLiveQuery(createGivenFeedbackQuery(session, filter));
  const optimisticFeedback = useOptimisticItems(sendFeedbackOperation)
    .map(({ id, payload, createdAt }) => ({
      ...payload,
      id,
      orgId: session.orgId,
      fromId: session.memberId,
      createdAt,
    }))
    .filter(({ tone }) => filter.tone === null || tone === filter.tone)
    .filter(({ toId }) => filter.personId === null || toId === filter.personId);

  return { ...result, items: prependOptimisticItems<Feedback>(result.items, optimisticFeedback) };
}
