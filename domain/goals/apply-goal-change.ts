import { RefusalError } from '@/domain/errors/refusal-error';

import type { CheckIn } from './check-in';
import { MAX_EDIT_ID_COUNT, type Goal } from './goal';
import type { CheckInChange, GoalCreation, GoalEdit } from './goal-change';
import { MAX_KEY_RESULT_COUNT, type KeyResult, type KeyResultDefinition } from './key-result';
import { mergeGoalFields } from './merge-goal-fields';

type Ownership = Pick<Goal, 'orgId' | 'ownerId'>;

function defineKeyResult(definition: KeyResultDefinition, previous?: KeyResult): KeyResult {
  return previous?.kind === definition.kind && previous.checkedInAt !== null
    ? { ...previous, ...definition }
    : { ...definition, currentValue: definition.startValue, checkedInAt: null };
}

export function createGoal({ orgId, ownerId }: Ownership, { goalId, fields, changedAt }: GoalCreation): Goal {
  return {
    ...fields,
    id: goalId,
    orgId,
    ownerId,
    keyResults: fields.keyResults.map((definition) => defineKeyResult(definition)),
    checkInStatus: 'on_track',
    checkedInAt: null,
    activeAt: changedAt,
    outcome: null,
    endedAt: null,
    editIds: [],
    createdAt: changedAt,
    updatedAt: changedAt,
  };
}

export function createCheckIn({ orgId, ownerId }: Ownership, id: string, change: CheckInChange): CheckIn {
  const { goalId, changedAt, checkIn } = change;
  return { ...checkIn, id, orgId, ownerId, goalId, checkedInAt: changedAt, createdAt: changedAt };
}

/** Refuses an edit that would overwrite one from another phone. */
export function assertEditApplies(goal: Goal, edit: GoalEdit): void {
  const { fields, hasConflict } = mergeGoalFields(goal, edit);
  if (hasConflict) {
    throw new RefusalError(
      'goal_edit_conflict',
      `An edited field of goal ${goal.id} differs from baseFields`,
    );
  }
  if (fields.keyResults.length > MAX_KEY_RESULT_COUNT) {
    throw new RefusalError('key_result_limit_reached', `keyResults has ${fields.keyResults.length} entries`);
  }
}

/** Applies once for each `editId`. */
export function applyEdit(goal: Goal, editId: string, edit: GoalEdit): Goal {
  if (goal.editIds.includes(editId)) return goal;

  const { fields } = mergeGoalFields(goal, edit);
  const isReopened = goal.outcome !== null && fields.outcome === null;
  const findKeyResult = (id: string): KeyResult | undefined =>
    goal.keyResults.find((result) => result.id === id);
  return {
    ...goal,
    ...fields,
    keyResults: fields.keyResults.map((definition) =>
      defineKeyResult(definition, findKeyResult(definition.id)),
    ),
    endedAt: fields.outcome === null ? null : (goal.endedAt ?? edit.changedAt),
    activeAt: isReopened ? Math.max(goal.activeAt, edit.changedAt) : goal.activeAt,
    editIds: [...goal.editIds, editId].slice(-MAX_EDIT_ID_COUNT),
  };
}

/** Sets the status and each value unless a newer check-in has, so the order of delivery does not matter. */
export function applyCheckIn(
  goal: Goal,
  { changedAt, checkIn }: Omit<CheckInChange, 'kind' | 'goalId'>,
): Goal {
  const isNewerThan = ({ checkedInAt }: Goal | KeyResult): boolean => changedAt > (checkedInAt ?? 0);
  const keyResults = goal.keyResults.map((keyResult) => {
    const currentValue = checkIn.values[keyResult.id];
    return typeof currentValue === 'number' && isNewerThan(keyResult)
      ? { ...keyResult, currentValue, checkedInAt: changedAt }
      : keyResult;
  });

  return {
    ...goal,
    ...(isNewerThan(goal) && { checkInStatus: checkIn.status, checkedInAt: changedAt }),
    keyResults,
    activeAt: Math.max(goal.activeAt, changedAt),
  };
}

/** Returns a time after the goal's last check-in, regardless of clock skew between devices. */
export function getCheckInTime(goal: Goal, now: number): number {
  return Math.max(now, (goal.checkedInAt ?? 0) + 1);
}
