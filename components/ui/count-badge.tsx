import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const DEFAULT_MAX_COUNT = 99;

export function formatBadgeCount(count: number, maxCount = DEFAULT_MAX_COUNT): string {
  return count > maxCount ? `${maxCount}+` : String(count);
}

type CountBadgeProps = {
  count: number;
  /** A larger count shows as this number and a plus sign. */
  maxCount?: number;
  /** White instead of orange, for the dark tab bar. */
  inverted?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Hidden from screen readers: the enclosing control exposes the count as its value. */
export function CountBadge({
  count,
  maxCount,
  inverted = false,
  style,
}: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;

  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: inverted ? colors.onBrand : colors.buttonFill }, style]}
    >
      <Text
        color={inverted ? colors.buttonFill : colors.onBrand}
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {formatBadgeCount(count, maxCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  count: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
});
