import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge, formatBadgeCount } from '@/components/ui/count-badge';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type TabBarItem<Key extends string = string> = {
  key: Key;
  label: string;
  icon: IconName;
  count?: number;
  /** A larger `count` shows as this number and a plus sign. */
  maxCount?: number;
};

type TabBarProps<Key extends string> = {
  items: readonly TabBarItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
};

export function TabBar<Key extends string>({ items, activeKey, onSelect }: TabBarProps<Key>): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);

  function selectTab(key: Key): void {
    playSelectionHaptic();
    onSelect(key);
  }

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.chrome, paddingBottom }]}>
        {items.map(({ key, label, icon, count = 0, maxCount }) => {
          const isActive = key === activeKey;
          const color = isActive ? colors.onChrome : colors.onChromeSecondary;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              aria-valuetext={count > 0 ? formatBadgeCount(count, maxCount) : undefined}
              onPress={() => selectTab(key)}
              style={styles.tab}
            >
              <View style={[styles.pill, { backgroundColor: isActive ? colors.brand : colors.chrome }]}>
                <Icon name={icon} color={color} />
                <CountBadge count={count} maxCount={maxCount} inverted style={styles.badge} />
              </View>
              <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    // Separates the bar from dark cards, which have the same colour.
    borderTopWidth: 1,
    borderColor: darkTheme.colors.separator,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  // Anchored on the left, so that a wide count grows away from the icon.
  badge: { position: 'absolute', top: -5, left: 36 },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});
