import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { EVENT_KINDS, type Direction, type Week } from '@/domain/analytics/analytics';
import { countDays, isPartialWeek } from '@/domain/analytics/analytics-window';
import { calculateAxisTicks } from '@/domain/analytics/axis-ticks';
import { describeWeek, formatShortDate } from '@/domain/analytics/format-analytics';
import { formatCount, formatInteger } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';

import { ChartPlot, getValueY, PLOT_HEIGHT } from './chart-plot';

// A column cannot grow with the font. Each week's values are also given as text that scales fully.
const MAX_AXIS_FONT_SCALE = 1.1;
const AXIS_LINE_HEIGHT = 14;
const AXIS_CHARACTER_WIDTH = 7;

interface WeeklyChartProps {
  weeks: readonly Week[];
  direction: Direction;
  selectedWeek: Week | undefined;
  onSelect: (week: Week) => void;
}

function AxisLabel({ label, isSelected = false }: { label: string; isSelected?: boolean }): ReactElement {
  return (
    <Text
      variant={isSelected ? 'captionStrong' : 'caption'}
      tone={isSelected ? 'primary' : 'secondary'}
      align="center"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={styles.axisLabel}
    >
      {label}
    </Text>
  );
}

export function WeeklyChart({ weeks, direction, selectedWeek, onSelect }: WeeklyChartProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const maxValue = Math.max(
    ...weeks.flatMap(({ counts }) => EVENT_KINDS.map((kind) => counts[kind][direction])),
  );
  const ticks = calculateAxisTicks(maxValue);
  const axisMax = Math.max(...ticks);

  function selectWeek(week: Week): void {
    playSelectionHaptic();
    onSelect(week);
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={{ width: formatInteger(axisMax).length * AXIS_CHARACTER_WIDTH + 2 }}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.tick, { top: getValueY(tick, axisMax) - AXIS_LINE_HEIGHT / 2 }]}>
            <AxisLabel label={formatInteger(tick)} />
          </View>
        ))}
      </View>
      <View style={styles.columns} onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
        {weeks.map((week) => (
          <Touchable
            key={week.startDate}
            aria-label={describeWeek(week, direction)}
            aria-selected={week === selectedWeek}
            onPress={() => selectWeek(week)}
            style={[
              styles.column,
              week === selectedWeek && { backgroundColor: isDark ? colors.control : colors.background },
            ]}
          >
            <AxisLabel label={formatShortDate(week.startDate)} isSelected={week === selectedWeek} />
            {isPartialWeek(week) && <AxisLabel label={formatCount(countDays(week), 'day')} />}
          </Touchable>
        ))}
        <View aria-hidden style={styles.plot}>
          {plotWidth > 0 && <ChartPlot weeks={weeks} direction={direction} ticks={ticks} width={plotWidth} />}
          {maxValue === 0 && (
            <View style={styles.emptyMessage}>
              <Text variant="subhead" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
                None {direction}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  tick: { position: 'absolute', right: 0 },
  axisLabel: { fontSize: 11, lineHeight: AXIS_LINE_HEIGHT },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, paddingTop: PLOT_HEIGHT + 6, paddingBottom: 6, borderRadius: radii.field },
  plot: { position: 'absolute', top: 0, left: 0, right: 0, height: PLOT_HEIGHT, pointerEvents: 'none' },
  emptyMessage: { position: 'absolute', top: PLOT_HEIGHT / 4, left: 0, right: 0 },
});
