import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type KeyboardSafeViewProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Fills the window and shrinks above the keyboard. Its content is expected to pad the bottom inset. */
export function KeyboardSafeView({ children, style }: KeyboardSafeViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  // Edge-to-edge Android does not resize the window, so both platforms need padding.
  // The keyboard covers the bottom inset; the negative offset removes that gap.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.view, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
