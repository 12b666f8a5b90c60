import { createHash } from 'node:crypto';

import { createEmptyNote } from '@/domain/one-on-ones/create-note';
import { MAX_UPCOMING_MEETING_COUNT } from '@/domain/one-on-ones/meeting';
import { isCancelled, type Note } from '@/domain/one-on-ones/note';
import { createNoteId } from '@/domain/one-on-ones/pair';
import {
  getPeriodKey,
  isSameRepeat,
  NO_REPEAT,
  toMeetingSlot,
  type MeetingSlot,
} from '@/domain/one-on-ones/schedule';
import { isInSeries, UPCOMING_OCCURRENCE_COUNT, type Series } from '@/domain/one-on-ones/series';

import { getOccurrenceSlot } from './occurrences';
import type { PairScope, PairState } from './pair-state';

const SERIES_ID_LENGTH = 16;
const MAX_EXCEPTION_COUNT = 52;

function replaceNote({ series, notes }: PairState, replacement: Note): PairState {
  return { series, notes: notes.map((note) => (note.id === replacement.id ? replacement : note)) };
}

function detachNote(note: Note): Note {
  return { ...note, ...NO_REPEAT, occurrenceIndex: null };
}

/** Deletes the occurrences after today. One that has an agenda stays, as a single meeting. */
export function endSeries({ series, notes }: PairState, today: string): PairState {
  const isRemoved = (note: Note): boolean => isInSeries(note, series) && note.meetingDate > today;
  return {
    series: null,
    notes: notes.map((note) =>
      isRemoved(note) ? { ...detachNote(note), isDeleted: note.agenda.length === 0 } : note,
    ),
  };
}

/** Makes `note`, which is one of `state.notes`, the first occurrence of a series that replaces the current one. */
export function startSeries(
  state: PairState,
  note: Note,
  repeat: Series['repeat'],
  today: string,
): PairState {
  const id = createHash('sha256')
    .update(`${note.id}/${note.version}`)
    .digest('hex')
    .slice(0, SERIES_ID_LENGTH);
  const series = { ...toMeetingSlot(note), id, repeat, nextIndex: 1, exceptions: [], calendarSequence: null };
  return replaceNote(
    { ...endSeries(state, today), series },
    { ...note, repeat, seriesId: id, occurrenceIndex: 0 },
  );
}

/** Applies what the save that turned `previous` into `note` means for the series. `state.notes` includes `note`. */
export function applyRepeatChange(
  state: PairState,
  previous: Note | null,
  note: Note,
  today: string,
): PairState {
  const wasInSeries = previous !== null && isInSeries(previous, state.series);
  if (isSameRepeat(previous ?? NO_REPEAT, note)) {
    // An occurrence of an ended series that is moved needs an invitation of its own.
    const isMoved = previous !== null && getPeriodKey(previous) !== getPeriodKey(note);
    return isMoved && !wasInSeries && note.seriesId !== null ? replaceNote(state, detachNote(note)) : state;
  }
  if (note.repeat !== 'none' && !isCancelled(note)) return startSeries(state, note, note.repeat, today);
  return replaceNote(wasInSeries ? endSeries(state, today) : state, detachNote(note));
}

/** Records that occurrence `index` takes place in `slot`, or not at all. */
export function setException(
  series: Series,
  index: number,
  slot: MeetingSlot | null,
  timeZone: string,
): Series {
  const isRegular =
    slot !== null && getPeriodKey(slot) === getPeriodKey(getOccurrenceSlot(series, index, timeZone));
  const exceptions = [
    ...series.exceptions.filter((exception) => exception.index !== index),
    ...(isRegular ? [] : [{ index, slot }]),
  ];
  return {
    ...series,
    exceptions: exceptions.sort((first, second) => first.index - second.index).slice(-MAX_EXCEPTION_COUNT),
  };
}

function needsOccurrence(series: Series, notes: readonly Note[], today: string): boolean {
  const upcomingNotes = notes.filter(({ isDeleted, meetingDate }) => !isDeleted && meetingDate >= today);
  const occurrences = upcomingNotes.filter((note) => isInSeries(note, series));
  const hasFutureMeeting = occurrences.some(
    ({ isSkipped, meetingDate }) => !isSkipped && meetingDate > today,
  );
  return (
    upcomingNotes.length < MAX_UPCOMING_MEETING_COUNT &&
    (occurrences.length < UPCOMING_OCCURRENCE_COUNT || !hasFutureMeeting)
  );
}

/** Creates the notes of the series' next dates. A date that already has a meeting is left out of the series. */
export function continueSeries(state: PairState, { pair, orgId, timeZone, today }: PairScope): PairState {
  let { series, notes } = state;
  while (series && needsOccurrence(series, notes, today)) {
    const { id: seriesId, repeat, nextIndex: index } = series;
    const slot = getOccurrenceSlot(series, index, timeZone);
    series = { ...series, nextIndex: index + 1 };
    if (slot.meetingDate < today) continue;

    if (notes.some(({ isDeleted, meetingDate }) => !isDeleted && meetingDate === slot.meetingDate)) {
      series = setException(series, index, null, timeZone);
    } else {
      const note = createEmptyNote(createNoteId(pair.id, `${seriesId}-${index}`), orgId, {
        ...slot,
        repeat,
        seriesId,
      });
      notes = [...notes, { ...note, occurrenceIndex: index }];
    }
  }
  return { series, notes };
}
