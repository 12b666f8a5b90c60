import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ChoiceTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  /** Makes the tile a radio button instead of a button. */
  isSelected?: boolean;
}

export function ChoiceTile({ label, icon, tone, onPress, isSelected }: ChoiceTileProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];
  const backgroundColor = isSelected === false ? colors.card : background;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, borderColor: isSelected ? foreground : backgroundColor }]}
    >
      <Icon name={icon} size={24} tone={tone} />
      <Text
        variant="label"
        tone={isSelected === false ? 'primary' : tone}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    minHeight: 68,
    borderWidth: 2,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
});
