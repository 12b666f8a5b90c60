import type { CheckInInput } from '@/domain/goals/check-in';
import type { Goal, GoalFields } from '@/domain/goals/goal';
import type { CheckInChange, GoalCreation, GoalEdit } from '@/domain/goals/goal-change';
import type { KeyResult } from '@/domain/goals/key-result';
import { getGoalFields } from '@/domain/goals/merge-goal-fields';

export function buildKeyResult(overrides: Partial<KeyResult> = {}): KeyResult {
  return {
    id: 'bugs',
    kind: 'number',
    title: 'Open bugs',
    startValue: 10,
    targetValue: 0,
    currentValue: 10,
    unit: 'bugs',
    checkedInAt: null,
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: 'goal',
    orgId: 'organisation',
    ownerId: 'owner',
    title: 'Make checkout reliable',
    description: '',
    dueDate: '2099-03-31',
    visibility: 'owner_manager',
    parentId: null,
    keyResults: [buildKeyResult()],
    checkInStatus: 'on_track',
    checkedInAt: null,
    activeAt: 0,
    outcome: null,
    reflection: '',
    endedAt: null,
    editIds: [],
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

export function buildCreation(goalId: string, overrides: Partial<GoalFields> = {}): GoalCreation {
  return {
    kind: 'create',
    goalId,
    fields: { ...getGoalFields(buildGoal()), ...overrides },
    changedAt: Date.now(),
  };
}

/** An edit by a phone that shows `goal`. */
export function buildEdit(goal: Goal, changes: Partial<GoalFields>): GoalEdit {
  const baseFields = getGoalFields(goal);
  return {
    kind: 'edit',
    goalId: goal.id,
    fields: { ...baseFields, ...changes },
    baseFields,
    changedAt: Date.now(),
  };
}

export function buildCheckInChange(
  { id }: Pick<Goal, 'id'>,
  changedAt: number,
  overrides: Partial<CheckInInput> = {},
): CheckInChange {
  const checkIn: CheckInInput = { status: 'on_track', values: {}, note: '', progress: 0, ...overrides };
  return { kind: 'check_in', goalId: id, changedAt, checkIn };
}
