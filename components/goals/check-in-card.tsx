import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dates/format-date';
import type { CheckIn } from '@/domain/goals/check-in';
import { formatKeyResultValue } from '@/domain/goals/format-key-result';
import type { KeyResult } from '@/domain/goals/key-result';
import { useNow } from '@/hooks/dates/use-now';

import { STATUS_APPEARANCES } from './goal-appearance';

interface CheckInCardProps {
  checkIn: CheckIn;
  keyResults: readonly KeyResult[];
}

export function CheckInCard({ checkIn, keyResults }: CheckInCardProps): ReactElement {
  const { id, status, values, note, progress, checkedInAt } = checkIn;
  const time = formatTimestamp(checkedInAt, useNow());
  const valueLines = keyResults.flatMap((keyResult) => {
    const value = values[keyResult.id];
    return value === undefined ? [] : [`${keyResult.title}: ${formatKeyResultValue(keyResult, value)}`];
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge {...STATUS_APPEARANCES[status]} />
        <Text variant="caption" tone="secondary">
          {progress === null ? time : `${progress}% · ${time}`}
        </Text>
      </View>
      {note !== '' && <ExpandableText key={id} text={note} />}
      {valueLines.length > 0 && (
        <Text variant="caption" tone="secondary">
          {valueLines.join('\n')}
        </Text>
      )}
      <DeliveryStatus itemId={id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
