import type { Notification, NotificationKind } from '@/domain/notifications/notification';
import { isCancelled, type Note } from '@/domain/one-on-ones/note';
import { getPartnerId, parsePair } from '@/domain/one-on-ones/pair';
import { getPeriodKey } from '@/domain/one-on-ones/schedule';
import type { Series } from '@/domain/one-on-ones/series';

import type { NewNotification } from '../notifications/send-notifications';

export function toNotifiedMeeting({ meetingDate, time }: Note): Notification['meeting'] {
  return { meetingDate, time: time && { startsAt: time.startsAt } };
}

/** Returns the notification of a save for the other member, or null for one that changed only the agenda. */
export function getChangeKind(
  before: { note: Note | null; series: Series | null },
  after: { note: Note; series: Series | null },
  today: string,
): NotificationKind | null {
  if (before.series?.id !== after.series?.id)
    return after.series ? 'meeting_repeat_set' : 'meeting_repeat_ended';

  const [previous, note] = [before.note, after.note];
  const isUpcoming = note.meetingDate >= today;
  if (!previous || isCancelled(previous))
    return !isCancelled(note) && isUpcoming ? 'meeting_scheduled' : null;
  if (isCancelled(note)) return 'meeting_cancelled';

  const isMoved = getPeriodKey(previous) !== getPeriodKey(note);
  return isMoved && (isUpcoming || previous.meetingDate >= today) ? 'meeting_moved' : null;
}

export function createChangeNotification(
  kind: NotificationKind,
  note: Note,
  callerId: string,
  mutationId: string,
): NewNotification {
  return {
    orgId: note.orgId,
    recipientId: getPartnerId(parsePair(note.id), callerId),
    kind,
    actorId: callerId,
    targetId: note.id,
    meeting: toNotifiedMeeting(note),
    eventKey: mutationId,
  };
}
