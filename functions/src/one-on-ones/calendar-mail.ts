import { TZDate } from '@date-fns/tz';

import { formatLongCalendarDate } from '@/domain/dates/format-date';
import { isAvailableMember, type Member } from '@/domain/members/member';
import { describeRepeat, formatTimeRange, formatZoneName } from '@/domain/one-on-ones/format-schedule';
import type { MeetingSlot } from '@/domain/one-on-ones/schedule';

import { getLandingPageUrl } from '../mail/landing-page-url';
import type { NewMail } from '../mail/mail-queue';
import { getSenderAddress } from '../platform/parameters';
import type { CalendarUpdate } from './calendar-updates';
import { formatIcalendar, getEventUid } from './format-icalendar';
import { getZonedDate } from './occurrences';

// The server does not know the reader's time zone, so the text names one. Their calendar converts it.
function formatTimeSuffix({ time }: MeetingSlot): string {
  if (!time) return '';
  const range = formatTimeRange(new TZDate(time.startsAt, time.timeZone), time.durationMinutes);
  return `, ${range} (${formatZoneName(time.timeZone)})`;
}

function describeUpdate(update: CalendarUpdate): { prefix: string; sentence: string } {
  if (update.subject === 'series') {
    const { series, method, occurrenceCount } = update;
    if (method === 'CANCEL' || occurrenceCount !== null) {
      return {
        prefix: 'Ended',
        sentence: 'This repeat has ended. Any 1:1 that stays has its own invitation.',
      };
    }
    const firstDate = getZonedDate(series);
    const rule = `${describeRepeat(series.repeat, firstDate)}${formatTimeSuffix(series)}`;
    return { prefix: 'Invitation', sentence: `${rule}, from ${formatLongCalendarDate(firstDate)}.` };
  }

  const period = `${formatLongCalendarDate(getZonedDate(update.slot))}${formatTimeSuffix(update.slot)}`;
  const suffix = update.subject === 'occurrence' ? ' The other dates stay as they are.' : '';
  if (update.method === 'CANCEL') {
    return { prefix: 'Cancelled', sentence: `Your 1:1 on ${period} is cancelled.${suffix}` };
  }
  return update.sequence === 0
    ? { prefix: 'Invitation', sentence: `Your 1:1 is on ${period}.` }
    : { prefix: 'Updated', sentence: `Your 1:1 is now on ${period}.${suffix}` };
}

/** Returns the mail of `update` for `recipient`, or none if they are inactive. It holds no agenda text. */
export function createCalendarMails(
  update: CalendarUpdate,
  recipient: Member,
  partner: Member,
  now: number,
): NewMail[] {
  if (!recipient.email || !isAvailableMember(recipient)) return [];

  const summary = `1:1 with ${partner.name}`;
  const url = getLandingPageUrl();
  const { prefix, sentence } = describeUpdate(update);
  const details = {
    summary,
    url,
    organizerAddress: getSenderAddress(),
    attendeeAddress: recipient.email,
    now,
  };
  const eventKey = `${getEventUid(update)}-${update.subject === 'occurrence' ? update.index : 'all'}`;
  return [
    {
      // A later change to the same event replaces this mail while it is unsent.
      id: `${eventKey}_${recipient.id}`,
      orgId: recipient.orgId,
      recipientId: recipient.id,
      kind: 'meeting',
      message: {
        subject: `${prefix}: ${summary}`,
        heading: summary,
        paragraphs: [sentence],
        action: { label: 'Open Peerlight', url },
        footnote:
          'Move or cancel this 1:1 in Peerlight. Changes and replies in your calendar don’t reach it.',
        calendar: { method: update.method, content: formatIcalendar(update, details) },
      },
    },
  ];
}
