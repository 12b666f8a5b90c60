import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { IsScreenFocusedContext } from '@/context/screen-focus-context';

export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactElement {
  return <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>;
}
