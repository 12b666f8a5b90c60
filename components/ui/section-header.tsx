import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

type SectionHeaderProps = {
  title: string;
  subtitle?: string;
  action?: ButtonAction;
  /** A 17 pt title, for sections of forms and settings. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({ title, subtitle, action, compact, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        <Text role="heading" variant={compact ? 'headline' : 'title'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="ghost" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  text: { flex: 1, gap: 2 },
  action: { maxWidth: '50%', marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
