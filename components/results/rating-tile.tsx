import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { getRatingLabel } from '@/domain/reviews/answers';
import { useTheme } from '@/hooks/use-theme';

/** An overall rating: its number on a tile, and the cycle's label for it. */
export function RatingTile({
  rating,
  settings,
}: {
  rating: number | null;
  settings: CycleSettings;
}): ReactElement {
  const { tones } = useTheme();
  const tone = rating === null ? 'neutral' : 'brand';
  const label = rating === null ? 'Not rated' : getRatingLabel(rating, settings.ratingLabels);

  return (
    <View
      accessible
      aria-label={`Overall rating: ${rating === null ? label : `${rating} of 5, ${label}`}`}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
        <Text variant="largeTitle" tone={tone} maxFontSizeMultiplier={1.2}>
          {rating ?? '–'}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="caption" tone="secondary">
          Overall rating, out&nbsp;of&nbsp;5
        </Text>
        <Text variant="title" userContent>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  labels: { flex: 1 },
});
