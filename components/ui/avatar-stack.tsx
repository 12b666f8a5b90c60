import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, type AvatarProps } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type AvatarStackProps = {
  avatars: readonly Omit<AvatarProps, 'size'>[];
  size?: number;
  /** Further avatars collapse into a "+N" circle. */
  maxVisibleCount?: number;
};

export function AvatarStack({ avatars, size = 40, maxVisibleCount = 3 }: AvatarStackProps): ReactElement {
  const { colors } = useTheme();
  const hiddenCount = avatars.length - maxVisibleCount;
  const overlap = Math.round(size * 0.16);
  const ringStyle = [styles.ring, { backgroundColor: colors.card, marginLeft: -overlap }];

  return (
    <View aria-hidden style={[styles.stack, { paddingLeft: overlap }]}>
      {avatars.slice(0, maxVisibleCount).map((avatar, index) => (
        <View key={index} style={ringStyle}>
          <Avatar {...avatar} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <View style={[styles.overflow, { width: size, height: size, backgroundColor: colors.control }]}>
            <Text variant="captionStrong" tone="neutral" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const RING_WIDTH = 2;

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', margin: -RING_WIDTH },
  ring: { padding: RING_WIDTH, borderRadius: radii.pill },
  overflow: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
