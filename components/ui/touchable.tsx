import { use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { InputEventsContext } from '@/context/input-events-context';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a Pressable with the button role and a visible pressed state. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps): ReactElement {
  const { notifyInput } = use(InputEventsContext);

  function handlePress(event: GestureResponderEvent): void {
    notifyInput();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
