import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { getToneColor, type TextTone } from '@/components/ui/text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type IconProps = {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  /** Grows with the system's text size, for an icon in a line of text. */
  inline?: boolean;
};

/** Decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 22, tone = 'primary', color, inline = false }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      allowFontScaling={inline}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      size={size}
      color={color ?? getToneColor(theme, tone)}
    />
  );
}
