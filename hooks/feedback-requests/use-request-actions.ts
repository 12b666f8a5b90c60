import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { withdrawFeedbackRequestContract } from '@/domain/feedback-requests/feedback-request';
import { STORAGE_FAILURE_MESSAGE, useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';
import {
  declineFeedbackRequestOperation,
  reopenFeedbackRequestOperation,
} from '@/lib/feedback-requests/feedback-request-operations';

/** The action's input is true to decline the request, and false to undo that. */
export function useSetDeclined(requestId: string, onChanged: (isDeclined: boolean) => void): Action<boolean> {
  const { outbox } = useSession();

  return useAction(
    async (isDeclined: boolean) => {
      // Both operations use one item id, so an Undo replaces a decline that has not been sent.
      const operation = isDeclined ? declineFeedbackRequestOperation : reopenFeedbackRequestOperation;
      await outbox.enqueue(operation, { requestId }, `decline_${requestId}`);
      onChanged(isDeclined);
    },
    { failureMessage: STORAGE_FAILURE_MESSAGE },
  );
}

export function useWithdrawRequest(batchId: string, onWithdrawn: () => void): Action<void> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async () => {
    await callFunction(session, withdrawFeedbackRequestContract, { batchId });
    onWithdrawn();
    showToast({ message: 'Request withdrawn' });
  });
}
