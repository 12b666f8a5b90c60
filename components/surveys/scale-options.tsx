import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const AGREEMENT_OPTIONS: readonly { score: number; label: string; icon: IconName }[] = [
  { score: 5, label: 'Strongly agree', icon: 'sentiment-very-satisfied' },
  { score: 4, label: 'Agree', icon: 'sentiment-satisfied' },
  { score: 3, label: 'Neither agree nor disagree', icon: 'sentiment-neutral' },
  { score: 2, label: 'Disagree', icon: 'sentiment-dissatisfied' },
  { score: 1, label: 'Strongly disagree', icon: 'sentiment-very-dissatisfied' },
];

// Eleven targets of 44 pt do not fit across a phone.
const RECOMMENDATION_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface ScaleProps {
  label: string;
  value: unknown;
  onChange: (score: number) => void;
}

export function AgreementOptions({ label, value, onChange }: ScaleProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {AGREEMENT_OPTIONS.map((option) => {
        const isSelected = option.score === value;
        return (
          <Touchable
            key={option.score}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.score);
            }}
            style={[styles.option, { backgroundColor: isSelected ? colors.buttonFill : colors.card }]}
          >
            <Icon name={option.icon} size={26} color={isSelected ? colors.onBrand : colors.textSecondary} />
            <Text variant="bodyStrong" color={isSelected ? colors.onBrand : undefined} style={styles.label}>
              {option.label}
            </Text>
            {isSelected && <Icon name="check" color={colors.onBrand} />}
          </Touchable>
        );
      })}
    </View>
  );
}

export function RecommendationOptions({ label, value, onChange }: ScaleProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="caption" tone="secondary">
        0 is not at all likely
      </Text>
      {RECOMMENDATION_ROWS.map((scores) => (
        <View key={scores[0]} style={styles.row}>
          {scores.map((score) => (
            <Touchable
              key={score}
              role="radio"
              aria-label={`${score} of 10`}
              aria-checked={score === value}
              onPress={() => {
                playSelectionHaptic();
                onChange(score);
              }}
              style={[styles.cell, { backgroundColor: score === value ? colors.buttonFill : colors.card }]}
            >
              <Text
                variant="title"
                color={score === value ? colors.onBrand : undefined}
                maxFontSizeMultiplier={1.4}
              >
                {score}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
      <Text variant="caption" tone="secondary" align="right">
        10 is extremely likely
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flex: 1 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  cell: {
    flex: 1,
    maxWidth: '16%',
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
