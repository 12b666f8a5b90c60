import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StepCard } from '@/components/cycle-progress/step-card';
import { SharingProgress } from '@/components/sharing/sharing-progress';
import { Button } from '@/components/ui/button';
import { canCalibrate } from '@/domain/calibration/calibration';
import type { Cycle } from '@/domain/cycles/cycle';
import { listStages, type CycleStage } from '@/domain/cycles/cycle-stage';
import { useSharingCounts } from '@/hooks/sharing/use-sharing-counts';

const STAGE_TEXTS: Record<Cycle['resultsStage'], { stage: CycleStage; title: string; message: string }> = {
  preparing: {
    stage: 'close',
    title: 'Preparing results',
    message: 'This finishes on its own, even if you close the app.',
  },
  calibrating: {
    stage: 'calibrate',
    title: 'Next: calibrate ratings',
    message:
      'Compare ratings across teams. Nobody sees their results until you finish and their manager shares them.',
  },
  sharing: {
    stage: 'share',
    title: 'Managers are sharing results',
    message: 'Each writes a summary and shares it. You can share whatever remains, except your own.',
  },
  released: {
    stage: 'share',
    title: 'Results are out',
    message: 'Everyone can read the reviews about them.',
  },
};

function SharingStep({ cycle }: { cycle: Cycle }): ReactElement {
  const { data: counts } = useSharingCounts(cycle);

  return (
    <>
      {counts && <SharingProgress cycle={cycle} counts={counts} />}
      <Button
        label="Track sharing"
        variant={cycle.resultsStage === 'sharing' ? 'primary' : 'secondary'}
        onPress={() => router.navigate(`/cycles/${cycle.id}/sharing`)}
      />
    </>
  );
}

/** The stage of a closed cycle, and the admin's next step. */
export function ClosedCycleSteps({ cycle }: { cycle: Cycle }): ReactElement {
  const { id, settings, resultsStage } = cycle;
  const hasSharingStarted = resultsStage === 'sharing' || resultsStage === 'released';

  return (
    <StepCard
      stages={settings.release === 'by_manager' ? listStages(settings) : undefined}
      {...STAGE_TEXTS[resultsStage]}
    >
      {hasSharingStarted && (settings.release === 'by_manager' || settings.hasAcknowledgement) && (
        <SharingStep cycle={cycle} />
      )}
      {canCalibrate(cycle) && (
        <Button
          label="Open calibration"
          icon="tune"
          variant={hasSharingStarted ? 'secondary' : 'primary'}
          onPress={() => router.navigate(`/cycles/${id}/calibration`)}
        />
      )}
    </StepCard>
  );
}
