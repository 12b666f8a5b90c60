import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dates/format-date';
import { useNow } from '@/hooks/dates/use-now';
import {
  getAnswerHref,
  useDeclineRequest,
  type IncomingRequest,
} from '@/hooks/feedback-requests/use-incoming-requests';

export function IncomingRequestCard({ request }: { request: IncomingRequest }): ReactElement {
  const declineRequest = useDeclineRequest();
  const now = useNow();

  return (
    <Card>
      <View style={styles.row}>
        <MemberAvatarLink member={request.requester} />
        <View style={styles.fill}>
          <Text variant="headline">{request.requester.name}</Text>
          <Text variant="caption" tone="secondary">
            {formatTimestamp(request.createdAt, now)}
          </Text>
        </View>
      </View>
      <Text userContent>{request.topic}</Text>
      <View style={[styles.row, styles.actions]}>
        <Button label="Answer" icon="edit" compact onPress={() => router.navigate(getAnswerHref(request))} />
        <Button label="Decline" variant="ghost" compact onPress={() => declineRequest.run(request.id)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
