import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dates/format-date';
import { useNow } from '@/hooks/dates/use-now';
import { getAnswerHref, type IncomingRequest } from '@/hooks/feedback-requests/use-incoming-requests';
import { useSetDeclined } from '@/hooks/feedback-requests/use-request-actions';

interface IncomingRequestCardProps {
  request: IncomingRequest;
  isDeclined: boolean;
  onDeclinedChange: (isDeclined: boolean) => void;
}

export function IncomingRequestCard({
  request,
  isDeclined,
  onDeclinedChange,
}: IncomingRequestCardProps): ReactElement {
  const setDeclined = useSetDeclined(request.id, onDeclinedChange);
  const now = useNow();
  const { name } = request.requester;

  return (
    <Card>
      <View style={styles.row}>
        <MemberAvatarLink member={request.requester} />
        <View style={styles.fill}>
          <Text variant="headline">{name}</Text>
          <Text variant="caption" tone="secondary">
            {formatTimestamp(request.createdAt, now)}
          </Text>
        </View>
      </View>
      <ExpandableText text={request.topic} />
      {isDeclined ? (
        <View style={[styles.row, styles.actions]}>
          <Button
            label="Undo"
            accessibilityLabel={`Undo declining ${name}`}
            icon="undo"
            variant="secondary"
            compact
            onPress={() => setDeclined.run(false)}
          />
          <Badge label="Declined" icon="remove" style={styles.badge} />
        </View>
      ) : (
        <View style={[styles.row, styles.actions]}>
          <Button
            label="Answer"
            accessibilityLabel={`Answer ${name}`}
            icon="edit"
            compact
            onPress={() => router.navigate(getAnswerHref(request))}
          />
          <Button
            label="Decline"
            accessibilityLabel={`Decline ${name}`}
            variant="ghost"
            compact
            onPress={() => setDeclined.run(true)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexWrap: 'wrap' },
  badge: { alignSelf: 'center' },
  fill: { flex: 1 },
});
