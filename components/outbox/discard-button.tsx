import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDiscardItem } from '@/hooks/outbox/use-discard-item';
import { useAttemptStatus } from '@/hooks/outbox/use-outbox-items';

export function DiscardButton({ itemId }: { itemId: string }): ReactElement {
  const discardItem = useDiscardItem();
  const hasDeliveryAttempt = useAttemptStatus(itemId) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Discard" variant="ghost" compact onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Discard this?"
        message={
          hasDeliveryAttempt
            ? 'It may already have arrived. Discarding stops us trying and removes it from this phone, but can’t take it back.'
            : 'It hasn’t been sent, and what you wrote will be deleted.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => discardItem.run(itemId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
