import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CountBadge, formatBadgeCount } from '@/components/ui/count-badge';
import { Icon, type IconName } from '@/components/ui/icon';
import type { TextTone } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePendingPress } from '@/components/ui/use-pending-press';
import { MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
  /** Draws a card-coloured circle behind the icon, for headers. */
  filled?: boolean;
  count?: number;
  maxCount?: number;
  disabled?: boolean;
  /** Counts both taps of a double tap, as a stepper does. */
  repeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  filled = false,
  count = 0,
  maxCount,
  disabled = false,
  repeatable,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isDisabled = disabled || isPending;

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={count > 0 ? formatBadgeCount(count, maxCount) : undefined}
      disabled={isDisabled}
      repeatable={repeatable}
      onPress={handlePress}
      style={[styles.button, filled && { backgroundColor: colors.card }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={tone} />
      <CountBadge count={count} maxCount={maxCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: -1, right: -1 },
});
