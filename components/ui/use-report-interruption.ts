import { use, useEffect, useEffectEvent, useRef } from 'react';

import { SheetInterruptionContext } from '@/context/sheet-context';

/** Reports a sheet that unmounts while `visible`, as when a live update removes the view that holds it. */
export function useReportInterruption(visible: boolean): void {
  const reportInterruption = useEffectEvent(use(SheetInterruptionContext));
  const openedAtRef = useRef<number | null>(null);

  useEffect(() => {
    openedAtRef.current = visible ? Date.now() : null;
  }, [visible]);

  useEffect(
    () => () => {
      if (openedAtRef.current !== null) reportInterruption(openedAtRef.current);
    },
    [],
  );
}
