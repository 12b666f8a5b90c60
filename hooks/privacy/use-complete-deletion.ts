import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { completeDeletionContract } from '@/domain/privacy/deletion-request';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

/** The action's input is the member id. */
export function useCompleteDeletion(onCompleted: () => void): Action<string> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async (memberId: string) => {
    await callFunction(session, completeDeletionContract, { memberId });
    onCompleted();
    showToast({ message: 'Their data has been deleted' });
  });
}
