import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createCycleQuery } from '@/lib/reviews/review-queries';

interface MemberCycleLoaderProps {
  cycleId: string;
  /** The screen's title until the cycle is available. */
  title: string;
  children: (cycle: Cycle) => ReactElement;
}

/** Renders a screen once a cycle that the member may read is available. */
export function MemberCycleLoader({ cycleId, title, children }: MemberCycleLoaderProps): ReactElement {
  const { status, document: cycle, refresh } = useLiveDocument(createCycleQuery(useSession(), cycleId));
  if (cycle) return children(cycle);

  return (
    <Screen title={title}>
      <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton />} />
    </Screen>
  );
}
