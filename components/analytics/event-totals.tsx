import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { sumWeeks, type Analytics, type Direction, type EventKind } from '@/domain/analytics/analytics';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { describeChange, formatNumber } from '@/domain/analytics/format-analytics';

import { DIRECTION_LABELS, DIRECTIONS, EVENT_KINDS, EVENT_SERIES } from './event-series';

type EventTotalsProps = Pick<Analytics, 'weeks' | 'previousCounts'>;
type TotalProps = EventTotalsProps & { kind: EventKind; direction: Direction };

function ChangeBadge({ change }: { change: number }): ReactElement {
  const label = formatNumber(Math.abs(change));
  if (change > 0) return <Badge label={label} tone="success" icon="arrow-upward" style={styles.badge} />;
  if (change < 0) return <Badge label={label} icon="arrow-downward" style={styles.badge} />;
  return <Badge label="Same" style={styles.badge} />;
}

function Total({ weeks, previousCounts, kind, direction }: TotalProps): ReactElement {
  const count = sumWeeks(weeks, kind, direction);
  const change = count - previousCounts[kind][direction];

  return (
    <View
      accessible
      aria-label={`${EVENT_SERIES[kind].label} ${direction}: ${formatNumber(count)}, ${describeChange(change)}`}
    >
      <Text variant="caption" tone="secondary">
        {DIRECTION_LABELS[direction]}
      </Text>
      <View style={styles.figures}>
        <Text variant="largeTitle" style={styles.count}>
          {formatNumber(count)}
        </Text>
        <ChangeBadge change={change} />
      </View>
    </View>
  );
}

export function EventTotals(props: EventTotalsProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.cards}>
        {EVENT_KINDS.map((kind) => (
          <Card key={kind} style={styles.card}>
            <View style={styles.title}>
              <Icon name={EVENT_SERIES[kind].icon} size={18} color={EVENT_SERIES[kind].color} />
              <Text role="heading" variant="label">
                {EVENT_SERIES[kind].label}
              </Text>
            </View>
            {DIRECTIONS.map((direction) => (
              <Total key={direction} {...props} kind={kind} direction={direction} />
            ))}
          </Card>
        ))}
      </View>
      <Text variant="caption" tone="secondary" align="center">
        Last {WINDOW_DAY_COUNT} days, compared with the {WINDOW_DAY_COUNT} before
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  // The cards stack when large text or large numbers need more than half of the width.
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, minWidth: '47%', gap: spacing.sm, paddingHorizontal: 14 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
  count: { fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums'] },
  badge: { alignSelf: 'center', gap: 2, paddingHorizontal: spacing.sm },
});
