import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone } from '@/constants/theme';
import { calculateAverageRating, sumNumbers, type QuestionResult } from '@/domain/cycles/cycle-results';
import { formatAverageRating } from '@/domain/reviews/answers';
import { NAMED_KINDS, type AssignmentKind } from '@/domain/reviews/assignment';
import { formatCount } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';

export const KIND_STYLES: Record<AssignmentKind, { label: string; tone: Tone }> = {
  self: { label: 'Self', tone: 'brand' },
  manager: { label: 'Manager', tone: 'info' },
  peer: { label: 'Peers', tone: 'success' },
  upward: { label: 'Reports', tone: 'warning' },
};

/** The average rating of each kind of review, side by side. */
export function RatingColumns({ distributions }: Pick<QuestionResult, 'distributions'>): ReactElement {
  const { tones } = useTheme();

  return (
    <View style={styles.columns}>
      {NAMED_KINDS.map((kind) => {
        const { label } = KIND_STYLES[kind];
        const average = calculateAverageRating(distributions[kind]);
        const tone = average === null ? 'neutral' : KIND_STYLES[kind].tone;
        const count = formatCount(sumNumbers(distributions[kind]), 'rating');
        return (
          <View
            key={kind}
            accessible
            aria-label={
              average === null
                ? `${label}: no rating`
                : `${label}: ${formatAverageRating(average)} of 5 from ${count}`
            }
            style={[styles.column, { backgroundColor: tones[tone].background }]}
          >
            <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <Text variant="title" tone={tone}>
              {formatAverageRating(average)}
            </Text>
            <Text variant="caption" tone={tone} align="center" maxFontSizeMultiplier={1.3}>
              {average === null ? 'None' : count}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.field },
});
