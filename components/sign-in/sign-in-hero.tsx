import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { HeroBubbles } from './hero-bubbles';
import { Sunrise } from './sunrise';

const WORDMARK_HEIGHT = 64;
const SUN_HEIGHT = 100;
/** The panel below covers this much of the hero, so its rounded corners show the sky. */
const PANEL_OVERLAP = radii.tabBar;

/** Fills the height above the form, and hides its bubbles when the keyboard reduces that height. */
export function SignInHero(): ReactElement {
  const { isDark, colors, tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const minHeight = top + WORDMARK_HEIGHT + SUN_HEIGHT + PANEL_OVERLAP;
  const [height, setHeight] = useState(minHeight);
  const backgroundColor = isDark ? tones.brand.background : colors.buttonFill;

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.hero, { minHeight, backgroundColor }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Sunrise width={width} height={height} horizonOffset={PANEL_OVERLAP} />
      <View style={[styles.content, { top }]}>
        <View style={styles.wordmark}>
          <Text variant="title" color={colors.onBrand} allowFontScaling={false}>
            Peerlight
          </Text>
        </View>
        <HeroBubbles availableHeight={height - minHeight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden', marginBottom: -PANEL_OVERLAP },
  // Absolute, so that the content's height never feeds back into the measured height.
  content: { position: 'absolute', left: spacing.xxl, right: spacing.xxl },
  wordmark: { height: WORDMARK_HEIGHT, justifyContent: 'center' },
});
