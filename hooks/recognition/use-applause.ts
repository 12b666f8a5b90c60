import { useSession } from '@/context/session-context';
import { getApplauseId, type Recognition } from '@/domain/recognition/recognition';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { applaudOperation } from '@/lib/recognition/recognition-operations';

interface Applause {
  count: number;
  hasApplauded: boolean;
  applaud: () => Promise<boolean>;
}

export function useApplause({ id: recognitionId, applauderIds }: Recognition): Applause {
  const { outbox, memberId } = useSession();
  const applauseId = getApplauseId(recognitionId, memberId);
  const isCounted = applauderIds.includes(memberId);
  const isOptimistic = useOptimisticItem(applaudOperation, applauseId) !== undefined && !isCounted;
  const { run } = useAction(() => outbox.enqueue(applaudOperation, { recognitionId }, applauseId), {
    failureMessage: STORAGE_FAILURE_MESSAGE,
  });

  return {
    count: applauderIds.length + Number(isOptimistic),
    hasApplauded: isCounted || isOptimistic,
    applaud: run,
  };
}
