import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useWithdrawRequest } from '@/hooks/feedback-requests/use-request-actions';

export function WithdrawButton({ batchId }: { batchId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const withdraw = useWithdrawRequest(batchId, () => setIsConfirming(false));

  return (
    <>
      <Button
        label="Withdraw request"
        variant="secondary"
        compact
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Withdraw this request?"
        message="It disappears for everyone who hasn’t answered. You keep the answers that you already have."
        confirmLabel="Withdraw"
        cancelLabel="Keep waiting"
        destructive
        onConfirm={() => withdraw.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
