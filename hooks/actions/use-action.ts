import { useMutation } from '@tanstack/react-query';
import { use, useRef } from 'react';

import { InputEventsContext } from '@/context/input-events-context';
import { useServices } from '@/context/services-context';
import { useSessionController } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { RefusalError } from '@/domain/errors/refusal-error';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

export interface ActionOptions {
  /** Shows a refusal beside a field instead of in a toast. */
  onRefusal?: (message: string, error: RefusalError) => void;
  /** Replaces the text of the retry toast. */
  failureMessage?: string;
}

export interface Action<Input> {
  /** Never rejects: resolves to whether the action succeeded. Ignores calls while one is pending. */
  run: (input: Input) => Promise<boolean>;
  isPending: boolean;
  /** For a change on screen that comes from no control in components/ui. */
  dismissRetry: () => void;
}

/**
 * Runs a user's action. A refusal shows its reason, and any other failure shows a toast whose Retry
 * runs `perform` again, so `perform` includes whatever follows success, such as navigation. Any other
 * press or keystroke dismisses Retry, because the screen may no longer show what it would send.
 */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  { onRefusal, failureMessage }: ActionOptions = {},
): Action<Input> {
  const { auth, crashReporter } = useServices();
  const { connectivity } = useSessionController();
  const { showToast } = useToast();
  const { getNextInputSignal } = use(InputEventsContext);
  const { mutateAsync, isPending } = useMutation({ mutationFn: perform });
  // A second tap can arrive before the render in which isPending is true.
  const isRunningRef = useRef(false);
  const retryControllerRef = useRef<AbortController>(undefined);

  function showFailure(error: unknown, retry: () => void, signal: AbortSignal): void {
    if (error instanceof RefusalError) {
      const message = getReasonMessage(error.reasonCode);
      return onRefusal ? onRefusal(message, error) : showToast({ message, tone: 'error' });
    }
    // The session has expired: Sign-in says so, and a retry could not succeed.
    if (getFirebaseErrorCode(error) === 'functions/unauthenticated' && !auth.currentUser) return;
    reportAppFault(crashReporter, error);
    const defaultMessage = connectivity.getState().isOnline
      ? 'We couldn’t confirm that it worked. Please try again.'
      : 'You’re offline. This needs a connection.';
    showToast({
      message: failureMessage ?? defaultMessage,
      tone: 'error',
      action: signal.aborted ? undefined : { label: 'Retry', onPress: retry },
      signal,
    });
  }

  function dismissRetry(): void {
    retryControllerRef.current?.abort();
  }

  async function run(input: Input): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    dismissRetry();
    const retryController = new AbortController();
    retryControllerRef.current = retryController;
    getNextInputSignal().addEventListener('abort', () => retryController.abort());
    const outcome = await mutateAsync(input).then(
      () => null,
      (error: unknown) => ({ error }),
    );
    isRunningRef.current = false;
    if (outcome) showFailure(outcome.error, () => void run(input), retryController.signal);
    return outcome === null;
  }

  return { run, isPending, dismissRetry };
}

export const STORAGE_FAILURE_MESSAGE = 'We couldn’t save that on this phone. Free some space and try again.';
