import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getReasonMessage, isDeliveryUnknown } from '@/domain/errors/reason-messages';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useAttemptStatus, useQueuedItem, useRetryableCount } from '@/hooks/outbox/use-outbox-items';
import { STALLED_MESSAGE } from '@/hooks/outbox/use-unsent-items';
import { useIsOnline } from '@/hooks/session/use-session-state';
import type { OutboxItem } from '@/lib/outbox/outbox-operation';

import { DiscardButton } from './discard-button';

interface DeliveryStatusProps {
  itemId: string;
  /** Offered once the server has refused the item. */
  onEdit?: () => void;
}

function QueuedItemStatus({ item, onEdit }: { item: OutboxItem; onEdit?: () => void }): ReactElement {
  const { id, refusal } = item;
  const { outbox } = useSession();
  const isOnline = useIsOnline();
  const isStalled = useAttemptStatus(id) === 'stalled' && isOnline;
  const canRetry = useRetryableCount([id]) > 0;
  const retry = useAction(() => outbox.retry(id), { failureMessage: STORAGE_FAILURE_MESSAGE });

  return (
    <View style={styles.container}>
      {refusal && (
        <Notice
          tone="error"
          icon="error-outline"
          title={isDeliveryUnknown(refusal) ? 'May not have arrived' : 'Not sent'}
          message={getReasonMessage(refusal)}
        />
      )}
      {isStalled && <Notice tone="warning" icon="schedule" title="Still sending" message={STALLED_MESSAGE} />}
      <View style={styles.row}>
        {refusal && onEdit && (
          <Button
            label={canRetry ? 'Edit' : 'Finish editing'}
            icon="edit"
            variant="secondary"
            compact
            onPress={onEdit}
          />
        )}
        {(refusal || isStalled) && canRetry && (
          <Button label="Try again" variant="secondary" compact onPress={() => retry.run()} />
        )}
        {!refusal && !isStalled && (
          <Badge
            label={isOnline ? 'Sending' : 'Waiting to send'}
            icon="schedule"
            tone="warning"
            style={styles.badge}
          />
        )}
        <View style={styles.discard}>
          {!outbox.describeItem(item)?.isSyncMarker && <DiscardButton itemId={id} />}
        </View>
      </View>
    </View>
  );
}

/** Shows that an outbox item is pending, stalled or refused, and nothing once it is delivered. */
export function DeliveryStatus({ itemId, onEdit }: DeliveryStatusProps): ReactElement | null {
  const item = useQueuedItem(itemId);
  return item ? <QueuedItemStatus key={item.id} item={item} onEdit={onEdit} /> : null;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  badge: { alignSelf: 'center' },
  discard: { marginLeft: 'auto' },
});
