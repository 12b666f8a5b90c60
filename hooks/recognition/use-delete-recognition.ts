import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { deleteRecognitionContract, type Recognition } from '@/domain/recognition/recognition';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';
import { createRecognitionFeedQuery, createRecognitionQuery } from '@/lib/recognition/recognition-queries';
import { createTimelineRecognitionQuery } from '@/lib/timeline/timeline-queries';

export function useDeleteRecognition({ id, recipientIds }: Recognition, onDeleted: () => void): Action<void> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async () => {
    await callFunction(session, deleteRecognitionContract, { recognitionId: id });
    onDeleted();
    session.outbox.removeDeliveredItem(id);
    const feedQueries = [null, ...recipientIds].map((recipientId) =>
      createRecognitionFeedQuery(session, recipientId),
    );
    const timelineQueries = recipientIds.map((recipientId) =>
      createTimelineRecognitionQuery(session, recipientId),
    );
    for (const liveQuery of [...feedQueries, ...timelineQueries, createRecognitionQuery(session, id)]) {
      session.liveQueries.getObserver(liveQuery).removeItem(id);
    }
    showToast({ message: 'Recognition deleted' });
  });
}
