import type { NotificationKind } from '@/domain/notifications/notification';
import type { Note } from '@/domain/one-on-ones/note';
import { getPartnerId, parsePair } from '@/domain/one-on-ones/pair';

import type { NewNotification } from '../notifications/send-notifications';

interface NoteSave {
  callerId: string;
  mutationId: string;
  today: string;
}

function getChangeKind(previous: Note | null, note: Note, today: string): NotificationKind | null {
  const isUpcoming = note.meetingDate >= today;
  if (!previous || previous.isDeleted) return !note.isDeleted && isUpcoming ? 'meeting_scheduled' : null;
  if (note.isDeleted) return 'meeting_cancelled';

  const isMoved = previous.meetingDate !== note.meetingDate;
  return isMoved && (isUpcoming || previous.meetingDate >= today) ? 'meeting_moved' : null;
}

/** Returns what the other person is told about the save that turned `previous` into `note`. */
export function listMeetingNotifications(
  previous: Note | null,
  note: Note,
  { callerId, mutationId, today }: NoteSave,
): NewNotification[] {
  const kind = getChangeKind(previous, note, today);
  if (!kind) return [];

  // A meeting that was moved and deleted in one save is known to the other person by its earlier date.
  const { meetingDate } = kind === 'meeting_cancelled' && previous ? previous : note;
  return [
    {
      orgId: note.orgId,
      recipientId: getPartnerId(parsePair(note.id), callerId),
      kind,
      actorId: callerId,
      targetId: note.id,
      meeting: { meetingDate, time: null },
      eventKey: mutationId,
    },
  ];
}
