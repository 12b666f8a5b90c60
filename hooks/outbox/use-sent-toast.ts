import { useSessionController } from '@/context/session-context';
import { useToast } from '@/context/toast-context';

/** Returns a function that confirms a queued item, such as "Feedback", in words that fit the connection. */
export function useSentToast(): (subject: string) => void {
  const { connectivity } = useSessionController();
  const { showToast } = useToast();

  return (subject) =>
    showToast(
      connectivity.getState().isOnline
        ? { message: `${subject} sent` }
        : { message: `${subject} saved. It will send when you’re back online.`, tone: 'info' },
    );
}
