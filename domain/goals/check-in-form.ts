import * as z from 'zod/mini';

import { applyCheckIn, getCheckInTime } from './apply-goal-change';
import { checkInInputSchema } from './check-in';
import { goalStatusSchema, type Goal } from './goal';
import type { CheckInChange } from './goal-change';
import { findNumberProblem, parseNumber } from './parse-number';
import { calculateGoalProgress } from './progress';

export const checkInDraftSchema = z.object({
  status: goalStatusSchema,
  /** By key result id. A blank or missing text leaves the value as it is. */
  valueTexts: z.record(z.string(), z.string()),
  note: z.string(),
});

export type CheckInDraft = z.infer<typeof checkInDraftSchema>;

export function findValueProblem(text = ''): string | undefined {
  return text.trim() === '' ? undefined : findNumberProblem(text);
}

/** Ignores a draft's text for a key result that `goal` no longer has. */
export function createCheckInFormSchema({ keyResults }: Goal): z.ZodMiniType<CheckInDraft, CheckInDraft> {
  return z.extend(checkInDraftSchema, {
    note: checkInInputSchema.shape.note,
    valueTexts: checkInDraftSchema.shape.valueTexts.check(
      z.refine((valueTexts) => keyResults.every(({ id }) => !findValueProblem(valueTexts[id]))),
    ),
  });
}

export function toCheckInChange(
  goal: Goal,
  { status, valueTexts, note }: CheckInDraft,
  now: number,
): CheckInChange {
  const entries = goal.keyResults.flatMap(({ id }) => {
    const value = parseNumber(valueTexts[id] ?? '');
    return value === null ? [] : [[id, value] as const];
  });
  const checkIn = { status, values: Object.fromEntries(entries), note, progress: null };
  const changedAt = getCheckInTime(goal, now);
  const progress = calculateGoalProgress(applyCheckIn(goal, { changedAt, checkIn }).keyResults);
  return { kind: 'check_in', goalId: goal.id, changedAt, checkIn: { ...checkIn, progress } };
}
