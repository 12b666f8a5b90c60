import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { deleteRecognitionContract } from '@/domain/recognition/recognition';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

export function useDeleteRecognition(): Action<string> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async (recognitionId: string) => {
    await callFunction(session, deleteRecognitionContract, { recognitionId });
    session.outbox.forgetDeliveredItem(recognitionId);
    showToast({ message: 'Recognition deleted' });
  });
}
