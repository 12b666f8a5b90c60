import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import type { Member } from '@/domain/members/member';

interface Shortcut {
  label: string;
  icon: IconName;
  href: Href;
  /** Absent when every role sees it. */
  roles?: readonly Member['role'][];
}

/** Five fit across a phone, so no role has more. */
const SHORTCUTS: readonly Shortcut[] = [
  { label: 'People', icon: 'person-search', href: '/people' },
  { label: 'Goals', icon: 'flag', href: '/goals' },
  { label: 'Surveys', icon: 'poll', href: '/surveys' },
  { label: 'Analytics', icon: 'insights', href: '/analytics', roles: ['manager', 'admin'] },
  { label: 'Admin', icon: 'admin-panel-settings', href: '/admin', roles: ['admin'] },
];

export function ShortcutRow(): ReactElement {
  const { role } = useCurrentMember();
  const shortcuts = SHORTCUTS.filter(({ roles }) => roles?.includes(role) ?? true);

  return (
    <Card style={styles.card}>
      {/* Scrolls only when large text makes the labels wider than the card. */}
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.row}>
        {shortcuts.map(({ label, icon, href }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => router.navigate(href)}
            style={styles.shortcut}
          >
            <Icon name={icon} size={24} tone="brand" />
            <Text variant="captionStrong" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexGrow: 1, paddingHorizontal: spacing.xs },
  shortcut: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
