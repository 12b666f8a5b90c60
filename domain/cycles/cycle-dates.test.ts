import { limitNominationDueDate } from './cycle-dates';
import { DEFAULT_CYCLE_SETTINGS } from './cycle-settings';

it('never leaves nominations due after a due date that was moved into the past', () => {
  const cycle = { dueDate: '2027-03-10', settings: DEFAULT_CYCLE_SETTINGS };

  expect(limitNominationDueDate('2027-03-30', cycle, '2027-03-15')).toBe('2027-03-10');
});
