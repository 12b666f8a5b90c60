import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

export function PromiseCard({ title, promise }: { title: string; promise: string }): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="campaign" size={32} />
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
      </View>
      <ExpandableText text={promise} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
