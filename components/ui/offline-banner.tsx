import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { GUTTER, radii, spacing } from '@/constants/theme';
import { OfflineContext } from '@/context/offline-context';
import { useTheme } from '@/hooks/use-theme';

export function OfflineBanner(): ReactElement | null {
  const isOffline = use(OfflineContext);
  const { tones } = useTheme();
  if (!isOffline) return null;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones.warning.background }]}
    >
      <Icon name="cloud-off" size={16} tone="warning" />
      <Text variant="captionStrong" tone="warning" maxFontSizeMultiplier={1.5}>
        Offline
      </Text>
      <Text variant="caption" tone="warning" maxFontSizeMultiplier={1.5} style={styles.detail}>
        Showing what’s saved
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  detail: { flex: 1 },
});
