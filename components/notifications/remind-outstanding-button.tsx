import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { Cycle } from '@/domain/cycles/cycle';
import { useRemindOutstanding } from '@/hooks/notifications/use-remind-outstanding';

/** For an admin's view of an open cycle. */
export function RemindOutstandingButton({ cycle }: { cycle: Cycle }): ReactElement {
  const { run, isPending, isSentToday, reachSummary } = useRemindOutstanding(cycle);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function sendReminder(): Promise<void> {
    await run();
    setIsSheetVisible(false);
  }

  return (
    <>
      <Button
        label={isSentToday ? 'Reminder sent today' : 'Remind outstanding'}
        icon={isSentToday ? 'check' : 'notifications-none'}
        variant="secondary"
        disabled={isSentToday}
        loading={isPending && !isSheetVisible}
        onPress={() => setIsSheetVisible(true)}
      />
      {reachSummary && <Notice inline icon="campaign" message={reachSummary} />}
      <ConfirmSheet
        visible={isSheetVisible}
        title="Send a reminder?"
        message="Everyone with something still to do gets one notification. You can send one reminder a day."
        confirmLabel="Send reminder"
        onConfirm={sendReminder}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
