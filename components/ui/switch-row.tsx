import { use, type ReactElement } from 'react';
import { Switch } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { InputEventsContext } from '@/context/input-events-context';
import { useTheme } from '@/hooks/use-theme';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({
  title,
  subtitle,
  icon,
  onValueChange,
  ...switchProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { notifyInput } = use(InputEventsContext);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          {...switchProps}
          onValueChange={(value) => {
            notifyInput();
            onValueChange(value);
          }}
          aria-label={title}
          trackColor={{ false: colors.fieldBorder, true: colors.brand }}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}
