import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatTimestamp } from '@/domain/dates/format-date';
import { getDisplayName } from '@/domain/directory/directory-member';
import {
  getResponseStatus,
  type RequestBatch,
  type RequestResponse,
} from '@/domain/feedback-requests/group-requests';
import { useNow } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { useQueuedItem } from '@/hooks/outbox/use-outbox-items';

import { WithdrawButton } from './withdraw-button';

const STATUS_BADGES = {
  pending: { label: 'Waiting', icon: 'schedule' },
  answered: { label: 'Answered', tone: 'success', icon: 'check' },
  declined: { label: 'Declined', icon: 'remove' },
  withdrawn: { label: 'Withdrawn', icon: 'undo' },
  unanswerable: { label: 'Can’t answer', icon: 'block' },
} as const;

function ResponseRow({ response }: { response: RequestResponse }): ReactElement {
  const responder = useMember(response.responderId);
  const { feedbackId } = response;

  return (
    <View style={styles.response}>
      <MemberAvatarLink member={responder} size={32} />
      <Text variant="subhead" style={styles.name}>
        {getDisplayName(responder)}
      </Text>
      {feedbackId ? (
        <Chip
          label="Answered"
          accessibilityLabel={`Read the answer from ${responder.name}`}
          tone="success"
          trailingIcon="chevron-right"
          onPress={() => router.navigate(`/feedback/${feedbackId}`)}
        />
      ) : (
        <Badge {...STATUS_BADGES[getResponseStatus(response, responder)]} style={styles.badge} />
      )}
    </View>
  );
}

export function SentRequestCard({ batch }: { batch: RequestBatch }): ReactElement {
  const { id, topic, responses, createdAt } = batch;
  const now = useNow();
  const isDelivered = useQueuedItem(id) === undefined;
  const answeredCount = responses.filter(({ status }) => status === 'answered').length;
  const isWithdrawable = isDelivered && responses.some(({ status }) => status === 'pending');

  // FlashList recycles cards; the keys reset the state that belongs to one request.
  return (
    <Card>
      <View>
        <ExpandableText key={id} variant="bodyStrong" text={topic} />
        <Text variant="caption" tone="secondary">
          {`${answeredCount} of ${responses.length} answered · ${formatTimestamp(createdAt, now)}`}
        </Text>
      </View>
      {responses.map((response) => (
        <ResponseRow key={response.responderId} response={response} />
      ))}
      {isWithdrawable && <WithdrawButton key={id} batchId={id} />}
      <DeliveryStatus
        itemId={id}
        onEdit={() => router.navigate({ pathname: '/feedback/request', params: { itemId: id } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  response: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, minWidth: 100 },
  badge: { alignSelf: 'center' },
});
