import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { closeCycleContract } from '@/domain/results/results-contracts';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { useCycleProgress } from '@/hooks/cycles/use-cycle-statistics';
import { callFunction } from '@/lib/callables/call-function';

interface CloseCycleSheetProps {
  visible: boolean;
  cycle: Cycle;
  onClose: () => void;
}

/** It mounts with the sheet, which refreshes the count. */
function UnsubmittedNotice({ cycle }: { cycle: Cycle }): ReactElement {
  const { data: progress, isFetching } = useCycleProgress(cycle);
  if (!progress && isFetching) {
    return (
      <SkeletonGroup>
        <Skeleton height={44} />
      </SkeletonGroup>
    );
  }
  if (!progress)
    return <Notice tone="warning" message="We couldn’t check how many reviews are unsubmitted." />;

  const { submittedCount, totalCount } = progress.overall;
  if (submittedCount === totalCount)
    return <Notice tone="success" icon="check" message="Every review is submitted." />;
  return (
    <Notice
      tone="warning"
      icon="lock"
      message={`${formatCount(totalCount - submittedCount, 'unsubmitted review')} will be locked.`}
    />
  );
}

export function CloseCycleSheet({ cycle, ...sheetProps }: CloseCycleSheetProps): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const closeCycle = useAction(async () => {
    await callFunction(session, closeCycleContract, { cycleId: cycle.id });
    sheetProps.onClose();
    showToast({ message: 'Cycle closed. Results are out.' });
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Close this cycle?"
      message="Results are released: everyone can read the reviews about them. A closed cycle can’t be reopened."
      confirmLabel="Close and release results"
      destructive
      onConfirm={() => closeCycle.run()}
    >
      <UnsubmittedNotice cycle={cycle} />
    </ConfirmSheet>
  );
}
