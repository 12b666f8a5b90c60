import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import type { Cycle, CycleParticipants } from '@/domain/cycles/cycle';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createAdminCycleQuery, createParticipantsQuery } from '@/lib/cycles/cycle-queries';

export interface LoadedCycle {
  cycle: Cycle;
  participants: CycleParticipants;
}

interface CycleLoaderProps {
  cycleId: string;
  children: (loadedCycle: LoadedCycle) => ReactElement;
}

/** Renders an admin's screen once the cycle and its participants are available. */
export function CycleLoader({ cycleId, children }: CycleLoaderProps): ReactElement {
  const session = useSession();
  const cycle = useLiveDocument(createAdminCycleQuery(session, cycleId));
  const participants = useLiveDocument(createParticipantsQuery(session, cycleId));

  if (cycle.document && participants.document) {
    return children({ cycle: cycle.document, participants: participants.document });
  }
  return (
    <Screen title="Review cycle">
      <LiveStatusView
        status={cycle.document ? participants.status : cycle.status}
        onRetry={() => Promise.all([cycle.refresh(), participants.refresh()])}
        skeleton={<CardSkeleton />}
      />
    </Screen>
  );
}
