import { createAgendaItem, createNote } from '@/tests/support/agenda-item-fixture';
import { buildGoal } from '@/tests/support/goal-samples';

import { toActionEntries, toGoalSetEntry } from './timeline-entry';

const FINISHED_ACTION = createAgendaItem('Write the proposal', { ownerId: 'report', done: true });

it('dates an entry in the organisation’s time zone', () => {
  const goal = buildGoal({ createdAt: Date.parse('2026-12-31T20:00Z') });

  expect(toGoalSetEntry(goal, 'Pacific/Auckland').date).toBe('2027-01-01');
});

it('lists only the finished actions that the person owns', () => {
  const agenda = [
    FINISHED_ACTION,
    createAgendaItem('Open action', { ownerId: 'report' }),
    createAgendaItem('Manager action', { ownerId: 'manager', done: true }),
    createAgendaItem('Talking point', { done: true }),
  ];

  const entries = toActionEntries(createNote('note', '2027-01-04', { agenda }), 'report', '2027-01-10');

  expect(entries).toMatchObject([{ date: '2027-01-04', action: FINISHED_ACTION }]);
});

it('dates an action today when its meeting is still to come', () => {
  const note = createNote('note', '2027-02-01', { agenda: [FINISHED_ACTION] });

  expect(toActionEntries(note, 'report', '2027-01-10')).toMatchObject([{ date: '2027-01-10' }]);
});
