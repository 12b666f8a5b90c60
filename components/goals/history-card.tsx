import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useOrganisation } from '@/context/identity-context';
import { formatCalendarDate } from '@/domain/dates/format-date';
import type { CheckIn } from '@/domain/goals/check-in';
import { STATUS_LABELS, type Goal } from '@/domain/goals/goal';
import { createGoalHistory } from '@/domain/goals/goal-history';
import { useToday } from '@/hooks/dates/use-now';

import { HistoryPlot, PLOT_HEIGHT } from './history-plot';

const PERCENTAGE_LABELS = ['100%', '50%', '0%'];

interface HistoryCardProps {
  goal: Goal;
  checkIns: readonly CheckIn[];
  isComplete: boolean;
}

/** The list of check-ins on the same screen is the chart's text equivalent. */
export function HistoryCard({ goal, checkIns, isComplete }: HistoryCardProps): ReactElement {
  const today = useToday();
  const [plotWidth, setPlotWidth] = useState(0);
  const history = createGoalHistory(goal, checkIns, today, useOrganisation().timeZone);
  const { progress, elapsedPercentage, startDate, dueX } = history;
  const dueText = `Due ${formatCalendarDate(goal.dueDate, today).replace(/^(Today|Tomorrow|Yesterday)$/, (day) => day.toLowerCase())}`;

  return (
    <Card>
      <View style={styles.summary}>
        {progress !== null && <Text variant="largeTitle" maxFontSizeMultiplier={1.3}>{`${progress}%`}</Text>}
        <Text variant="subhead" tone="secondary">
          {progress === null
            ? `${elapsedPercentage}% of the time has gone`
            : `done, in ${elapsedPercentage}% of the time`}
        </Text>
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          {(progress === null ? Object.values(STATUS_LABELS) : PERCENTAGE_LABELS).map((label) => (
            <Text key={label} variant="caption" tone="secondary" align="right" maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View
            accessible
            role="img"
            aria-label="Chart of the check-ins that are listed below, against the time left"
            onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
            style={styles.plot}
          >
            {plotWidth > 0 && <HistoryPlot history={history} isComplete={isComplete} width={plotWidth} />}
          </View>
          <View style={styles.dates}>
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.15}>
              {formatCalendarDate(startDate, today)}
            </Text>
            <Text variant="caption" tone={dueX < 1 ? 'error' : 'secondary'} maxFontSizeMultiplier={1.15}>
              {dueText}
            </Text>
          </View>
        </View>
      </View>
      {progress !== null && goal.outcome === null && dueX === 1 && (
        <Text variant="caption" tone="secondary">
          The dashed line is an even pace. The grey part is the time left.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  chart: { flexDirection: 'row' },
  axis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
