import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { getInitials } from '@/components/ui/initials';
import { Text } from '@/components/ui/text';
import { radii, type ColorPair, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type AvatarProps = {
  name: string;
  /** A stable id that selects the colour. Defaults to `name`. */
  colorSeed?: string;
  uri?: string | null;
  size?: number;
  /** A grey silhouette instead of initials. */
  anonymous?: boolean;
  /** Grey initials, and no photo. */
  muted?: boolean;
};

function getAvatarColors(theme: Theme, seed: string): ColorPair {
  const hash = Array.from(seed).reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return theme.avatarColors[hash % theme.avatarColors.length] ?? theme.tones.neutral;
}

/** Decorative: the adjacent name or the enclosing control carries the label. */
export function Avatar({
  name,
  colorSeed = name,
  uri,
  size = 40,
  anonymous = false,
  muted = false,
}: AvatarProps): ReactElement {
  const theme = useTheme();
  const { foreground, background } =
    anonymous || muted ? theme.tones.neutral : getAvatarColors(theme, colorSeed);
  const initials = anonymous ? '' : getInitials(name);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}>
      {initials ? (
        <Text
          variant="bodyStrong"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.6} color={foreground} />
      )}
      {/* The photo covers the initials, which stay visible while it loads or if it fails. */}
      {/* `uri` is already a local file; a second copy in the image disk cache would outlive its removal. */}
      {!!uri && !muted && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          transition={150}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.pill },
});
