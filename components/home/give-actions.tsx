import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing, type ColorPair } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ActionTileProps {
  label: string;
  caption: string;
  icon: IconName;
  colors: ColorPair;
  onPress: () => void;
}

function ActionTile({ label, caption, icon, colors, onPress }: ActionTileProps): ReactElement {
  return (
    <Card
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.background }]}
    >
      <Text variant="bodyStrong" color={colors.foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <View style={styles.footer}>
        <Text variant="caption" color={colors.foreground} maxFontSizeMultiplier={1.3} style={styles.caption}>
          {caption}
        </Text>
        <Icon name={icon} size={22} color={colors.foreground} />
      </View>
    </Card>
  );
}

/** The two main actions. `recipientId` prefills both forms. */
export function GiveActions({ recipientId }: { recipientId?: string }): ReactElement {
  const { colors, tones } = useTheme();
  const params = recipientId ? { recipientId } : {};

  return (
    <View style={styles.row}>
      <ActionTile
        label="Give feedback"
        caption="In private"
        icon="chat-bubble"
        colors={{ foreground: colors.onBrand, background: colors.buttonFill }}
        onPress={() => router.navigate({ pathname: '/feedback/give', params })}
      />
      <ActionTile
        label={recipientId ? 'Recognise' : 'Give recognition'}
        caption="For all to see"
        icon="emoji-events"
        colors={tones.brand}
        onPress={() => router.navigate({ pathname: '/recognition/give', params })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, justifyContent: 'space-between', gap: 0, paddingVertical: 11, paddingRight: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
