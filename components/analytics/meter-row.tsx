import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

type MeterRowProps = ComponentProps<typeof ProgressBar> & { value: string; caption?: string };

export function MeterRow({ value, caption, ...barProps }: MeterRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.label}>
          {barProps.label}
        </Text>
        <Text variant="headline">{value}</Text>
      </View>
      <ProgressBar {...barProps} />
      {!!caption && (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  heading: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
