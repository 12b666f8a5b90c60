import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_CONTROL_FONT_SCALE, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; style?: StyleProp<ViewStyle> };

/** A static status label. Chip is the pressable counterpart. */
export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { tones } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }, style]}>
      {icon && <Icon inline name={icon} size={14} tone={tone} />}
      <Text
        variant="captionStrong"
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
