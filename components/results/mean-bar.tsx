import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { formatAverageRating, RATINGS } from '@/domain/reviews/answers';

interface MeanBarProps {
  label: string;
  /** From 1 to 5, or null without ratings. */
  mean: number | null;
  tone: Tone;
}

/** A short label, a bar and its value on one line. */
export function MeanBar({ label, mean, tone }: MeanBarProps): ReactElement {
  const value = formatAverageRating(mean);

  return (
    <View
      accessible
      aria-label={mean === null ? `${label}: no rating` : `${label}: ${value} of 5`}
      style={styles.row}
    >
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={label} progress={(mean ?? 0) / RATINGS.length} tone={tone} />
      </View>
      <Text variant="captionStrong" align="right" maxFontSizeMultiplier={1.3} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: 60 },
  bar: { flex: 1 },
  value: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
