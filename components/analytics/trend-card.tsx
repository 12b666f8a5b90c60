import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Direction, EventKind, Month } from '@/domain/analytics/analytics';
import { TREND_MONTH_COUNT } from '@/domain/analytics/analytics-window';
import { formatMonth } from '@/domain/analytics/format-analytics';
import { formatInteger } from '@/domain/text/format-count';

import { EVENT_SERIES } from './event-series';
import { MonthlyChart } from './monthly-chart';

interface TrendSeries {
  label: string;
  kind: EventKind;
  direction: Direction;
  /** Follows a count. */
  unit: string;
}

type SeriesOptions = readonly [TrendSeries, ...TrendSeries[]];

const RECEIVED_SERIES = { kind: 'recognition', direction: 'received', unit: 'recognition received' } as const;
const TEAM_SERIES: SeriesOptions = [
  { ...RECEIVED_SERIES, label: 'Received' },
  { label: 'Given', kind: 'recognition', direction: 'given', unit: 'recognition given' },
];
const ORGANISATION_SERIES: SeriesOptions = [
  { ...RECEIVED_SERIES, label: 'Recognition' },
  { label: 'Feedback', kind: 'feedback', direction: 'received', unit: 'feedback given and received' },
];

export function TrendCard({
  months,
  subtitle,
}: {
  months: readonly Month[];
  subtitle: string;
}): ReactElement {
  const options = months.some(({ counts }) => counts.feedback) ? ORGANISATION_SERIES : TEAM_SERIES;
  const [series, setSeries] = useState(options[0]);
  const { kind, direction, unit } = series;
  const bars = months.map(({ startDate, counts }) => ({ startDate, count: counts[kind]?.[direction] ?? 0 }));
  const totalCount = bars.reduce((total, { count }) => total + count, 0);
  const currentMonth = months.at(-1);

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="headline">
          Last {TREND_MONTH_COUNT} months
        </Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </View>
      <View role="tablist" style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="tab"
            label={option.label}
            accessibilityLabel={`Monthly ${option.unit}`}
            selected={option === series}
            onPress={() => setSeries(option)}
          />
        ))}
      </View>
      <View accessible style={styles.total}>
        <Text variant="title">{formatInteger(totalCount)}</Text>
        <Text variant="caption" tone="secondary">
          {kind === 'feedback' ? 'in total' : `${direction} in total`}
        </Text>
      </View>
      {totalCount > 0 && currentMonth && (
        <>
          <MonthlyChart bars={bars} unit={unit} color={EVENT_SERIES[kind].color} />
          <Text variant="caption" tone="secondary" align="center">
            The last bar is {formatMonth(currentMonth.startDate)} so far
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
