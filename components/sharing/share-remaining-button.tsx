import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { shareRemainingResultsContract } from '@/domain/sharing/sharing-contracts';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { useReleaseState } from '@/hooks/results/use-subject-results';
import { callFunction } from '@/lib/callables/call-function';

export function ShareRemainingButton({
  cycle,
  pendingCount,
}: {
  cycle: Cycle;
  pendingCount: number;
}): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOwnPending = useReleaseState(cycle, session.memberId).isPending;
  const remainingCount = pendingCount - Number(isOwnPending);
  const shareRemaining = useAction(async () => {
    await callFunction(session, shareRemainingResultsContract, { cycleId: cycle.id });
    setIsConfirming(false);
    showToast({ message: 'Sharing has started. It finishes on its own.' });
  });

  return (
    <>
      {remainingCount > 0 && (
        <>
          <Button
            label="Share all that remain"
            variant="secondary"
            icon="send"
            onPress={() => setIsConfirming(true)}
          />
          <ConfirmSheet
            visible={isConfirming}
            title={`Share with ${formatCount(remainingCount, 'person', 'people')}?`}
            message={`They get their reviews${cycle.settings.hasOverallRating ? ' and final rating' : ''} without a summary, even if their manager is writing one. This can’t be undone.`}
            confirmLabel="Share without summaries"
            destructive
            onConfirm={() => shareRemaining.run()}
            onClose={() => setIsConfirming(false)}
          />
        </>
      )}
      {isOwnPending && (
        <Notice
          inline
          icon="lock"
          message="Your own results are shared by your manager or another admin. If there’s nobody, you get them after everyone else."
        />
      )}
    </>
  );
}
