import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';

const ADMIN_TILES: readonly { label: string; icon: IconName; tone: Tone; href: Href }[] = [
  { label: 'Analytics', icon: 'insights', tone: 'success', href: '/analytics' },
  { label: 'Members', icon: 'groups', tone: 'info', href: '/members' },
  { label: 'Review cycles', icon: 'event-repeat', tone: 'brand', href: '/cycles' },
  { label: 'Deletion requests', icon: 'person-remove', tone: 'neutral', href: '/deletion-requests' },
  { label: 'Audit log', icon: 'history', tone: 'neutral', href: '/audit-log' },
  { label: 'Organisation settings', icon: 'settings', tone: 'neutral', href: '/organisation-settings' },
];

export function ManagementTiles(): ReactElement | null {
  const { role } = useCurrentMember();
  if (role === 'employee') return null;

  if (role === 'manager') {
    return (
      <ListGroup>
        <ListRow
          icon="insights"
          iconTone="success"
          title="Analytics"
          subtitle="Your team’s last 30 days"
          onPress={() => router.navigate('/analytics')}
        />
      </ListGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {ADMIN_TILES.map(({ label, icon, tone, href }) => (
        <Card
          key={label}
          accessibilityLabel={label}
          onPress={() => router.navigate(href)}
          style={styles.tile}
        >
          <IconTile icon={icon} tone={tone} size={36} />
          <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.15}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
