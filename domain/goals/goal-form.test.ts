import { buildGoal, buildKeyResult } from '@/tests/support/goal-samples';

import {
  createKeyResultDraft,
  findKeyResultProblems,
  goalFormSchema,
  toGoalDraft,
  toGoalFields,
} from './goal-form';
import { getGoalFields } from './merge-goal-fields';

const keyResult = { ...createKeyResultDraft('id'), title: 'Sign-ups', targetText: '10' };

it('refuses a start that equals its target, however they are written', () => {
  expect(findKeyResultProblems({ ...keyResult, startText: '5,9', targetText: '5.90' }).targetText).toBe(
    'The target must differ from the start.',
  );
});

it('ignores the numbers of a key result that is done or not done', () => {
  expect(findKeyResultProblems({ ...keyResult, kind: 'binary', targetText: '' })).toEqual({});
});

it('refuses a sixth key result', () => {
  const draft = { ...toGoalDraft(getGoalFields(buildGoal())), keyResults: Array(6).fill(keyResult) };

  expect(goalFormSchema.safeParse(draft).success).toBe(false);
});

it('saves an untouched form as the same fields', () => {
  const fields = getGoalFields(
    buildGoal({ keyResults: [buildKeyResult({ startValue: 1.125, targetValue: 1200 })] }),
  );

  expect(toGoalFields(goalFormSchema.parse(toGoalDraft(fields)))).toEqual(fields);
});
