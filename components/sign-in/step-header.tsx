import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface StepHeaderProps {
  icon?: IconName;
  title: string;
  /** The sentence under the title. */
  children: ReactNode;
}

export function StepHeader({ icon, title, children }: StepHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} size={56} />}
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </Text>
      {/* At a larger scale, an e-mail address breaks in the middle of a word. */}
      <Text tone="secondary" maxFontSizeMultiplier={1.4}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
