import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import {
  EVENT_KINDS,
  sumWeeks,
  type Analytics,
  type Direction,
  type EventKind,
} from '@/domain/analytics/analytics';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import { describeChange } from '@/domain/analytics/format-analytics';
import { formatInteger } from '@/domain/text/format-count';

import { DIRECTION_LABELS, DIRECTIONS, EVENT_SERIES } from './event-series';

type EventFigures = Pick<Analytics, 'weeks' | 'previousCounts'>;
type EventTotalsProps = EventFigures & { isOrganisation: boolean };
type TotalProps = EventFigures & { kind: EventKind; direction: Direction; label: string };

function ChangeBadge({ change }: { change: number }): ReactElement {
  const label = formatInteger(Math.abs(change));
  if (change > 0) return <Badge label={label} tone="success" icon="arrow-upward" style={styles.badge} />;
  if (change < 0) return <Badge label={label} icon="arrow-downward" style={styles.badge} />;
  return <Badge label="Same" style={styles.badge} />;
}

function Total({ weeks, previousCounts, kind, direction, label }: TotalProps): ReactElement {
  const count = sumWeeks(weeks, kind, direction);
  const change = count - previousCounts[kind][direction];

  return (
    <View
      accessible
      aria-label={`${EVENT_SERIES[kind].label} ${label.toLowerCase()}: ${formatInteger(count)}, ${describeChange(change)}`}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <View style={styles.figures}>
        <Text variant="largeTitle" style={styles.count}>
          {formatInteger(count)}
        </Text>
        <ChangeBadge change={change} />
      </View>
    </View>
  );
}

export function EventTotals({ isOrganisation, ...figures }: EventTotalsProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader
        title={`Last ${WINDOW_DAY_COUNT} days`}
        subtitle={`Compared with the ${WINDOW_DAY_COUNT} days before`}
      />
      <View style={styles.cards}>
        {EVENT_KINDS.map((kind) => (
          <Card key={kind} style={styles.card}>
            <View style={styles.title}>
              <Icon name={EVENT_SERIES[kind].icon} size={18} color={EVENT_SERIES[kind].color} />
              <Text role="heading" variant="label">
                {EVENT_SERIES[kind].label}
              </Text>
            </View>
            {kind === 'feedback' && isOrganisation ? (
              <>
                <Total {...figures} kind={kind} direction="received" label="Given and received" />
                <Text variant="caption" tone="secondary">
                  {'Each has one sender\nand one recipient.'}
                </Text>
              </>
            ) : (
              DIRECTIONS.map((direction) => (
                <Total
                  key={direction}
                  {...figures}
                  kind={kind}
                  direction={direction}
                  label={DIRECTION_LABELS[direction]}
                />
              ))
            )}
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  // The cards stack when large text or large numbers need more than half of the width.
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, minWidth: '47%', gap: spacing.sm, paddingHorizontal: 14 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
  count: { fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums'] },
  badge: { alignSelf: 'center', gap: 2, paddingHorizontal: spacing.sm },
});
