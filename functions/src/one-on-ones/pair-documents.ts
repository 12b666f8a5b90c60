import { millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import { summariseNotes } from '@/domain/one-on-ones/meeting';
import { getOpenItems, isCancelled, listFinishedActionOwnerIds, type Note } from '@/domain/one-on-ones/note';
import type { OneOnOne } from '@/domain/one-on-ones/pair';

import { resolveWallClockTime } from './occurrences';
import type { PairScope, PairState } from './pair-state';

/** A note with the fields that only queries use. */
type NoteDocument = Note & {
  hasOpenItems: boolean;
  finishedActionOwnerIds: string[];
  remindAt: number | null;
};

/** `refreshAt` is when the sweep next continues the series. */
type PairDocument = OneOnOne & { refreshAt: number | null };

function getReminderTime(note: Note, now: number): number | null {
  const { time } = note;
  if (!time?.reminderMinutes || time.startsAt <= now || isCancelled(note)) return null;
  return time.startsAt - time.reminderMinutes * millisecondsInMinute;
}

export function toNoteDocument(note: Note, now: number): NoteDocument {
  return {
    ...note,
    hasOpenItems: getOpenItems(note).length > 0,
    finishedActionOwnerIds: listFinishedActionOwnerIds(note),
    remindAt: getReminderTime(note, now),
  };
}

export function toPairDocument(
  { series, notes }: PairState,
  { pair, orgId, timeZone, today }: PairScope,
): PairDocument {
  const meetings = summariseNotes(notes, today);
  const nextDate = meetings.find(({ meetingDate }) => meetingDate >= today)?.meetingDate ?? today;
  const refreshAt = series && resolveWallClockTime(addCalendarDays(nextDate, 1), '00:00', timeZone);
  return { ...pair, orgId, meetings, series, refreshAt };
}
