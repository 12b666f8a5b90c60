import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { usePendingPress } from '@/components/ui/use-pending-press';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type ColorPair,
  type Theme,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'destructive';

/** A button that another component draws, such as the action of an EmptyState. */
export type ButtonAction = { label: string; onPress: () => unknown; icon?: IconName };

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant, disabled: boolean): ColorPair {
  if (variant === 'ghost') {
    return { foreground: disabled ? colors.outline : tones.brand.foreground, background: 'transparent' };
  }
  if (disabled) return { foreground: colors.outline, background: colors.control };
  if (variant === 'destructive') return tones.error;
  if (variant === 'secondary') return { foreground: colors.text, background: colors.control };
  return { foreground: colors.onBrand, background: colors.buttonFill };
}

/** When `onPress` returns a promise, the button shows a spinner and ignores presses until it settles. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  compact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, background } = getButtonColors(useTheme(), variant, disabled);
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = loading || isPending;
  // A large label needs the icon's width to stay on one line.
  const isIconHidden = useIsLargeText() || isBusy;
  // The error tint has low contrast with the light background, so it has a border.
  const borderStyle = variant === 'destructive' &&
    !disabled && {
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: foreground,
    };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[styles.button, compact && styles.compact, { backgroundColor: background }, borderStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isIconHidden && <Icon inline name={icon} size={compact ? 18 : 20} color={foreground} />}
      <Text
        variant={compact ? 'label' : 'headline'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
