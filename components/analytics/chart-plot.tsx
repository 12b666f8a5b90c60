import { Fragment, useEffect, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Defs, Line, LinearGradient, Path, Pattern, Stop } from 'react-native-svg';

import { EVENT_KINDS, type Direction, type Week } from '@/domain/analytics/analytics';
import { isPartialWeek } from '@/domain/analytics/analytics-window';
import { useTheme } from '@/hooks/use-theme';

import { EVENT_SERIES } from './event-series';

export const PLOT_HEIGHT = 184;
const BASELINE_Y = PLOT_HEIGHT - 1;
const TOP_PADDING = 14;
const BAR_GAP = 3;
const BAR_WIDTH_RATIO = 0.33;
const MAX_BAR_WIDTH = 26;
const BAR_RADIUS = 6;
/** Keeps a small count visible beside a large one. */
const MIN_BAR_HEIGHT = 3;
const GROWTH_DURATION_MS = 450;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function getValueY(value: number, axisMax: number): number {
  return BASELINE_Y - (value / axisMax) * (BASELINE_Y - TOP_PADDING);
}

function getBarHeight(value: number, axisMax: number): number {
  return value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, BASELINE_Y - getValueY(value, axisMax));
}

interface BarProps {
  x: number;
  width: number;
  height: number;
  fill: string;
}

function Bar({ x, width, height, fill }: BarProps): ReactElement {
  const animatedHeight = useSharedValue(0);

  useEffect(() => {
    animatedHeight.set(
      withTiming(height, { duration: GROWTH_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedHeight, height]);

  const animatedProps = useAnimatedProps(() => {
    const top = BASELINE_Y - animatedHeight.get();
    const radius = Math.min(BAR_RADIUS, animatedHeight.get(), width / 2);
    const right = x + width;
    const topEdge = `Q${x} ${top} ${x + radius} ${top} H${right - radius} Q${right} ${top} ${right} ${top + radius}`;
    return { d: `M${x} ${BASELINE_Y} V${top + radius} ${topEdge} V${BASELINE_Y} Z` };
  });

  return <AnimatedPath animatedProps={animatedProps} fill={fill} />;
}

interface ChartPlotProps {
  weeks: readonly Week[];
  direction: Direction;
  ticks: readonly number[];
  width: number;
}

/** Draws the grid and, for each week, one bar per event kind. */
export function ChartPlot({ weeks, direction, ticks, width }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const axisMax = Math.max(...ticks);
  const columnWidth = width / weeks.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const columnPadding = (columnWidth - 2 * barWidth - BAR_GAP) / 2;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        {EVENT_KINDS.map((kind) => (
          <LinearGradient key={kind} id={kind} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={EVENT_SERIES[kind].highlightColor} />
            <Stop offset="0.75" stopColor={EVENT_SERIES[kind].color} />
          </LinearGradient>
        ))}
        <Pattern id="stripes" width={8} height={8} patternUnits="userSpaceOnUse">
          <Path
            d="M-2 2 L2 -2 M0 8 L8 0 M6 10 L10 6"
            stroke={colors.card}
            strokeOpacity={0.55}
            strokeWidth={2}
          />
        </Pattern>
      </Defs>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x2={width}
          y1={getValueY(tick, axisMax)}
          y2={getValueY(tick, axisMax)}
          stroke={tick === 0 ? colors.fieldBorder : colors.separator}
          strokeDasharray={tick === 0 ? undefined : '2 4'}
        />
      ))}
      {weeks.map((week, weekIndex) =>
        EVENT_KINDS.map((kind, kindIndex) => {
          const shape = {
            x: weekIndex * columnWidth + columnPadding + kindIndex * (barWidth + BAR_GAP),
            width: barWidth,
            height: getBarHeight(week.counts[kind][direction], axisMax),
          };
          return (
            <Fragment key={`${week.startDate}-${kind}`}>
              <Bar {...shape} fill={`url(#${kind})`} />
              {isPartialWeek(week) && <Bar {...shape} fill="url(#stripes)" />}
            </Fragment>
          );
        }),
      )}
    </Svg>
  );
}
