import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';

type ExpandToggleProps = {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

export function ExpandToggle({ isExpanded, onChange, style }: ExpandToggleProps): ReactElement {
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={[styles.toggle, style]}
    >
      <Text variant="label" tone="brand">
        {isExpanded ? 'Show less' : 'Read more'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', paddingVertical: spacing.md, marginBottom: -spacing.sm },
});
