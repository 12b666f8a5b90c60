import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { darkTheme, GUTTER, HEADER_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import type { ToastOptions } from '@/context/toast-context';
import { useTheme } from '@/hooks/use-theme';

const ICONS: Record<NonNullable<ToastOptions['tone']>, IconName> = {
  success: 'check-circle',
  error: 'error',
  warning: 'warning',
  info: 'info',
};

type ToastProps = ToastOptions & { isOverSheet: boolean; onDismiss: () => void };

/** Sits under a screen's header or above a sheet's, clear of Back, Close, the keyboard and the tab bar. */
export function Toast({
  message,
  tone = 'success',
  action,
  isOverSheet,
  onDismiss,
}: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The larger margin clears the subtitle of a tab's header.
  const screenStyle = [styles.overScreen, { top: insets.top + HEADER_HEIGHT + spacing.xxl }];

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  // The surface is dark in both themes, so its accents come from darkTheme.
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[
        styles.toast,
        isOverSheet ? styles.aboveSheet : screenStyle,
        { backgroundColor: colors.chromeRaised },
      ]}
    >
      <Touchable
        role="alert"
        accessibilityHint="Dismisses this message"
        onPress={onDismiss}
        style={styles.body}
      >
        <Icon name={ICONS[tone]} color={darkTheme.tones[tone].foreground} />
        <Text variant="subhead" color={colors.onChrome} maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </Text>
      </Touchable>
      {action && (
        <Touchable aria-label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="label" color={darkTheme.tones.brand.foreground} maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    borderRadius: radii.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  overScreen: { position: 'absolute', left: GUTTER, right: GUTTER },
  aboveSheet: { marginHorizontal: GUTTER, marginTop: spacing.xs, marginBottom: spacing.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.lg },
  message: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, maxWidth: '40%', justifyContent: 'center', paddingRight: spacing.lg },
});
