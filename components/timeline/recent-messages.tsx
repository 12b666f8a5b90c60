import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useSession } from '@/context/session-context';
import { formatCalendarDate } from '@/domain/dates/format-date';
import { getDisplayName } from '@/domain/directory/directory-member';
import { TONE_LABELS } from '@/domain/feedback/feedback';
import { getExcerpt } from '@/domain/text/get-excerpt';
import type { TimelineEntry } from '@/domain/timeline/timeline-entry';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';

interface MessageRowProps {
  senderId: string;
  label: string;
  date: string;
  text: string;
  onPress: () => void;
}

function MessageRow({ senderId, label, date, text, onPress }: MessageRowProps): ReactElement {
  const sender = useMember(senderId);
  const isOwn = senderId === useSession().memberId;
  const today = useToday();
  const previewLineCount = useIsLargeText() ? 4 : 2;

  return (
    <ListRow
      leading={<MemberAvatar member={sender} size={40} />}
      title={isOwn ? 'You' : getDisplayName(sender)}
      subtitle={`${label} · ${formatCalendarDate(date, today)}`}
      onPress={onPress}
    >
      <Text variant="subhead" userContent numberOfLines={previewLineCount}>
        {getExcerpt(text)}
      </Text>
    </ListRow>
  );
}

interface RecentMessagesProps {
  reportId: string;
  /** Newest first. */
  entries: readonly TimelineEntry[];
}

/** The latest feedback and the latest recognition that a report received. */
export function RecentMessages({ reportId, entries }: RecentMessagesProps): ReactElement {
  const { memberId } = useSession();
  const feedbackEntry = entries.find((entry) => entry.kind === 'feedback');
  const recognitionEntry = entries.find((entry) => entry.kind === 'recognition');

  function openSharedFeedback(): void {
    router.dismissTo({ pathname: '/feedback', params: { tab: 'team', reportId } });
  }

  return (
    <>
      <SectionHeader compact title="Recent feedback and recognition" />
      <ListGroup>
        {feedbackEntry && (
          <MessageRow
            senderId={feedbackEntry.feedback.fromId}
            label={`${TONE_LABELS[feedbackEntry.feedback.tone]}, in private`}
            date={feedbackEntry.date}
            text={feedbackEntry.feedback.body}
            onPress={() =>
              feedbackEntry.feedback.fromId === memberId
                ? router.navigate(`/feedback/${feedbackEntry.feedback.id}`)
                : openSharedFeedback()
            }
          />
        )}
        {recognitionEntry && (
          <MessageRow
            senderId={recognitionEntry.recognition.fromId}
            label="Recognition"
            date={recognitionEntry.date}
            text={recognitionEntry.recognition.message}
            onPress={() => router.navigate(`/recognition/${recognitionEntry.recognition.id}`)}
          />
        )}
        <ListRow
          icon="forum"
          iconTone="info"
          title="Feedback shared with you"
          subtitle="As their manager"
          onPress={openSharedFeedback}
        />
      </ListGroup>
    </>
  );
}
