import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenBody, type ScreenBodyProps } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/ui/use-is-narrow';
import { GUTTER, HEADER_HEIGHT, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type ScreenProps = ScreenBodyProps & {
  /** With no title, no actions and `showBack={false}`, the screen has no header. */
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  showBack?: boolean;
  onBack?: () => void;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
};

/** A deep link opens a screen with no history, so Home is the fallback. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  subtitle,
  actions,
  showBack = true,
  onBack = navigateBack,
  footer,
  ...bodyProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const hasHeader = showBack || !!title || !!actions;

  return (
    <KeyboardSafeView style={{ backgroundColor: colors.background }}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {hasHeader && (
          <View style={styles.header}>
            {showBack && <IconButton icon="arrow-back" label="Back" filled onPress={onBack} />}
            <View style={styles.titles}>
              {!!title && (
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.3}
                  style={isNarrow ? styles.narrowTitle : styles.title}
                >
                  {title}
                </Text>
              )}
              {!!subtitle && (
                <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                  {subtitle}
                </Text>
              )}
            </View>
            {!!actions && <View style={styles.actions}>{actions}</View>}
          </View>
        )}
        <OfflineBanner />
        <ScreenBody {...bodyProps} />
        {!!footer && <View style={[styles.footer, { borderTopColor: colors.separator }]}>{footer}</View>}
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  title: { fontSize: 20, lineHeight: 25 },
  narrowTitle: { fontSize: 18, lineHeight: 23 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
