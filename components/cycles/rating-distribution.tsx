import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_STYLES } from '@/components/reviews/rating-columns';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { QuestionResult } from '@/domain/cycles/cycle-results';
import { RATINGS } from '@/domain/reviews/answers';
import { NAMED_KINDS } from '@/domain/reviews/assignment';
import { useTheme } from '@/hooks/use-theme';

/** One histogram per kind of review, aligned under the columns of `RatingColumns`. Highest rating first. */
export function RatingDistribution({ distributions }: Pick<QuestionResult, 'distributions'>): ReactElement {
  const { colors, tones } = useTheme();

  return (
    <View style={styles.columns}>
      {NAMED_KINDS.map((kind) => {
        const { label, tone } = KIND_STYLES[kind];
        const bars = RATINGS.map((rating, index) => ({
          rating,
          count: distributions[kind][index] ?? 0,
        })).reverse();
        const maxCount = Math.max(1, ...distributions[kind]);
        const description = bars.map(({ rating, count }) => `${count} rated ${rating}`).join(', ');
        return (
          <View key={kind} accessible aria-label={`${label}: ${description}`} style={styles.column}>
            {bars.map(({ rating, count }) => (
              <View key={rating} style={styles.bar}>
                <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.number}>
                  {`${rating}★`}
                </Text>
                <View style={[styles.track, { backgroundColor: colors.control }]}>
                  <View
                    style={[
                      styles.fill,
                      { width: `${(count / maxCount) * 100}%`, backgroundColor: tones[tone].foreground },
                    ]}
                  />
                </View>
                <Text
                  variant="caption"
                  tone="secondary"
                  align="right"
                  maxFontSizeMultiplier={1.2}
                  style={[styles.number, { minWidth: String(maxCount).length * DIGIT_WIDTH }]}
                >
                  {count}
                </Text>
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const DIGIT_WIDTH = 9;

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  number: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 8, overflow: 'hidden', borderRadius: 4 },
  fill: { height: '100%', borderRadius: 4 },
});
