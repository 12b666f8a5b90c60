import { useSession, useSessionController } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';

/** Returns a function that reports the progress of a queued item. `subject` is a noun such as "Feedback". */
export function useSentToast(): (subject: string, itemId: string) => void {
  const { connectivity } = useSessionController();
  const { store } = useSession().outbox;
  const { showToast } = useToast();

  return (subject, itemId) => {
    let wasStalled = false;
    const unsubscribe = store.subscribe(showOutcome);

    function showOutcome(): void {
      const { items, deliveredItems, attemptStatusById } = store.getState();
      const item = items.find(({ id }) => id === itemId);
      if (!item || item.refusal) unsubscribe();

      if (item?.refusal) {
        showToast({ message: `${subject} not sent. ${getReasonMessage(item.refusal)}`, tone: 'error' });
      } else if (!item && deliveredItems.some(({ id }) => id === itemId)) {
        showToast({ message: `${subject} sent` });
      } else if (item && !wasStalled && attemptStatusById[itemId] === 'stalled') {
        wasStalled = true;
        showToast({ message: `${subject} is still sending. We’ll keep trying.`, tone: 'warning' });
      }
    }

    const message = connectivity.getState().isOnline
      ? `Sending ${subject.toLowerCase()}…`
      : `${subject} saved. It will send when you’re back online.`;
    showToast({ message, tone: 'info' });
    showOutcome();
  };
}
