import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';

/** Ends a row or card that opens something. */
export function Chevron(): ReactElement {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" tone="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The glyph has blank space on both sides.
  chevron: { marginHorizontal: -6, opacity: 0.7 },
});
