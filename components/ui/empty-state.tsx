import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'brand',
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={68} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="subhead" tone="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.huge,
  },
  action: { minWidth: 128 },
  text: { width: '100%', maxWidth: 310, gap: spacing.sm },
});
