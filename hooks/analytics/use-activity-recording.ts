import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/context/session-context';
import { recordActivity } from '@/lib/analytics/record-activity';

/** Records the member's activity on start and on each return to the foreground. */
export function useActivityRecording(): void {
  const session = useSession();

  useEffect(() => {
    recordActivity(session).catch(session.crashReporter.reportError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') recordActivity(session).catch(session.crashReporter.reportError);
    });
    return () => subscription.remove();
  }, [session]);
}
