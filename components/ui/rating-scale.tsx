import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const RATINGS = [1, 2, 3, 4, 5];

type RatingScaleProps = {
  /** Read by screen readers: each circle is labelled "<label>, 3 of 5". */
  label: string;
  value: number | null | undefined;
  onChange?: (value: number) => void;
  minLabel: string;
  maxLabel: string;
  error?: string;
  readOnly?: boolean;
};

export function RatingScale({
  label,
  value,
  onChange,
  minLabel,
  maxLabel,
  error,
  readOnly = false,
}: RatingScaleProps): ReactElement {
  const { colors, tones } = useTheme();
  const selectedStyle = { backgroundColor: colors.buttonFill, borderColor: colors.buttonFill };
  const unselectedStyle = error
    ? { backgroundColor: tones.error.background, borderColor: tones.error.foreground }
    : { borderColor: readOnly ? colors.separator : colors.outline };

  function selectRating(rating: number): void {
    playSelectionHaptic();
    onChange?.(rating);
  }

  return (
    <View style={styles.scale}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={`${label}, ${rating} of ${RATINGS.length}`}
            aria-checked={rating === value}
            disabled={readOnly}
            onPress={() => selectRating(rating)}
            style={[styles.circle, rating === value ? selectedStyle : unselectedStyle]}
          >
            <Text
              variant="headline"
              tone={readOnly ? 'secondary' : 'primary'}
              color={rating === value ? colors.onBrand : undefined}
              maxFontSizeMultiplier={1.5}
            >
              {rating}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.row}>
        <Text variant="caption" tone="secondary" style={styles.endLabel}>
          {minLabel}
        </Text>
        <Text variant="caption" tone="secondary" align="right" style={styles.endLabel}>
          {maxLabel}
        </Text>
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  endLabel: { maxWidth: '48%' },
});
