import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { formatCount, formatInteger } from '@/domain/text/format-count';

function describeLaunchProgress(progress: Cycle['launchProgress']): string {
  if (!progress) return 'Getting ready…';
  if (progress.createdCount === progress.totalCount) return 'Telling the reviewers…';
  return `Reviews assigned for ${formatInteger(progress.createdCount)} of ${formatCount(progress.totalCount, 'person', 'people')}`;
}

export function LaunchingCycle({ cycle }: { cycle: Cycle }): ReactElement {
  const { launchProgress } = cycle;

  return (
    <Screen title={cycle.name} subtitle={formatCycleDates(cycle)}>
      <EmptyState
        icon="rocket-launch"
        title="Launching…"
        message={launchProgress && 'You can leave this screen or close the app. The launch carries on.'}
      />
      <Card>
        <Text variant="label" aria-live="polite">
          {describeLaunchProgress(launchProgress)}
        </Text>
        <ProgressBar
          label="Launch progress"
          progress={launchProgress ? launchProgress.createdCount / launchProgress.totalCount : 0}
        />
      </Card>
    </Screen>
  );
}
