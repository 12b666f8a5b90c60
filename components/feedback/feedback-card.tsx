import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { AddFeedbackToAgendaButton } from '@/components/one-on-ones/add-to-agenda-buttons';
import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { formatTimestamp } from '@/domain/dates/format-date';
import { getDisplayName } from '@/domain/directory/directory-member';
import { TONE_LABELS, type Feedback } from '@/domain/feedback/feedback';
import { useNow } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';

import { FeedbackReply } from './feedback-reply';
import { ReadersNotice } from './readers-notice';

export const TONE_BADGES = {
  praise: { tone: 'success', icon: 'thumb-up' },
  constructive: { tone: 'info', icon: 'lightbulb' },
} as const;

export function FeedbackCard({ feedback }: { feedback: Feedback }): ReactElement {
  const { id, fromId, toId, body, tone, visibility, createdAt } = feedback;
  const isSender = fromId === useSession().memberId;
  const person = useMember(isSender ? toId : fromId);
  const now = useNow();

  // FlashList recycles cards; the keys reset the state that belongs to one feedback.
  return (
    <Card testID="feedback-card">
      <View style={styles.header}>
        <MemberAvatarLink member={person} />
        <View style={styles.titles}>
          <Text variant="headline">{isSender ? `To ${getDisplayName(person)}` : getDisplayName(person)}</Text>
          <View style={styles.details}>
            <Badge label={TONE_LABELS[tone]} {...TONE_BADGES[tone]} />
            <Text variant="caption" tone="secondary">
              {formatTimestamp(createdAt, now)}
            </Text>
          </View>
        </View>
      </View>
      <ExpandableText key={`body-${id}`} text={body} />
      <ReadersNotice senderId={fromId} recipientId={toId} visibility={visibility} />
      <View style={styles.actions}>
        <FeedbackReply key={`reply-${id}`} feedback={feedback} />
        <AddFeedbackToAgendaButton key={`agenda-${id}`} feedback={feedback} />
      </View>
      <DeliveryStatus
        itemId={id}
        onEdit={() => router.navigate({ pathname: '/feedback/give', params: { itemId: id } })}
      />
    </Card>
  );
}

export function renderFeedbackCard({ item }: { item: Feedback }): ReactElement {
  return <FeedbackCard feedback={item} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  // Each child restores the top margin, so that an empty row adds no gap to the card.
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: -spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
