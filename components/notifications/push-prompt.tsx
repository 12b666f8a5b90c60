import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface PushPromptProps {
  onAccept: () => unknown;
  onDismiss?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Explains push before the system dialog, which iOS shows only once. */
export function PushPrompt({ onAccept, onDismiss, style }: PushPromptProps): ReactElement {
  return (
    <Card style={style}>
      <View style={styles.heading}>
        <IconTile icon="notifications-active" />
        <Text role="heading" variant="headline" style={styles.title}>
          Hear about it straight away
        </Text>
      </View>
      <Text variant="subhead" tone="secondary">
        Get an alert when you’re recognised, receive feedback or have a review due. Alerts never show who
        wrote to you or what they said.
      </Text>
      <View style={styles.actions}>
        <Button label="Turn on alerts" compact onPress={onAccept} style={styles.action} />
        {onDismiss && (
          <Button label="Not now" variant="secondary" compact onPress={onDismiss} style={styles.action} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
