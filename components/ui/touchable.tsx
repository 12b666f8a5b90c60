import { use, useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { InputEventsContext } from '@/context/input-events-context';

type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn'> & {
  style?: StyleProp<ViewStyle>;
  /** Counts both taps of a double tap, as a stepper does. */
  repeatable?: boolean;
};

/**
 * The base of every control: a Pressable with the button role and a visible pressed state. It ignores the
 * second tap of a double tap, which lands on whatever the first has opened, such as a confirm button.
 */
export function Touchable({
  role = 'button',
  repeatable = false,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { notifyInput, recordTap } = use(InputEventsContext);
  const isSecondTapRef = useRef(false);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    // A press from a keyboard or a screen reader has no touch.
    const touch = nativeEvent.changedTouches?.[0];
    isSecondTapRef.current = touch !== undefined && recordTap(touch).isSecondTap;
  }

  function handlePress(event: GestureResponderEvent): void {
    const isIgnored = isSecondTapRef.current && !repeatable;
    isSecondTapRef.current = false;
    if (isIgnored) return;

    notifyInput();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      {...props}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
