import { useEffect, useEffectEvent, useState } from 'react';

export const SHEET_TRANSITION_MS = 220;

// iOS cannot present a view controller until UIKit has removed the previous one, which follows the unmount.
const NATIVE_DISMISSAL_MS = 80;

type SheetPhase = 'mounted' | 'dismissing' | 'closed';

/** Returns whether the sheet is mounted: it stays so through its exit transition, and `onClosed` follows. */
export function useSheetPresence(visible: boolean, onClosed?: () => void): boolean {
  const [phase, setPhase] = useState<SheetPhase>('closed');
  if (visible && phase !== 'mounted') setPhase('mounted');

  const finishClosing = useEffectEvent(() => {
    setPhase('closed');
    onClosed?.();
  });

  useEffect(() => {
    if (visible || phase === 'closed') return;
    const timer =
      phase === 'mounted'
        ? setTimeout(() => setPhase('dismissing'), SHEET_TRANSITION_MS)
        : setTimeout(() => finishClosing(), NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [visible, phase]);

  return phase === 'mounted';
}
