import type { ReactElement, ReactNode } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { useIsDirectoryComplete } from '@/hooks/directory/use-directory';
import { useIsOnline } from '@/hooks/session/use-session-state';

interface DirectoryGuardProps {
  showBack: boolean;
  children: ReactNode;
}

/** Delays a screen until every member is loaded, so that it never lists or counts only some of them. */
export function DirectoryGuard({ showBack, children }: DirectoryGuardProps): ReactElement {
  const isOnline = useIsOnline();
  if (useIsDirectoryComplete()) return <>{children}</>;

  // The directory retries by itself, so this view never offers a retry.
  return (
    <Screen title={isOnline ? 'Loading colleagues…' : undefined} showBack={showBack}>
      <LiveStatusView status="loading" onRetry={() => undefined} />
    </Screen>
  );
}
