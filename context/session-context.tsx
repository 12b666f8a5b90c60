import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { MemberSession } from '@/stores/member-session';
import { SessionController } from '@/stores/session-controller';

import { useServices } from './services-context';

const SessionControllerContext = createContext<SessionController | null>(null);

export const MemberSessionContext = createContext<MemberSession | null>(null);

export function SessionControllerProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [controller] = useState(() => new SessionController(services));
  // By default React Query pauses requests while offline; the app reports the failure instead.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
      }),
  );

  useEffect(() => {
    controller.start().catch(services.crashReporter.reportError);
    const unsubscribeFromSession = controller.store.subscribe(({ session }) => {
      if (!session) queryClient.clear();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // React Query has no focus events on a phone. With them it stops polling in the background and refetches on return.
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') controller.resumeOutbox();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromSession();
      controller.stop();
      queryClient.clear();
    };
  }, [controller, queryClient, services]);

  return (
    <SessionControllerContext value={controller}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionControllerContext>
  );
}

export function useSessionController(): SessionController {
  const controller = use(SessionControllerContext);
  if (!controller) throw new Error('useSessionController requires a SessionControllerProvider');
  return controller;
}

/** Available on every route under `app/(member)`. */
export function useSession(): MemberSession {
  const session = use(MemberSessionContext);
  if (!session) throw new Error('useSession requires a MemberSessionContext provider');
  return session;
}
