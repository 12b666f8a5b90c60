import { millisecondsInDay } from 'date-fns/constants';

import { buildGoal } from '@/tests/support/goal-samples';

import { describeTimeLeft, sortByAttention } from './goal-attention';

const today = '2027-01-10';
const now = Date.parse(today);

it('sorts off track, at risk, stale and overdue goals before the rest', () => {
  const goals = [
    { id: 'healthy', activeAt: now - 14 * millisecondsInDay + 1 },
    { id: 'overdue', dueDate: '2027-01-09' },
    { id: 'stale', activeAt: now - 14 * millisecondsInDay },
    { id: 'at-risk', checkInStatus: 'at_risk' },
    { id: 'off-track', checkInStatus: 'off_track' },
  ].map((overrides) => buildGoal({ activeAt: now, ...overrides }));

  expect(sortByAttention(goals, { now, today }).map(({ id }) => id)).toEqual([
    'off-track',
    'at-risk',
    'stale',
    'overdue',
    'healthy',
  ]);
});

it.each([
  ['2027-01-11', '1 day left'],
  ['2027-01-10', 'Due today'],
  ['2027-01-07', '3 days overdue'],
])('describes the due date %s as "%s"', (dueDate, expectedText) => {
  expect(describeTimeLeft(dueDate, today)).toBe(expectedText);
});
