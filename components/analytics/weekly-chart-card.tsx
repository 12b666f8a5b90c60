import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { EVENT_KINDS, type Direction, type Week } from '@/domain/analytics/analytics';
import { formatDateRange } from '@/domain/analytics/format-analytics';
import { formatInteger } from '@/domain/text/format-count';

import { DIRECTION_LABELS, DIRECTIONS, EVENT_SERIES } from './event-series';
import { WeeklyChart } from './weekly-chart';

/** The selected week's values, which also serve as the legend. */
function WeekValues({ week, direction }: { week: Week; direction: Direction }): ReactElement {
  return (
    <View style={styles.values}>
      {EVENT_KINDS.map((kind) => (
        <View
          key={kind}
          accessible
          aria-label={`${EVENT_SERIES[kind].label} in the selected week: ${formatInteger(week.counts[kind][direction])}`}
          style={styles.value}
        >
          <View style={[styles.swatch, { backgroundColor: EVENT_SERIES[kind].color }]} />
          <Text variant="title">{formatInteger(week.counts[kind][direction])}</Text>
          <Text variant="caption" tone="secondary">
            {EVENT_SERIES[kind].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function WeeklyChartCard({ weeks }: { weeks: readonly Week[] }): ReactElement {
  const [direction, setDirection] = useState<Direction>('received');
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedWeek = weeks.find(({ startDate }) => startDate === selectedDate) ?? weeks.at(-1);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View>
          <Text role="heading" variant="headline">
            Week by week
          </Text>
          <Text variant="caption" tone="secondary">
            {selectedWeek && formatDateRange(selectedWeek)}
          </Text>
        </View>
        <View role="tablist" style={styles.directions}>
          {DIRECTIONS.map((option) => (
            <Chip
              key={option}
              role="tab"
              label={DIRECTION_LABELS[option]}
              selected={option === direction}
              onPress={() => setDirection(option)}
            />
          ))}
        </View>
      </View>
      {selectedWeek && <WeekValues week={selectedWeek} direction={direction} />}
      <WeeklyChart
        weeks={weeks}
        direction={direction}
        selectedWeek={selectedWeek}
        onSelect={({ startDate }) => setSelectedDate(startDate)}
      />
      <Text variant="caption" tone="secondary" align="center">
        Tap a week · Stripes mark a part week
      </Text>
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
  directions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, maxWidth: '100%' },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
