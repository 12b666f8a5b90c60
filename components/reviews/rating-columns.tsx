import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone } from '@/constants/theme';
import { calculateAverageRating, sumNumbers, type QuestionResult } from '@/domain/cycles/cycle-results';
import { formatAverageRating } from '@/domain/reviews/answers';
import { assignmentKindSchema, REVIEWER_LABELS, type AssignmentKind } from '@/domain/reviews/assignment';
import { formatCount } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';

export const KIND_TONES: Record<AssignmentKind, Tone> = {
  self: 'brand',
  manager: 'info',
  peer: 'success',
  upward: 'warning',
};

/** The average rating of each kind of review that has any, side by side. */
export function RatingColumns({ distributions }: Pick<QuestionResult, 'distributions'>): ReactElement {
  const { tones } = useTheme();
  const kinds = assignmentKindSchema.options.filter((kind) => sumNumbers(distributions[kind]) > 0);

  return (
    <View style={styles.columns}>
      {kinds.map((kind) => {
        const label = REVIEWER_LABELS[kind];
        const average = calculateAverageRating(distributions[kind]);
        const tone = KIND_TONES[kind];
        const count = formatCount(sumNumbers(distributions[kind]), 'rating');
        return (
          <View
            key={kind}
            accessible
            aria-label={`${label}: ${formatAverageRating(average)} of 5 from ${count}`}
            style={[styles.column, { backgroundColor: tones[tone].background }]}
          >
            <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <Text variant="title" tone={tone}>
              {formatAverageRating(average)}
            </Text>
            <Text variant="caption" tone={tone} align="center" maxFontSizeMultiplier={1.3}>
              {count}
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
