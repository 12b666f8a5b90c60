import { useRef, useState } from 'react';

type PendingPress = { isPending: boolean; handlePress: () => void };

/** Ignores presses until the promise that `onPress` returned has settled. */
export function usePendingPress(onPress: () => unknown): PendingPress {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}
