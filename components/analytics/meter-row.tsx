import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chevron } from '@/components/ui/chevron';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';

// Above this, a range such as "40–60%" breaks in two beside its label.
const MAX_VALUE_FONT_SCALE = 1.5;

type MeterRowProps = Omit<ComponentProps<typeof ProgressBar>, 'progress'> & {
  /** From 0 to 1. Null draws no bar. */
  progress: number | null;
  value: string;
  caption?: string;
  onPress?: () => void;
};

export function MeterRow({ progress, value, caption, onPress, ...barProps }: MeterRowProps): ReactElement {
  const row = (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.label}>
          {barProps.label}
        </Text>
        <Text variant="headline" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
          {value}
        </Text>
        {onPress && <Chevron />}
      </View>
      {progress !== null && <ProgressBar {...barProps} progress={progress} />}
      {!!caption && (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      )}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
