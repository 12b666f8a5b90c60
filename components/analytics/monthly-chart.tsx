import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatCompactNumber, formatMonth } from '@/domain/analytics/format-analytics';
import { formatInteger } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';

const MAX_BAR_HEIGHT = 112;
/** Keeps a small count visible beside a large one. */
const MIN_BAR_HEIGHT = 3;
const LABEL_LINE_HEIGHT = 14;

interface MonthlyChartProps {
  /** Earliest first. The last month is incomplete. */
  bars: readonly { startDate: string; count: number }[];
  unit: string;
  color: string;
}

/** A column cannot grow with the font, so its labels keep their size and it has an accessibility label. */
function ColumnLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1} style={styles.label}>
      {label}
    </Text>
  );
}

export function MonthlyChart({ bars, unit, color }: MonthlyChartProps): ReactElement {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));

  return (
    <View style={styles.chart}>
      {bars.map(({ startDate, count }, index) => (
        <View
          key={startDate}
          accessible
          aria-label={`${formatMonth(startDate)}: ${formatInteger(count)} ${unit}`}
          style={styles.column}
        >
          <View style={[styles.plot, { borderColor: colors.fieldBorder }]}>
            <ColumnLabel label={formatCompactNumber(count)} />
            {count > 0 && (
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT),
                    backgroundColor: color,
                  },
                  index === bars.length - 1 && styles.partialBar,
                ]}
              />
            )}
          </View>
          <ColumnLabel label={formatMonth(startDate).charAt(0)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs },
  plot: {
    height: MAX_BAR_HEIGHT + LABEL_LINE_HEIGHT + spacing.xs,
    justifyContent: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
  },
  bar: { width: '64%', alignSelf: 'center', borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  partialBar: { opacity: 0.55 },
  label: { fontSize: 10, lineHeight: LABEL_LINE_HEIGHT, marginHorizontal: -spacing.xs },
});
