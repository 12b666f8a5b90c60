import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { TONE_BADGES } from '@/components/feedback/feedback-card';
import { ReadersNotice } from '@/components/feedback/readers-notice';
import { OUTCOME_APPEARANCES, STATUS_APPEARANCES } from '@/components/goals/goal-appearance';
import { GoalReadersNotice } from '@/components/goals/goal-readers-notice';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session-context';
import { getDisplayName, getFirstName } from '@/domain/directory/directory-member';
import { TONE_LABELS } from '@/domain/feedback/feedback';
import { getPartnerId, parsePair } from '@/domain/one-on-ones/pair';
import { findCitation, type Citation } from '@/domain/timeline/citation';
import { describeGoalEvent, type EntryOfKind, type TimelineEntry } from '@/domain/timeline/timeline-entry';
import { useMember } from '@/hooks/directory/use-directory';
import { getGoalHref } from '@/lib/goals/goal-routes';

import { EntryCard, type EntryOptions } from './entry-card';
import { ReviewEntryCard } from './review-entry-card';

type CardProps<Kind extends TimelineEntry['kind']> = EntryOptions & {
  entry: EntryOfKind<Kind>;
  date: string;
  citation: Citation | null;
};

const AVATAR_SIZE = 40;

function useSenderHeading(senderId: string): { leading: ReactElement; title: string } {
  const sender = useMember(senderId);
  return {
    leading: <MemberAvatar member={sender} size={AVATAR_SIZE} />,
    title: senderId === useSession().memberId ? 'You' : getDisplayName(sender),
  };
}

function RecognitionEntryCard({ entry, ...cardProps }: CardProps<'recognition'>): ReactElement {
  const { id, fromId, message, valueTag } = entry.recognition;

  return (
    <EntryCard
      {...cardProps}
      {...useSenderHeading(fromId)}
      caption="Recognition"
      text={message}
      href={`/recognition/${id}`}
      badges={valueTag && <Badge label={valueTag} tone="brand" icon="auto-awesome" />}
    />
  );
}

function FeedbackEntryCard({ entry, ...cardProps }: CardProps<'feedback'>): ReactElement {
  const { id, fromId, toId, body, tone, visibility } = entry.feedback;
  const { memberId } = useSession();

  return (
    <EntryCard
      {...cardProps}
      {...useSenderHeading(fromId)}
      caption="Feedback"
      text={body}
      href={[fromId, toId].includes(memberId) ? `/feedback/${id}` : undefined}
      badges={<Badge label={TONE_LABELS[tone]} {...TONE_BADGES[tone]} />}
      readers={<ReadersNotice senderId={fromId} recipientId={toId} visibility={visibility} />}
    />
  );
}

function GoalEntryCard({ entry, ...cardProps }: CardProps<'goal_set' | 'goal_ended'>): ReactElement {
  const { goal } = entry;
  const outcomeAppearance =
    entry.kind === 'goal_ended' && goal.outcome ? OUTCOME_APPEARANCES[goal.outcome] : undefined;

  return (
    <EntryCard
      {...cardProps}
      leading={<IconTile icon={outcomeAppearance?.icon ?? 'flag'} tone={outcomeAppearance?.tone} />}
      title={goal.title}
      caption={describeGoalEvent(entry)}
      text={outcomeAppearance && goal.reflection}
      href={getGoalHref(goal)}
      badges={
        goal.outcome === null &&
        goal.checkedInAt !== null && <Badge {...STATUS_APPEARANCES[goal.checkInStatus]} />
      }
      readers={
        goal.visibility !== 'everyone' && (
          <GoalReadersNotice ownerId={goal.ownerId} visibility={goal.visibility} />
        )
      }
    />
  );
}

function ActionEntryCard({ entry, ...cardProps }: CardProps<'action'>): ReactElement {
  const partnerName = getFirstName(useMember(getPartnerId(parsePair(entry.noteId), useSession().memberId)));

  return (
    <EntryCard
      {...cardProps}
      leading={<IconTile icon="task-alt" tone="success" />}
      title="Action finished"
      caption="1:1"
      text={entry.action.text}
      href={`/notes/${entry.noteId}`}
      readers={<Notice inline icon="lock" message={`Only you and ${partnerName} can read this.`} />}
    />
  );
}

export function TimelineEntryCard({
  entry,
  ...options
}: EntryOptions & { entry: TimelineEntry }): ReactElement | null {
  const cardProps = { ...options, date: entry.date, citation: findCitation(entry, useSession().memberId) };

  switch (entry.kind) {
    case 'recognition':
      return <RecognitionEntryCard {...cardProps} entry={entry} />;
    case 'feedback':
      return <FeedbackEntryCard {...cardProps} entry={entry} />;
    case 'goal_set':
    case 'goal_ended':
      return <GoalEntryCard {...cardProps} entry={entry} />;
    case 'action':
      return <ActionEntryCard {...cardProps} entry={entry} />;
    case 'review':
      return <ReviewEntryCard {...options} entry={entry} />;
  }
}
