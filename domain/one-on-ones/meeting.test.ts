import { createAgendaItem, createNote } from '@/tests/support/agenda-item-fixture';

import { addCalendarDays } from '../dates/calendar-date';
import { findNextMeeting, hasRecentMeeting, MAX_LISTED_ACTION_COUNT, summariseNotes } from './meeting';
import { MAX_AGENDA_ITEM_COUNT } from './note';

const TODAY = '2027-01-31';

it('counts today’s meeting as the next one', () => {
  const meetings = [{ meetingDate: '2027-02-01' }, { meetingDate: TODAY }, { meetingDate: '2027-01-30' }];

  expect(findNextMeeting(meetings, TODAY)).toEqual({ meetingDate: TODAY });
});

it.each([
  ['2027-01-01', true],
  ['2026-12-31', false],
  ['2027-02-01', false],
])('hasRecentMeeting for a meeting on %s is %s', (meetingDate, expected) => {
  expect(hasRecentMeeting([{ meetingDate }], TODAY)).toBe(expected);
});

it('does not count a skipped meeting as the next or a recent one', () => {
  const meetings = [{ meetingDate: TODAY, isSkipped: true }];

  expect([findNextMeeting(meetings, TODAY), hasRecentMeeting(meetings, TODAY)]).toEqual([undefined, false]);
});

it('summarises only upcoming notes, notes with open items and the latest past note', () => {
  const notes = [
    createNote('m_r_open', '2026-11-01', { agenda: [createAgendaItem('Budget')] }),
    createNote('m_r_old', '2026-12-01'),
    createNote('m_r_last', '2027-01-01'),
    createNote('m_r_deleted', '2027-01-15', { isDeleted: true }),
    createNote('m_r_next', TODAY),
  ];

  expect(summariseNotes(notes, TODAY).map(({ noteId }) => noteId)).toEqual([
    'm_r_open',
    'm_r_last',
    'm_r_next',
  ]);
});

describe('the summary of 200 full agendas of actions', () => {
  const agenda = Array.from({ length: MAX_AGENDA_ITEM_COUNT }, (_, index) =>
    createAgendaItem('🎉'.repeat(200), { id: `item-${index}`, ownerId: index % 2 ? 'manager' : 'report' }),
  );
  const notes = Array.from({ length: 200 }, (_, index) =>
    createNote(`m_r_${index}`, addCalendarDays(TODAY, index - 100), { agenda }),
  );
  const meetings = summariseNotes(notes, TODAY);

  it('stays under 64 KiB', () => {
    expect(Buffer.byteLength(JSON.stringify(meetings))).toBeLessThan(64 * 1024);
  });

  it('counts the actions that it does not list', () => {
    const unlistedCount = 50 - MAX_LISTED_ACTION_COUNT;

    expect(meetings[0]?.unlistedActionCounts).toEqual({ manager: unlistedCount, report: unlistedCount });
  });
});
