import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

export function GoalProgress({ label, percentage }: { label: string; percentage: number }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          label={label}
          progress={percentage / 100}
          tone={percentage === 100 ? 'success' : 'brand'}
        />
      </View>
      <Text variant="captionStrong" align="right" style={styles.percentage}>{`${percentage}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  percentage: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
