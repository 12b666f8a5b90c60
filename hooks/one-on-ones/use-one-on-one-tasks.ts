import { useSession } from '@/context/session-context';
import { createUnknownMember, getFirstName } from '@/domain/directory/directory-member';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { describeOpenItems, findNextMeeting } from '@/domain/one-on-ones/meeting';
import { getPartnerId, parsePair } from '@/domain/one-on-ones/pair';
import { formatCount } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';
import { useMembersById } from '@/hooks/directory/use-directory';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';

import { useCarryOver } from './use-carry-over';
import { useMeetingStartFormatter } from './use-meeting-start-formatter';
import { useNoteListeners } from './use-note-listeners';
import { useNoteDrafts, usePairs } from './use-pairs';

/** Returns the refused drafts, the next 1:1 and the member's open action items. */
export function useOneOnOneTasks(): HomeTaskList {
  const { memberId } = useSession();
  const membersById = useMembersById();
  const today = useToday();
  const formatStart = useMeetingStartFormatter();
  const drafts = useNoteDrafts();
  const { status, pairs, refresh } = usePairs();
  const currentPairs = pairs.filter(({ isCurrent }) => isCurrent);
  const meetings = currentPairs.flatMap((pair) => pair.meetings.map((meeting) => ({ ...meeting, pair })));
  const nextMeeting = findNextMeeting(meetings, today);

  // Both prepare the next note for a meeting without a connection.
  useNoteListeners(nextMeeting?.noteId);
  useCarryOver(nextMeeting?.pair);

  function getPartnerName(noteOrPairId: string): string {
    const partnerId = getPartnerId(parsePair(noteOrPairId), memberId);
    return getFirstName(membersById.get(partnerId) ?? createUnknownMember(partnerId));
  }

  const unsentTasks = drafts.flatMap(({ noteId, refusal }): HomeTask[] => {
    if (!refusal) return [];
    const title = `Your 1:1 changes weren’t shared with ${getPartnerName(noteId)}`;
    const subtitle = getReasonMessage(refusal);
    return [{ id: `unsent-${noteId}`, kind: 'unsent', title, subtitle, href: `/notes/${noteId}` }];
  });

  const meetingTasks = (nextMeeting ? [nextMeeting] : []).map(
    ({ noteId, openItemCount, pair, ...slot }): HomeTask => ({
      id: noteId,
      kind: 'meeting',
      dueDate: slot.meetingDate,
      title: `Next 1:1 with ${getPartnerName(noteId)}`,
      subtitle: `${formatStart(slot)} · ${describeOpenItems(openItemCount)}`,
      memberId: getPartnerId(pair, memberId),
      href: `/notes/${noteId}`,
    }),
  );

  const actionTasks = meetings.flatMap(({ noteId, openActionItems }) =>
    openActionItems
      .filter(({ ownerId }) => ownerId === memberId)
      .map(({ id, excerpt }): HomeTask => ({
        id: `${noteId}/${id}`,
        kind: 'action_item',
        title: excerpt,
        subtitle: `Action from your 1:1 with ${getPartnerName(noteId)}`,
        href: `/notes/${noteId}`,
      })),
  );

  const unlistedActionTasks = currentPairs.flatMap(({ id, meetings: pairMeetings }): HomeTask[] => {
    const count = pairMeetings.reduce(
      (sum, meeting) => sum + (meeting.unlistedActionCounts[memberId] ?? 0),
      0,
    );
    if (count === 0) return [];
    const title = formatCount(count, 'more action');
    const subtitle = `From your 1:1s with ${getPartnerName(id)}`;
    return [{ id: `${id}/actions`, kind: 'action_item', title, subtitle, href: `/one-on-ones/${id}` }];
  });

  return {
    status,
    tasks: [...unsentTasks, ...meetingTasks, ...actionTasks, ...unlistedActionTasks],
    refresh,
  };
}
