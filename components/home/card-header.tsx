import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

interface CardHeaderProps {
  title: string;
  detail?: string;
  action?: ButtonAction & { accessibilityLabel: string };
}

export function CardHeader({ title, detail, action }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="ghost" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    paddingTop: 2,
  },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
