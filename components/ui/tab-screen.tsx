import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenBody, type ScreenBodyProps } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/ui/use-is-narrow';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type TabScreenProps = ScreenBodyProps & { title: string; subtitle?: string; actions?: ReactNode };

export function TabScreen({ title, subtitle, actions, ...bodyProps }: TabScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="largeTitle" numberOfLines={2} style={isNarrow && styles.narrowTitle}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="subhead" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!actions && <View style={styles.actions}>{actions}</View>}
      </View>
      <OfflineBanner />
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: 3 },
  narrowTitle: { fontSize: 27 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
