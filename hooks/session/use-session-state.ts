import { useStore } from 'zustand';

import { useSessionController } from '@/context/session-context';
import type { SessionState } from '@/stores/session-controller';

export function useSessionState(): SessionState {
  return useStore(useSessionController().store);
}

export function useIsOnline(): boolean {
  return useStore(useSessionController().connectivity, (state) => state.isOnline);
}
