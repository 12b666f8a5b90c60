import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { useDiscardItem } from '@/hooks/outbox/use-discard-item';
import { useQueuedItem } from '@/hooks/outbox/use-outbox-items';
import { useIsOnline } from '@/hooks/session/use-session-state';
import type { OutboxItem } from '@/lib/outbox/outbox-operation';

interface DeliveryStatusProps {
  itemId: string;
  /** Offered once the server has refused the item. */
  onEdit: () => void;
}

function QueuedItemStatus({ item, onEdit }: { item: OutboxItem; onEdit: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const discardItem = useDiscardItem();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.container}>
      {item.refusal && (
        <Notice tone="error" icon="error-outline" title="Not sent" message={getReasonMessage(item.refusal)} />
      )}
      <View style={styles.row}>
        {item.refusal ? (
          <Button label="Edit" icon="edit" variant="secondary" compact onPress={onEdit} />
        ) : (
          <Badge
            label={isOnline ? 'Sending' : 'Waiting to send'}
            icon="schedule"
            tone="warning"
            style={styles.badge}
          />
        )}
        <Button label="Discard" variant="ghost" compact onPress={() => setIsConfirming(true)} />
      </View>
      <ConfirmSheet
        visible={isConfirming}
        title="Discard this?"
        message="It hasn’t been sent, and what you wrote will be deleted."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => discardItem.run(item.id)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** Shows that an outbox item is pending or refused, and nothing once it is delivered. */
export function DeliveryStatus({ itemId, onEdit }: DeliveryStatusProps): ReactElement | null {
  const item = useQueuedItem(itemId);
  return item ? <QueuedItemStatus key={item.id} item={item} onEdit={onEdit} /> : null;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  badge: { alignSelf: 'center' },
});
