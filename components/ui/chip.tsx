import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing, type Tone } from '@/constants/theme';
import { formatInteger } from '@/domain/text/format-count';
import { useTheme } from '@/hooks/use-theme';

type ChipProps = {
  label: string;
  onPress: () => void;
  tone?: Tone;
  selected?: boolean;
  icon?: IconName;
  /** Content before the label, such as a 24 pt Avatar. */
  leading?: ReactNode;
  /** For example `close`, on a chip that removes itself when pressed. */
  trailingIcon?: IconName;
  count?: number;
  disabled?: boolean;
  role?: 'button' | 'tab';
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  tone = 'neutral',
  selected,
  icon,
  leading,
  trailingIcon,
  count,
  disabled,
  role,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, background } = selected
    ? { foreground: colors.onBrand, background: colors.buttonFill }
    : tones[tone];

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={selected}
      aria-valuetext={count?.toString()}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, !!leading && styles.withLeading, { backgroundColor: background }]}>
        {leading}
        {icon && <Icon inline name={icon} size={18} color={foreground} />}
        <Text
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={foreground} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {formatInteger(count)}
          </Text>
        )}
        {trailingIcon && <Icon inline name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 18,
  },
  withLeading: { paddingLeft: 6 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
