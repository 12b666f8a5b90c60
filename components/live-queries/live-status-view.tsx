import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/session/use-session-state';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';

interface LiveStatusViewProps {
  status: LiveQueryStatus;
  onRetry: () => unknown;
  skeleton?: ReactElement;
  /** Shown for `ready`. The default says that the content no longer exists. */
  empty?: ReactElement;
}

/** What a screen shows while a live query has nothing to render. */
export function LiveStatusView({ status, onRetry, skeleton, empty }: LiveStatusViewProps): ReactElement {
  const isOnline = useIsOnline();

  if (status === 'ready' && empty) return empty;
  if (status === 'ready' || status === 'denied') {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title="This isn’t available"
        message="It may have been removed, or it’s no longer shared with you."
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Not on this phone yet"
        message="This will load as soon as you’re back online."
      />
    );
  }
  return status === 'loading' ? (skeleton ?? <ListSkeleton />) : <ErrorState onRetry={onRetry} />;
}
