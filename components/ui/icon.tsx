import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { getToneColor, type TextTone } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type IconProps = {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
};

/** Decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 22, tone = 'primary', color }: IconProps): ReactElement {
  const theme = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? getToneColor(theme, tone)} />;
}
