import * as z from 'zod/mini';

import { countCalendarDays } from '@/domain/dates/calendar-date';
import { formatCount } from '@/domain/text/format-count';
import { getExcerpt } from '@/domain/text/get-excerpt';

import { getOpenItems, type Note, type NoteContent } from './note';
import { scheduleSchema, toSchedule } from './schedule';

export const MAX_DAYS_BETWEEN_MEETINGS = 30;
export const MAX_UPCOMING_MEETING_COUNT = 52;
/** Per owner, in a pair's summary. */
export const MAX_LISTED_ACTION_COUNT = 20;
const MAX_LISTED_PAST_MEETING_COUNT = 52;

/** The summary of one note that lists show without reading the note. */
export const meetingSchema = z.extend(scheduleSchema, {
  noteId: z.string(),
  isSkipped: z._default(z.boolean(), false),
  openItemCount: z.number(),
  openActionItems: z.array(z.object({ id: z.string(), excerpt: z.string(), ownerId: z.string() })),
  /** The number of open actions that `openActionItems` leaves out, by owner id. */
  unlistedActionCounts: z._default(z.record(z.string(), z.number()), {}),
});

export type Meeting = z.infer<typeof meetingSchema>;

type MeetingTiming = Pick<Meeting, 'meetingDate'> & Partial<Pick<Meeting, 'time' | 'isSkipped'>>;

export function describeOpenItems(openItemCount: number): string {
  return openItemCount === 0 ? 'No open items' : formatCount(openItemCount, 'open item');
}

export function toMeeting(note: NoteContent & Pick<Note, 'id' | 'carriedOutIds'>): Meeting {
  const openItems = getOpenItems(note);
  return {
    ...toSchedule(note),
    noteId: note.id,
    isSkipped: note.isSkipped,
    openItemCount: openItems.length,
    openActionItems: openItems.flatMap(({ id, text, ownerId }) =>
      ownerId ? { id, excerpt: getExcerpt(text), ownerId } : [],
    ),
    unlistedActionCounts: {},
  };
}

export function sortByMeetingDate<Item extends MeetingTiming>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (first, second) =>
      first.meetingDate.localeCompare(second.meetingDate) ||
      (first.time?.startsAt ?? 0) - (second.time?.startsAt ?? 0),
  );
}

/** Returns the earliest item dated `today` or later that is not skipped. */
export function findNextMeeting<Item extends MeetingTiming>(
  items: readonly Item[],
  today: string,
): Item | undefined {
  return sortByMeetingDate(items).find(({ meetingDate, isSkipped }) => meetingDate >= today && !isSkipped);
}

/** Returns the latest item dated before `today` that was not skipped. */
export function findLastMeeting<Item extends MeetingTiming>(
  items: readonly Item[],
  today: string,
): Item | undefined {
  return sortByMeetingDate(
    items.filter(({ meetingDate, isSkipped }) => meetingDate < today && !isSkipped),
  ).at(-1);
}

/** Lists each owner's first MAX_LISTED_ACTION_COUNT actions, and counts the rest. */
function limitActionItems(meetings: readonly Meeting[]): Meeting[] {
  const listedCounts = new Map<string, number>();
  return meetings.map((meeting) => {
    const limitedMeeting: Meeting = { ...meeting, openActionItems: [], unlistedActionCounts: {} };
    const { openActionItems, unlistedActionCounts } = limitedMeeting;
    for (const action of meeting.openActionItems) {
      const listedCount = listedCounts.get(action.ownerId) ?? 0;
      if (listedCount < MAX_LISTED_ACTION_COUNT) {
        openActionItems.push(action);
        listedCounts.set(action.ownerId, listedCount + 1);
      } else {
        unlistedActionCounts[action.ownerId] = (unlistedActionCounts[action.ownerId] ?? 0) + 1;
      }
    }
    return limitedMeeting;
  });
}

/** Returns the `meetings` field of a pair. Its size is bounded, whatever the number and length of `notes`. */
export function summariseNotes(notes: readonly Note[], today: string): Meeting[] {
  const meetings = sortByMeetingDate(notes.filter((note) => !note.isDeleted)).map(toMeeting);
  const lastMeeting = findLastMeeting(meetings, today);
  const pastMeetings = meetings.filter(
    (meeting) => meeting.meetingDate < today && (meeting.openItemCount > 0 || meeting === lastMeeting),
  );
  const upcomingMeetings = meetings.filter(({ meetingDate }) => meetingDate >= today);
  return limitActionItems([
    ...pastMeetings.slice(-MAX_LISTED_PAST_MEETING_COUNT),
    ...upcomingMeetings.slice(0, MAX_UPCOMING_MEETING_COUNT),
  ]);
}

export function hasRecentMeeting(meetings: readonly MeetingTiming[], today: string): boolean {
  return meetings.some(
    ({ meetingDate, isSkipped }) =>
      !isSkipped &&
      meetingDate <= today &&
      countCalendarDays(meetingDate, today) <= MAX_DAYS_BETWEEN_MEETINGS,
  );
}
