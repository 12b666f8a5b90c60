import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone } from '@/constants/theme';
import { calculatePercentage, formatPercentage } from '@/domain/analytics/calculate-percentage';
import { sumNumbers } from '@/domain/cycles/cycle-results';
import { describeDistribution } from '@/domain/results/review-pool';
import { RATINGS } from '@/domain/reviews/answers';
import { formatInteger } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';

const PLOT_HEIGHT = 72;

export interface DistributionSeries {
  label: string;
  distribution: readonly number[];
  tone: Tone;
}

interface DistributionChartProps {
  series: readonly DistributionSeries[];
  /** Groups of different sizes are comparable only as percentages. */
  unit: 'count' | 'percentage';
}

/** One cluster of columns per rating, from 1 to 5, with one column per series. */
export function DistributionChart({ series, unit }: DistributionChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const getShare = ({ distribution }: DistributionSeries, index: number): number =>
    (distribution[index] ?? 0) / Math.max(1, sumNumbers(distribution));
  const maxShare = Math.max(...series.flatMap((item) => RATINGS.map((_, index) => getShare(item, index))));
  const description = series
    .map(({ label, distribution }) => `${label}: ${describeDistribution(distribution) || 'no ratings'}`)
    .join('. ');

  function formatValue({ distribution }: DistributionSeries, index: number): string {
    const count = distribution[index] ?? 0;
    return unit === 'count'
      ? formatInteger(count)
      : formatPercentage(calculatePercentage(count, sumNumbers(distribution)));
  }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {RATINGS.map((rating, index) => (
        <View key={rating} style={styles.cluster}>
          <View style={[styles.columns, { borderColor: colors.separator }]}>
            {series.map((item, seriesIndex) => (
              <View key={seriesIndex} style={styles.column}>
                <Text
                  variant="caption"
                  tone="secondary"
                  align="center"
                  maxFontSizeMultiplier={1}
                  style={styles.value}
                >
                  {formatValue(item, index)}
                </Text>
                <View
                  style={[
                    styles.bar,
                    {
                      height: maxShare === 0 ? 0 : (getShare(item, index) / maxShare) * PLOT_HEIGHT,
                      backgroundColor: item.tone === 'brand' ? colors.brand : tones[item.tone].foreground,
                    },
                  ]}
                />
              </View>
            ))}
          </View>
          <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
            {`${rating}★`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  cluster: { flex: 1, gap: spacing.xs },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  column: { flex: 1, maxWidth: 40, alignItems: 'center' },
  value: { minWidth: 36, fontSize: 11, fontVariant: ['tabular-nums'] },
  bar: { width: '92%', borderTopLeftRadius: radii.field / 2, borderTopRightRadius: radii.field / 2 },
});
