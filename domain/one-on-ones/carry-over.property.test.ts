import fc from 'fast-check';

import { createAgendaItem, createNote } from '@/tests/support/agenda-item-fixture';

import { addCalendarDays } from '../dates/calendar-date';
import { carryOverItems } from './carry-over';
import { findNextMeeting } from './meeting';
import { getOpenItems, type Note } from './note';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };
const FIRST_DATE = '2027-01-01';

// Few distinct ids and texts, so that notes often share them.
const itemArbitrary = fc.record({
  id: fc.constantFrom('1', '2', '3', '4'),
  text: fc.constantFrom('a', 'b', 'c'),
  done: fc.boolean(),
  ownerId: fc.constantFrom(null, 'manager', 'report'),
});

const agendaArbitrary = fc.uniqueArray(itemArbitrary, { selector: ({ id }) => id });

/** Each step moves one meeting and advances the date. */
const historyArbitrary = fc.record({
  agendas: fc.array(agendaArbitrary, { minLength: 2, maxLength: 4 }),
  steps: fc.array(fc.record({ noteIndex: fc.nat(3), dayOffset: fc.nat(12), elapsedDayCount: fc.nat(3) }), {
    minLength: 1,
  }),
});

function assertCarryOverProperty(
  check: (before: readonly Note[], after: readonly Note[], today: string) => void,
) {
  fc.assert(
    fc.property(historyArbitrary, ({ agendas, steps }) => {
      let today = FIRST_DATE;
      let notes: readonly Note[] = agendas.map((agenda, index) =>
        createNote(`m_r_${index}`, addCalendarDays(FIRST_DATE, 2 * index), {
          agenda: agenda.map((item) => createAgendaItem(item.text, item)),
        }),
      );
      for (const { noteIndex, dayOffset, elapsedDayCount } of steps) {
        const meetingDate = addCalendarDays(FIRST_DATE, dayOffset);
        const isDateAvailable = notes.every((note) => note.meetingDate !== meetingDate);
        const before = notes.map((note, index) =>
          index === noteIndex && isDateAvailable ? { ...note, meetingDate } : note,
        );
        today = addCalendarDays(today, elapsedDayCount);
        notes = carryOverItems(before, today);
        check(before, notes, today);
      }
    }),
    RUN_OPTIONS,
  );
}

function describeOpenItems(notes: readonly Note[]) {
  return new Set(notes.flatMap(getOpenItems).map(({ text, ownerId }) => `${text}/${ownerId}`));
}

it('removes no open action from its owner, and opens no other item', () => {
  assertCarryOverProperty((before, after) =>
    expect(describeOpenItems(after)).toEqual(describeOpenItems(before)),
  );
});

it('leaves every carried item open on the next meeting only', () => {
  assertCarryOverProperty((_, after, today) => {
    const nextNote = findNextMeeting(after, today);
    const otherNotes = nextNote ? after.filter((note) => note !== nextNote) : [];
    const misplacedItems = otherNotes.flatMap((note) =>
      getOpenItems(note).filter(({ id }) => note.meetingDate < today || note.carriedInIds.includes(id)),
    );

    expect(misplacedItems).toEqual([]);
  });
});

it('never repeats an id within a note', () => {
  assertCarryOverProperty((_, after) => {
    for (const { agenda } of after) expect(new Set(agenda.map(({ id }) => id)).size).toBe(agenda.length);
  });
});

it('changes nothing when run again', () => {
  assertCarryOverProperty((_, after, today) => expect(carryOverItems(after, today)).toBe(after));
});
