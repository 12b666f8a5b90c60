import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { PersonOneOnOneRows } from '@/components/one-on-ones/add-to-agenda-buttons';
import { NextMeetingSection } from '@/components/one-on-ones/next-meeting-section';
import { openNote } from '@/components/one-on-ones/note-card';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useSession } from '@/context/session-context';
import { sumNumbers } from '@/domain/cycles/cycle-results';
import { formatCalendarDate } from '@/domain/dates/format-date';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { findLastMeeting, findNextMeeting, type Meeting } from '@/domain/one-on-ones/meeting';
import { createPair } from '@/domain/one-on-ones/pair';
import { formatCount } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';
import { useMember } from '@/hooks/directory/use-directory';
import { usePairs } from '@/hooks/one-on-ones/use-pairs';

type OpenAction = Meeting['openActionItems'][number] & { noteId: string };

const INITIAL_ACTION_COUNT = 3;

function ActionRow({ action: { excerpt, ownerId, noteId } }: { action: OpenAction }): ReactElement {
  const owner = useMember(ownerId);
  const isOwn = ownerId === useSession().memberId;

  return (
    <ListRow
      leading={<MemberAvatar member={owner} size={40} />}
      title={excerpt}
      subtitle={isOwn ? 'For you' : `For ${getFirstName(owner)}`}
      onPress={() => openNote(noteId)}
    />
  );
}

function OpenActions({ meetings }: { meetings: readonly Meeting[] }): ReactElement | null {
  const actions = meetings.flatMap(({ noteId, openActionItems }) =>
    openActionItems.map((action) => ({ ...action, noteId })),
  );
  const unlistedCounts = meetings.flatMap(({ unlistedActionCounts }) => Object.values(unlistedActionCounts));
  if (actions.length === 0) return null;

  return (
    <>
      <SectionHeader
        compact
        title={formatCount(actions.length + sumNumbers(unlistedCounts), 'open action')}
      />
      <ExpandableList
        items={actions}
        initialRowCount={INITIAL_ACTION_COUNT}
        renderItem={(action) => <ActionRow key={`${action.noteId}/${action.id}`} action={action} />}
      />
    </>
  );
}

/** The member's next 1:1 with `report`, and the actions that either of them has open. */
export function ReportMeetings({ report }: { report: DirectoryMember }): ReactElement {
  const pairId = createPair(useSession().memberId, report.id).id;
  const { pairs, status } = usePairs();
  const today = useToday();
  const meetings = pairs.find(({ id }) => id === pairId)?.meetings ?? [];
  const nextMeeting = findNextMeeting(meetings, today);
  const lastMeeting = findLastMeeting(meetings, today);
  const lastMeetingText = lastMeeting && `Last met: ${formatCalendarDate(lastMeeting.meetingDate, today)}`;

  return (
    <>
      {nextMeeting ? (
        <NextMeetingSection meeting={nextMeeting} title="Next 1:1" subtitle={lastMeetingText} />
      ) : (
        <SectionHeader
          compact
          title={status === 'ready' ? 'No 1:1 scheduled' : 'Next 1:1'}
          subtitle={lastMeetingText}
        />
      )}
      <OpenActions meetings={meetings} />
      <PersonOneOnOneRows person={report} />
    </>
  );
}
