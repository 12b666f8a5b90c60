import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Cycle } from '@/domain/cycles/cycle';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { formatCount } from '@/domain/text/format-count';
import type { Action } from '@/hooks/actions/use-action';

function describeLaunchProgress(progress: Cycle['launchProgress']): string {
  if (!progress) return 'Getting ready…';
  if (progress.createdCount === progress.totalCount) return 'Telling the reviewers…';
  return `${progress.createdCount.toLocaleString('en-GB')} of ${formatCount(progress.totalCount, 'review')} assigned`;
}

export function LaunchingCycle({ cycle, launch }: { cycle: Cycle; launch: Action<void> }): ReactElement {
  const { launchProgress } = cycle;

  return (
    <Screen
      title={cycle.name}
      subtitle={formatCycleDates(cycle)}
      footer={
        !launch.isPending && <Button label="Resume launch" icon="refresh" onPress={() => launch.run()} />
      }
    >
      <EmptyState
        icon="rocket-launch"
        title={launch.isPending ? 'Launching…' : 'The launch hasn’t finished'}
        message={
          launch.isPending
            ? 'You can leave this screen. The launch carries on.'
            : 'If the progress has stopped, resume it. Nobody gets a review twice.'
        }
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
