import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ onPress, accessibilityLabel, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];

  if (onPress)
    return <Touchable {...props} aria-label={accessibilityLabel} onPress={onPress} style={cardStyle} />;
  return <View {...props} aria-label={accessibilityLabel} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderCurve: 'continuous' },
});
