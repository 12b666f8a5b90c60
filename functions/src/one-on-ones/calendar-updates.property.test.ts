import fc from 'fast-check';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import { createEmptyNote } from '@/domain/one-on-ones/create-note';
import { sortByMeetingDate } from '@/domain/one-on-ones/meeting';
import { isCancelled, type Note } from '@/domain/one-on-ones/note';
import { createPair } from '@/domain/one-on-ones/pair';
import { createSchedule, NO_REPEAT } from '@/domain/one-on-ones/schedule';
import { isInSeries } from '@/domain/one-on-ones/series';
import { createAgendaItem } from '@/tests/support/agenda-item-fixture';
import { listCalendarEntries, toCalendarEntry } from '@/tests/support/calendar-client';

import { planCalendarUpdates } from './calendar-updates';
import { formatIcalendar } from './format-icalendar';
import { getOccurrenceSlot, resolveWallClockTime } from './occurrences';
import type { PairScope, PairState } from './pair-state';
import { advancePair, applyNoteSave, closePair } from './pair-transitions';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };
// The clocks change in New York on 14 March and in Oslo on 28 March.
const FIRST_DATE = '2027-03-01';
const DETAILS = {
  summary: '1:1',
  url: '',
  organizerAddress: 'a@example.com',
  attendeeAddress: 'b@example.com',
  now: 0,
};

const stepArbitrary = fc.record({
  kind: fc.constantFrom('schedule', 'repeat', 'repeat', 'move', 'skip', 'restore', 'write', 'end', 'wait'),
  noteIndex: fc.nat(4),
  dayOffset: fc.integer({ min: 1, max: 35 }),
  timeZone: fc.constantFrom(null, 'America/New_York', 'Europe/Oslo'),
  repeat: fc.constantFrom('weekly', 'fortnightly', 'monthly'),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createScope(today: string): PairScope {
  return { pair: createPair('m', 'r'), orgId: '', timeZone: 'Europe/London', now: 0, today };
}

function listUpcomingNotes({ notes }: PairState, today: string) {
  return sortByMeetingDate(notes.filter(({ isDeleted, meetingDate }) => !isDeleted && meetingDate > today));
}

/** Returns the note as the user's step saves it, or null when the app would not offer the step. */
function editNote(
  state: PairState,
  { kind, noteIndex, dayOffset, timeZone, repeat }: Step,
  today: string,
): Note | null {
  const meetingDate = addCalendarDays(today, dayOffset);
  const time = timeZone && {
    startsAt: resolveWallClockTime(meetingDate, '10:00', timeZone),
    timeZone,
    durationMinutes: 30 as const,
    reminderMinutes: null,
  };
  const isDateAvailable = state.notes.every((note) => note.isDeleted || note.meetingDate !== meetingDate);
  const upcomingNotes = listUpcomingNotes(state, today);
  const note = upcomingNotes[noteIndex % upcomingNotes.length];
  const nextOccurrence = upcomingNotes.find(
    (candidate) => isInSeries(candidate, state.series) && !candidate.isSkipped,
  );
  const newNote = createEmptyNote(`m_r_${state.notes.length}`, '', createSchedule(meetingDate));

  if (kind === 'schedule') return isDateAvailable ? { ...newNote, time } : null;
  if (kind === 'repeat') {
    return isDateAvailable
      ? { ...(nextOccurrence ?? newNote), meetingDate, time, repeat, seriesId: 'new' }
      : null;
  }
  if (kind === 'end') {
    return nextOccurrence
      ? { ...nextOccurrence, ...NO_REPEAT, isDeleted: nextOccurrence.agenda.length === 0 }
      : null;
  }
  if (!note) return null;
  if (kind === 'move') return isDateAvailable ? { ...note, meetingDate, time } : null;
  if (kind === 'write') return { ...note, agenda: [createAgendaItem('Budget')] };
  return { ...note, isSkipped: kind === 'skip' };
}

function runSteps(steps: Step[], { shouldClose }: { shouldClose: boolean }) {
  let state: PairState = { series: null, notes: [] };
  let today = FIRST_DATE;
  const invitations: string[] = [];

  function commitState(nextState: PairState) {
    const { value, updates } = planCalendarUpdates(state, nextState, createScope(today));
    invitations.push(...updates.map((update) => formatIcalendar(update, DETAILS)));
    state = { ...value, notes: value.notes.map((note) => ({ ...note, version: note.version + 1 })) };
  }

  for (const step of steps) {
    if (step.kind === 'wait') {
      today = addCalendarDays(today, step.dayOffset % 10);
      commitState(advancePair(state, createScope(today)));
    } else {
      const note = editNote(state, step, today);
      if (note) commitState(applyNoteSave(state, note, createScope(today)));
    }
  }
  if (shouldClose) commitState(closePair(state, today));

  const entries = listCalendarEntries(invitations, Date.parse(FIRST_DATE));
  return { state, today, upcomingEntries: entries.filter((entry) => entry.slice(0, 10) > today) };
}

const stepsArbitrary = fc.array(stepArbitrary, { minLength: 3, maxLength: 12 });

it('keeps the calendar equal to the upcoming meetings', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const { state, today, upcomingEntries } = runSteps(steps, { shouldClose: false });
      const expectedEntries = listUpcomingNotes(state, today)
        .filter((note) => !isCancelled(note))
        .map(toCalendarEntry);
      // The calendar also shows the occurrences that have no note yet.
      const { series } = state;
      const futureEntries = [0, 1, 2, 3, 4, 5].flatMap((offset) =>
        series ? toCalendarEntry(getOccurrenceSlot(series, series.nextIndex + offset, 'Europe/London')) : [],
      );
      const endDate = addCalendarDays(today, 36);
      const isInRange = (entry: string) => entry < endDate;

      expect(upcomingEntries.filter(isInRange)).toEqual(
        [...expectedEntries, ...futureEntries].filter(isInRange).sort(),
      );
    }),
    RUN_OPTIONS,
  );
});

it('leaves no upcoming entry in the calendar once the pair has ended', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) =>
      expect(runSteps(steps, { shouldClose: true }).upcomingEntries).toEqual([]),
    ),
    RUN_OPTIONS,
  );
});
