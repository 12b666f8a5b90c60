import { useState, type ReactElement } from 'react';

import { CloseCycleSheet } from '@/components/cycles/close-cycle-sheet';
import { ApproveAllButton } from '@/components/nominations/approve-all-button';
import { RemindOutstandingButton } from '@/components/notifications/remind-outstanding-button';
import { Button } from '@/components/ui/button';
import { CardSkeleton } from '@/components/ui/skeleton';
import type { Cycle } from '@/domain/cycles/cycle';
import { findNextStep, listStages } from '@/domain/cycles/cycle-stage';
import { useCycleProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useToday } from '@/hooks/dates/use-now';

import { StepCard } from './step-card';

/** The stage of an open cycle, and the admin's next step. */
export function StageCard({ cycle }: { cycle: Cycle }): ReactElement | null {
  const { data: progress, isFetching } = useCycleProgress(cycle);
  const today = useToday();
  const [isClosing, setIsClosing] = useState(false);
  // The completion card says why the figures are missing.
  if (!progress) return isFetching ? <CardSkeleton /> : null;

  const { action, ...step } = findNextStep(cycle, progress, today);
  const isComplete = progress.overall.submittedCount === progress.overall.totalCount;
  return (
    <StepCard stages={listStages(cycle.settings)} {...step}>
      {action === 'approve' && <ApproveAllButton cycle={cycle} />}
      {action === 'close' && <Button label="Close cycle" icon="lock" onPress={() => setIsClosing(true)} />}
      {!(action === 'close' && isComplete) && <RemindOutstandingButton cycle={cycle} />}
      <CloseCycleSheet visible={isClosing} cycle={cycle} onClose={() => setIsClosing(false)} />
    </StepCard>
  );
}
