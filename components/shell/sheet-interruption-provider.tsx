import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { SheetInterruptionContext } from '@/context/sheet-context';
import { useToast } from '@/context/toast-context';

const INTERRUPTION_MESSAGE = 'Something changed while that was open. This is the latest.';

/** Wraps one screen, and shows a toast when a change made elsewhere removes one of its open sheets. */
export function SheetInterruptionProvider({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const lastActionTimeRef = useRef(0);
  const [interruptionCount, setInterruptionCount] = useState(0);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ type }) => {
        if (type === 'added') lastActionTimeRef.current = Date.now();
      }),
    [queryClient],
  );

  // An effect, so that a sheet that unmounts together with its screen shows nothing.
  useEffect(() => {
    if (interruptionCount > 0) showToast({ message: INTERRUPTION_MESSAGE, tone: 'info', isFallback: true });
  }, [interruptionCount, showToast]);

  function reportInterruption(openedAt: number): void {
    // An action that started in the sheet may be the cause, and reports its own outcome.
    if (lastActionTimeRef.current < openedAt) setInterruptionCount((count) => count + 1);
  }

  return <SheetInterruptionContext value={reportInterruption}>{children}</SheetInterruptionContext>;
}
