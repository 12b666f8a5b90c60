import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { formatTimestamp } from '@/domain/dates/format-date';
import { getDisplayName } from '@/domain/directory/directory-member';
import type { Recognition } from '@/domain/recognition/recognition';
import { useNow } from '@/hooks/dates/use-now';
import { useAreMembersLoaded, useMember } from '@/hooks/directory/use-directory';
import { useQueuedItem } from '@/hooks/outbox/use-outbox-items';

import { ApplauseButton } from './applause-button';
import { Confetti } from './confetti';
import { DeleteRecognitionButton } from './delete-recognition-button';
import { RecognitionRecipients } from './recognition-recipients';

export function RecognitionCard({ recognition }: { recognition: Recognition }): ReactElement {
  const { id, fromId, recipientIds, message, valueTag, createdAt } = recognition;
  const member = useCurrentMember();
  const sender = useMember(fromId);
  const now = useNow();
  const isDelivered = useQueuedItem(id) === undefined;
  const isAuthor = fromId === member.id;
  if (!useAreMembersLoaded([fromId, ...recipientIds])) return <CardSkeleton count={1} />;

  return (
    <Card testID="recognition-card">
      <Confetti />
      <RecognitionRecipients recipientIds={recipientIds} />
      <ExpandableText key={id} text={message} />
      {valueTag && <Badge label={valueTag} tone="brand" icon="auto-awesome" />}
      <View style={styles.footer}>
        <MemberAvatarLink member={sender} size={32} />
        <View style={styles.sender}>
          <Text variant="captionStrong" numberOfLines={2}>
            {isAuthor ? 'From you' : `From ${getDisplayName(sender)}`}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatTimestamp(createdAt, now)}
          </Text>
        </View>
        {isDelivered && (isAuthor || member.role === 'admin') && (
          <DeleteRecognitionButton key={id} recognition={recognition} isAuthor={isAuthor} />
        )}
        {isDelivered && <ApplauseButton recognition={recognition} />}
      </View>
      <DeliveryStatus
        itemId={id}
        onEdit={() => router.navigate({ pathname: '/recognition/give', params: { itemId: id } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sender: { flex: 1 },
});
