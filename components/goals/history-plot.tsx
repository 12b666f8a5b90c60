import type { ReactElement } from 'react';
import Svg, { Circle, Line, Polygon, Polyline, Rect } from 'react-native-svg';

import type { GoalHistory } from '@/domain/goals/goal-history';
import { useTheme } from '@/hooks/use-theme';

import { STATUS_APPEARANCES } from './goal-appearance';

export const PLOT_HEIGHT = 136;
/** Padding, so that a point on the edge is not clipped. */
const INSET = 8;
const GRID_HEIGHTS = [0, 0.5, 1];

interface HistoryPlotProps {
  history: GoalHistory;
  /** Whether `history` includes the first check-in. */
  isComplete: boolean;
  width: number;
}

export function HistoryPlot({ history, isComplete, width }: HistoryPlotProps): ReactElement {
  const { colors, tones } = useTheme();
  const { points, currentX, dueX, progress } = history;
  const toX = (x: number): number => INSET + x * (width - 2 * INSET);
  const toY = (y: number): number => PLOT_HEIGHT - INSET - y * (PLOT_HEIGHT - 2 * INSET);
  const formatPoints = (list: readonly { x: number; y: number }[]): string =>
    list.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ');
  const origin = isComplete ? [{ x: 0, y: 0 }] : [];
  const line = progress === null ? points : [...origin, ...points, { x: currentX, y: progress / 100 }];
  const area = [{ x: line[0]?.x ?? 0, y: 0 }, ...line, { x: currentX, y: 0 }];

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect
        x={toX(currentX)}
        y={toY(1)}
        width={toX(1) - toX(currentX)}
        height={toY(0) - toY(1)}
        fill={colors.control}
        opacity={0.5}
      />
      {GRID_HEIGHTS.map((y) => (
        <Line key={y} x1={toX(0)} x2={toX(1)} y1={toY(y)} y2={toY(y)} stroke={colors.separator} />
      ))}
      {dueX < 1 && (
        <Line x1={toX(dueX)} x2={toX(dueX)} y1={toY(0)} y2={toY(1)} stroke={tones.error.foreground} />
      )}
      {progress !== null && (
        <>
          <Line
            x1={toX(0)}
            y1={toY(0)}
            x2={toX(dueX)}
            y2={toY(1)}
            stroke={colors.outline}
            strokeDasharray="4 5"
          />
          <Polygon points={formatPoints(area)} fill={colors.brand} opacity={0.14} />
        </>
      )}
      {line.length > 1 && (
        <Polyline
          points={formatPoints(line)}
          fill="none"
          stroke={colors.brand}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      )}
      {points.map(({ id, x, y, status }) => (
        <Circle
          key={id}
          cx={toX(x)}
          cy={toY(y)}
          r={5.5}
          fill={tones[STATUS_APPEARANCES[status].tone].foreground}
          stroke={colors.card}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
