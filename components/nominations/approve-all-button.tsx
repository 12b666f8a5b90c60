import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { approveWaitingNominationsContract } from '@/domain/nominations/nomination-contracts';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { useRefreshProgress, useSmallPools } from '@/hooks/cycles/use-cycle-statistics';
import { callFunction } from '@/lib/callables/call-function';

import { SmallPoolNotice } from './small-pool-notice';

/** It mounts with the sheet, which refreshes the list. */
function PoolWarnings({ cycle }: { cycle: Cycle }): ReactElement {
  const { waitingSubjectIds } = useSmallPools(cycle);
  return (
    <>
      <SmallPoolNotice subjectIds={waitingSubjectIds} />
      <Notice
        inline
        icon="visibility-off"
        message="Whoever approves can’t be an anonymous peer, so you’re left off any list that names you."
      />
    </>
  );
}

export function ApproveAllButton({ cycle }: { cycle: Cycle }): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const refreshProgress = useRefreshProgress(cycle.id);
  const approveAll = useAction(async () => {
    const { waitingCount } = await callFunction(session, approveWaitingNominationsContract, {
      cycleId: cycle.id,
    });
    setIsConfirming(false);
    void refreshProgress();
    showToast(
      waitingCount === 0
        ? { message: 'Nominations approved' }
        : {
            message: `${formatCount(waitingCount, 'person', 'people')} still waiting for approval`,
            tone: 'info',
          },
    );
  });

  return (
    <>
      <Button label="Approve nominations" icon="done-all" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Approve them all?"
        message="The nominations are approved as they stand, in place of each manager, and every peer is told."
        confirmLabel="Approve all"
        onConfirm={() => approveAll.run()}
        onClose={() => setIsConfirming(false)}
      >
        {cycle.settings.peerReviews === 'pooled' && <PoolWarnings cycle={cycle} />}
      </ConfirmSheet>
    </>
  );
}
