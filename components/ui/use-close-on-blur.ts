import { use, useEffect, useEffectEvent } from 'react';

import { IsScreenFocusedContext } from '@/context/screen-focus-context';

/** A Modal stays above every screen, so it would cover the one that a push or a link opens. */
export function useCloseOnBlur(visible: boolean, onClose: () => void): void {
  const isScreenFocused = use(IsScreenFocusedContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (visible && !isScreenFocused) closeSheet();
  }, [visible, isScreenFocused]);
}
