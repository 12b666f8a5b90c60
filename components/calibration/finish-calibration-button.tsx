import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { navigateBack } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { finishCalibrationContract } from '@/domain/calibration/calibration-contracts';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';
import { callFunction } from '@/lib/callables/call-function';

export function FinishCalibrationButton({
  cycleId,
  unratedCount,
}: {
  cycleId: string;
  unratedCount: number;
}): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveScreen = useFocusedCallback(navigateBack);
  const finishCalibration = useAction(async () => {
    await callFunction(session, finishCalibrationContract, { cycleId });
    setIsConfirming(false);
    leaveScreen();
    showToast({ message: 'Managers can now share results' });
  });

  return (
    <>
      <Button label="Finish calibration" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Let managers share results?"
        message="Managers are told straight away. You can still change a rating until that person’s results are shared."
        confirmLabel="Finish and tell managers"
        onConfirm={() => finishCalibration.run()}
        onClose={() => setIsConfirming(false)}
      >
        {unratedCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(unratedCount, 'person has', 'people have')} no rating.`}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
