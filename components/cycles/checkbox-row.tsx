import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { GUTTER, spacing } from '@/constants/theme';

interface CheckboxRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckboxRow({ title, subtitle, leading, ...checkboxProps }: CheckboxRowProps): ReactElement {
  return (
    <Checkbox {...checkboxProps} label={`${title}, ${subtitle}`} style={styles.row}>
      <View style={styles.content}>
        {leading}
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </View>
      </View>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
