import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dates/format-date';
import type { RequestBatch } from '@/domain/feedback-requests/group-requests';
import { useNow } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';

const STATUS_BADGES = {
  pending: { label: 'Waiting', tone: 'neutral', icon: 'schedule' },
  declined: { label: 'Declined', tone: 'neutral', icon: 'remove' },
} as const;

export interface ReadAnswerProps {
  onReadAnswer: (responderId: string) => void;
}

function ResponseRow({
  responderId,
  status,
  onReadAnswer,
}: RequestBatch['responses'][number] & ReadAnswerProps): ReactElement {
  const responder = useMember(responderId);

  return (
    <View style={styles.response}>
      <MemberAvatarLink member={responder} size={32} />
      <Text variant="subhead" style={styles.name}>
        {responder.name}
      </Text>
      {status === 'answered' ? (
        <Chip
          label="Answered"
          accessibilityLabel={`Read the answer from ${responder.name}`}
          tone="success"
          trailingIcon="chevron-right"
          onPress={() => onReadAnswer(responderId)}
        />
      ) : (
        <Badge {...STATUS_BADGES[status]} style={styles.badge} />
      )}
    </View>
  );
}

export function SentRequestCard({
  batch,
  onReadAnswer,
}: ReadAnswerProps & { batch: RequestBatch }): ReactElement {
  const now = useNow();
  const answeredCount = batch.responses.filter(({ status }) => status === 'answered').length;

  return (
    <Card>
      <View>
        <Text variant="bodyStrong" userContent>
          {batch.topic}
        </Text>
        <Text variant="caption" tone="secondary">
          {`${answeredCount} of ${batch.responses.length} answered · ${formatTimestamp(batch.createdAt, now)}`}
        </Text>
      </View>
      {batch.responses.map((response) => (
        <ResponseRow key={response.responderId} {...response} onReadAnswer={onReadAnswer} />
      ))}
      <DeliveryStatus
        itemId={batch.id}
        onEdit={() => router.navigate({ pathname: '/feedback/request', params: { itemId: batch.id } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  response: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, minWidth: 100 },
  badge: { alignSelf: 'center' },
});
