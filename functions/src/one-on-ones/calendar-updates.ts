import { isCancelled, type Note } from '@/domain/one-on-ones/note';
import { getPeriodKey, toMeetingSlot, type MeetingSlot } from '@/domain/one-on-ones/schedule';
import { isInSeries, type Series } from '@/domain/one-on-ones/series';

import { getOccurrenceSlot } from './occurrences';
import type { PairScope, PairState } from './pair-state';
import { setException } from './series-changes';

/** One iTIP message (RFC 5546). Its SEQUENCE is `sequence`. */
export type CalendarUpdate = { method: 'REQUEST' | 'CANCEL'; sequence: number } & (
  | { subject: 'meeting'; noteId: string; slot: MeetingSlot }
  | { subject: 'occurrence'; series: Series; index: number; slot: MeetingSlot }
  /** `occurrenceCount` is null while the series has no end. */
  | { subject: 'series'; series: Series; occurrenceCount: number | null }
);

interface CalendarPlan<Value> {
  /** The input with its new `calendarSequence`. */
  value: Value;
  updates: CalendarUpdate[];
}

function getNextSequence({ calendarSequence }: Pick<Note, 'calendarSequence'>): number {
  return calendarSequence === null ? 0 : calendarSequence + 1;
}

function getKey(slot: MeetingSlot | null): string | null {
  return slot && getPeriodKey(slot);
}

/** Returns null unless `note` is an event of its own in the calendar. */
function getSingleSlot(note: Note | undefined): MeetingSlot | null {
  return note && !isCancelled(note) && note.occurrenceIndex === null ? toMeetingSlot(note) : null;
}

function planMeeting(previous: Note | undefined, note: Note, today: string): CalendarPlan<Note> {
  const [previousSlot, slot] = [getSingleSlot(previous), getSingleSlot(note)];
  const isInCalendar = previousSlot !== null && note.calendarSequence !== null;
  const isUpcoming = slot !== null && slot.meetingDate >= today;
  const wasUpcoming = isInCalendar && previousSlot.meetingDate >= today;
  const shownSlot = slot ?? previousSlot;
  if (!shownSlot || getKey(previousSlot) === getKey(slot) || !(isUpcoming || wasUpcoming)) {
    return { value: note, updates: [] };
  }

  const sequence = getNextSequence(note);
  const method = slot ? 'REQUEST' : 'CANCEL';
  return {
    value: { ...note, calendarSequence: sequence },
    updates: [{ subject: 'meeting', method, sequence, noteId: note.id, slot: shownSlot }],
  };
}

/** Returns `series` with an exception for each of its stored occurrences that has since moved or left it. */
function recordExceptions(
  series: Series,
  stored: PairState,
  notes: readonly Note[],
  timeZone: string,
): Series {
  return stored.notes.reduce((result, previous) => {
    const note = notes.find(({ id }) => id === previous.id);
    if (!note || note === previous || !isInSeries(previous, series) || previous.occurrenceIndex === null)
      return result;
    const slot = isInSeries(note, series) && !isCancelled(note) ? toMeetingSlot(note) : null;
    return setException(result, previous.occurrenceIndex, slot, timeZone);
  }, series);
}

function findOccurrenceSlot(series: Series, index: number, timeZone: string): MeetingSlot | null {
  const exception = series.exceptions.find((candidate) => candidate.index === index);
  return exception ? exception.slot : getOccurrenceSlot(series, index, timeZone);
}

function planWholeSeries(series: Series): CalendarPlan<Series> {
  const sequence = getNextSequence(series);
  return {
    value: { ...series, calendarSequence: sequence },
    updates: [{ subject: 'series', method: 'REQUEST', sequence, series, occurrenceCount: null }],
  };
}

function planOccurrences(
  previous: Series,
  series: Series,
  { timeZone, today }: PairScope,
): CalendarPlan<Series> {
  const sequence = getNextSequence(series);
  const indexes = new Set([...previous.exceptions, ...series.exceptions].map(({ index }) => index));
  const updates = [...indexes].flatMap((index): CalendarUpdate[] => {
    const previousSlot = findOccurrenceSlot(previous, index, timeZone);
    const slot = findOccurrenceSlot(series, index, timeZone);
    const shownSlot = slot ?? previousSlot;
    const isUpcoming = [previousSlot, slot].some((side) => side !== null && side.meetingDate >= today);
    if (!shownSlot || getKey(previousSlot) === getKey(slot) || !isUpcoming) return [];
    return [
      {
        subject: 'occurrence',
        method: slot ? 'REQUEST' : 'CANCEL',
        sequence,
        series,
        index,
        slot: shownSlot,
      },
    ];
  });
  if (updates.length === 0) return { value: series, updates };
  // A migrated series has no calendar invitation until its first change.
  if (series.calendarSequence === null) return planWholeSeries(series);
  return { value: { ...series, calendarSequence: sequence }, updates };
}

/** Truncates the series after today, so that the calendar keeps the meetings that were held. */
function planSeriesEnd(series: Series, { timeZone, today }: PairScope): CalendarUpdate[] {
  if (series.calendarSequence === null) return [];

  let occurrenceCount = 0;
  while (getOccurrenceSlot(series, occurrenceCount, timeZone).meetingDate <= today) occurrenceCount++;
  const sequence = getNextSequence(series);
  return occurrenceCount === 0
    ? [{ subject: 'series', method: 'CANCEL', sequence, series, occurrenceCount: null }]
    : [{ subject: 'series', method: 'REQUEST', sequence, series, occurrenceCount }];
}

function planSeries(
  stored: PairState,
  { series, notes }: PairState,
  scope: PairScope,
): CalendarPlan<Series | null> {
  if (series && stored.series?.id === series.id) {
    return planOccurrences(stored.series, recordExceptions(series, stored, notes, scope.timeZone), scope);
  }
  const endedSeries = stored.series && recordExceptions(stored.series, stored, notes, scope.timeZone);
  const { value, updates } = series ? planWholeSeries(series) : { value: null, updates: [] };
  return { value, updates: [...(endedSeries ? planSeriesEnd(endedSeries, scope) : []), ...updates] };
}

/** Returns the messages that bring a calendar from `stored` to `state`. */
export function planCalendarUpdates(
  stored: PairState,
  state: PairState,
  scope: PairScope,
): CalendarPlan<PairState> {
  const seriesPlan = planSeries(stored, state, scope);
  const notePlans = state.notes.map((note) =>
    planMeeting(
      stored.notes.find(({ id }) => id === note.id),
      note,
      scope.today,
    ),
  );
  return {
    value: { series: seriesPlan.value, notes: notePlans.map(({ value }) => value) },
    updates: [seriesPlan, ...notePlans].flatMap(({ updates }) => updates),
  };
}
