import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { UnsentTextCard } from '@/components/forms/unsent-text-card';
import { DeliveryStatus } from '@/components/outbox/delivery-status';
import { Button } from '@/components/ui/button';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import type { Feedback } from '@/domain/feedback/feedback';
import { isAvailableMember } from '@/domain/members/member';
import { useMember } from '@/hooks/directory/use-directory';
import { getReplyDraftKey } from '@/hooks/feedback/use-reply-form';
import { useOptimisticItem } from '@/hooks/outbox/use-outbox-items';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { useTheme } from '@/hooks/use-theme';
import { getReplyItemId, replyToFeedbackOperation } from '@/lib/feedback/feedback-operations';

import { ReplySheet } from './reply-sheet';

/** The recipient's one reply, or for the recipient the button that writes it. */
export function FeedbackReply({ feedback }: { feedback: Feedback }): ReactElement | null {
  const { colors } = useTheme();
  const isRecipient = feedback.toId === useSession().memberId;
  const recipient = useMember(feedback.toId);
  const itemId = getReplyItemId(feedback.id);
  const queuedReply = useOptimisticItem(replyToFeedbackOperation, itemId);
  const replyBody = queuedReply?.payload.body ?? feedback.replyBody;
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'closing'>('closed');
  const sender = useMember(feedback.fromId);
  const hasDraft = useStoredValue(getReplyDraftKey(feedback.id)) !== undefined;
  // An inactive sender cannot read a reply, but an existing reply draft stays accessible.
  const canReply = isRecipient && (isAvailableMember(sender) || hasDraft || sheetState !== 'closed');
  if (!replyBody && !canReply) return null;

  return (
    <>
      {replyBody ? (
        <View style={[styles.reply, { backgroundColor: colors.background }]}>
          <View style={styles.author}>
            <MemberAvatarLink member={recipient} size={22} />
            <Text variant="captionStrong" tone="secondary" style={styles.name}>
              {isRecipient ? 'You replied' : `${getFirstName(recipient)} replied`}
            </Text>
          </View>
          <ExpandableText variant="subhead" text={replyBody} />
          <DeliveryStatus itemId={itemId} onEdit={() => setSheetState('open')} />
          {hasDraft && !queuedReply && sheetState === 'closed' && (
            <UnsentTextCard
              draftKey={getReplyDraftKey(feedback.id)}
              selectText={({ body }) => body}
              savedText={replyBody}
              message="You had already replied, so this draft can’t be sent."
            />
          )}
        </View>
      ) : (
        <Button
          label="Reply"
          icon="reply"
          variant="secondary"
          compact
          style={styles.button}
          onPress={() => setSheetState('open')}
        />
      )}
      {sheetState !== 'closed' && (
        <ReplySheet
          feedback={feedback}
          visible={sheetState === 'open'}
          onClose={() => setSheetState('closing')}
          onClosed={() => setSheetState('closed')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reply: {
    width: '100%',
    marginTop: spacing.md,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  button: { marginTop: spacing.md },
});
