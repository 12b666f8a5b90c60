import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isCycleEditable } from '@/domain/cycles/cycle';
import { useLaunchCycle } from '@/hooks/cycles/use-cycle-actions';

import { CycleLoader } from './cycle-loader';
import { DraftCycle } from './draft-cycle';
import { LaunchedCycle } from './launched-cycle';
import { LaunchingCycle } from './launching-cycle';

export function CycleScreen(): ReactElement {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  // The launch action is held here, because the draft's view unmounts before it completes.
  const launch = useLaunchCycle(cycleId);

  return (
    <CycleLoader cycleId={cycleId}>
      {({ cycle, participants }) => {
        if (cycle.launchProgress || (launch.isPending && cycle.status === 'draft')) {
          return <LaunchingCycle cycle={cycle} />;
        }
        if (isCycleEditable(cycle))
          return <DraftCycle cycle={cycle} participants={participants} onLaunch={() => launch.run()} />;
        return <LaunchedCycle cycle={cycle} participants={participants} />;
      }}
    </CycleLoader>
  );
}
