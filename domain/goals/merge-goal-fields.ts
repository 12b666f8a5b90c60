import type { Goal, GoalFields } from './goal';
import type { GoalEdit } from './goal-change';
import type { KeyResultDefinition } from './key-result';

export interface MergedFields {
  /** Where both sides changed a field, the edit's value. */
  fields: GoalFields;
  hasConflict: boolean;
}

export function getGoalFields(goal: Goal): GoalFields {
  const { title, description, dueDate, visibility, parentId, outcome, reflection } = goal;
  const keyResults = goal.keyResults.map(({ currentValue, checkedInAt, ...definition }) => definition);
  return { title, description, dueDate, visibility, parentId, keyResults, outcome, reflection };
}

/** Compares primitives and flat objects. */
function isEqual(first: unknown, second: unknown): boolean {
  const serialiseValue = (value: unknown): string | undefined =>
    JSON.stringify(value, value && typeof value === 'object' ? Object.keys(value).sort() : null);
  return serialiseValue(first) === serialiseValue(second);
}

/** A three-way merge, field by field and key result by key result, of an edit into the goal as it is now. */
export function mergeGoalFields(goal: Goal, edit: Pick<GoalEdit, 'fields' | 'baseFields'>): MergedFields {
  const { fields, baseFields } = edit;
  const currentFields = getGoalFields(goal);
  let hasConflict = false;

  function mergeValue<Value>(select: (side: GoalFields) => Value): Value {
    const [base, edited, current] = [select(baseFields), select(fields), select(currentFields)];
    if (isEqual(edited, base)) return current;
    hasConflict ||= !isEqual(current, base) && !isEqual(current, edited);
    return edited;
  }

  const keyResultIds = new Set([...currentFields.keyResults, ...fields.keyResults].map(({ id }) => id));
  const mergeKeyResult = (id: string): KeyResultDefinition | undefined =>
    mergeValue(({ keyResults }) => keyResults.find((keyResult) => keyResult.id === id));

  const mergedFields: GoalFields = {
    title: mergeValue(({ title }) => title),
    description: mergeValue(({ description }) => description),
    dueDate: mergeValue(({ dueDate }) => dueDate),
    visibility: mergeValue(({ visibility }) => visibility),
    outcome: mergeValue(({ outcome }) => outcome),
    reflection: mergeValue(({ reflection }) => reflection),
    // Never a conflict, because delivery itself drops a parent that has become private.
    parentId: fields.parentId === baseFields.parentId ? currentFields.parentId : fields.parentId,
    keyResults: [...keyResultIds].flatMap((id) => mergeKeyResult(id) ?? []),
  };
  return { fields: mergedFields, hasConflict };
}
