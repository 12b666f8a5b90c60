import { cycleInputSchema } from './cycle-input';
import { DEFAULT_CYCLE_SETTINGS } from './cycle-settings';
import { createCycleInput, CYCLE_TEMPLATES, moveCycleDates } from './cycle-templates';
import { findLaunchBlocker } from './launch-checks';

it.each(CYCLE_TEMPLATES)('can launch the template $id as it is', (template) => {
  const input = cycleInputSchema.parse(createCycleInput(template, '2027-03-01'));

  expect(findLaunchBlocker(input, 1)).toBeNull();
});

it('gives a blank cycle the default settings', () => {
  expect(createCycleInput(undefined, '2027-03-01').settings).toEqual(DEFAULT_CYCLE_SETTINGS);
});

it('keeps the distances between the dates of a copy', () => {
  const input = createCycleInput({ durationDays: 10, earlyDurationDays: 4 }, '2026-03-01');

  expect(moveCycleDates(input, '2027-06-01')).toMatchObject({
    dueDate: '2027-06-11',
    settings: { earlyDueDate: '2027-06-05' },
  });
});

it('blocks a launch in which a kind of review has no question', () => {
  const questions = [{ id: 'q1', kind: 'text', prompt: 'Wins', reviewKinds: ['self'] }];

  expect(findLaunchBlocker({ questions, settings: DEFAULT_CYCLE_SETTINGS }, 1)).toBe('kind_has_no_questions');
});
