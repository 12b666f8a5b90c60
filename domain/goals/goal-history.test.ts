import { buildGoal } from '@/tests/support/goal-samples';

import { createGoalHistory } from './goal-history';

const goal = buildGoal({ createdAt: Date.parse('2027-01-01'), dueDate: '2027-01-11' });
const buildCheckIn = (date, progress) => ({
  id: date,
  status: 'at_risk',
  progress,
  checkedInAt: Date.parse(date),
});

it('plots check-ins between the start and the due date', () => {
  const history = createGoalHistory(
    goal,
    [buildCheckIn('2027-01-06', 40), buildCheckIn('2027-01-03', 10)],
    '2027-01-07',
    'UTC',
  );

  expect(history).toMatchObject({
    points: [
      { x: 0.2, y: 0.1 },
      { x: 0.5, y: 0.4 },
    ],
    currentX: 0.6,
    elapsedPercentage: 60,
  });
});

it('extends past the due date of an overdue goal', () => {
  expect(createGoalHistory(goal, [], '2027-01-21', 'UTC')).toMatchObject({
    currentX: 1,
    dueX: 0.5,
    elapsedPercentage: 100,
  });
});

it('plots the status of a goal without key results', () => {
  const history = createGoalHistory(
    { ...goal, keyResults: [] },
    [buildCheckIn('2027-01-06', null)],
    '2027-01-07',
    'UTC',
  );

  expect(history.points).toMatchObject([{ y: 0.5 }]);
});
