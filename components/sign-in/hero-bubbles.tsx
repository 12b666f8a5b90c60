import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BUBBLE_HEIGHT = 56;
const BUBBLE_GAP = spacing.md;
const STAGGER_MS = 120;

const BUBBLES: readonly { icon: IconName; tone: Tone; label: string; message: string }[] = [
  { icon: 'emoji-events', tone: 'brand', label: 'Recognition', message: 'You made launch day easy' },
  { icon: 'thumb-up', tone: 'success', label: 'Feedback', message: 'That demo was so clear' },
  { icon: 'forum', tone: 'info', label: 'Next 1:1', message: 'Let’s talk about growth' },
];

/** Illustrates the app with as many bubbles as fit in `availableHeight`. */
export function HeroBubbles({ availableHeight }: { availableHeight: number }): ReactElement {
  const { colors } = useTheme();
  const bubbleCount = Math.max(Math.floor((availableHeight + BUBBLE_GAP) / (BUBBLE_HEIGHT + BUBBLE_GAP)), 0);

  return (
    <View aria-hidden style={[styles.bubbles, { height: Math.max(availableHeight, 0) }]}>
      {BUBBLES.slice(0, bubbleCount).map(({ icon, tone, label, message }, index) => (
        <Animated.View
          key={label}
          entering={FadeInDown.delay(index * STAGGER_MS)}
          style={index % 2 === 0 ? styles.start : styles.end}
        >
          <View
            style={[
              styles.bubble,
              index % 2 === 0 ? styles.startTilt : styles.endTilt,
              { backgroundColor: colors.card },
            ]}
          >
            <IconTile icon={icon} tone={tone} size={36} />
            <View>
              <Text variant="caption" tone="secondary" allowFontScaling={false}>
                {label}
              </Text>
              <Text variant="label" allowFontScaling={false}>
                {message}
              </Text>
            </View>
          </View>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { width: '100%', maxWidth: 340, alignSelf: 'center', justifyContent: 'center', gap: BUBBLE_GAP },
  start: { alignSelf: 'flex-start' },
  end: { alignSelf: 'flex-end' },
  startTilt: { transform: [{ rotate: '-2deg' }] },
  endTilt: { transform: [{ rotate: '2deg' }] },
  bubble: {
    height: BUBBLE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    boxShadow: '0 8px 20px rgba(74, 20, 0, 0.25)',
  },
});
