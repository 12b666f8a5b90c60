import * as z from 'zod/mini';

import { applyCheckIn, applyEdit, createGoal } from '@/domain/goals/apply-goal-change';
import type { Goal } from '@/domain/goals/goal';
import { changeCompanyGoalContract, goalChangeSchema } from '@/domain/goals/goal-change';
import { callFunction } from '@/lib/callables/call-function';
import type { ItemDescription, OutboxItem, OutboxOperation } from '@/lib/outbox/outbox-operation';

import { getGoalFormHref } from './goal-routes';
import { writeGoalChange } from './write-goal-change';

const payloadSchema = z.object({ ownerId: z.nullable(z.string()), change: goalChangeSchema });

export type GoalPayload = z.infer<typeof payloadSchema>;
export type GoalItem = OutboxItem<GoalPayload>;

function describeGoalItem({ id, payload: { ownerId, change } }: GoalItem): ItemDescription {
  if (change.kind === 'check_in') return { label: 'Your check-in', text: change.checkIn.note };

  const { title, description, keyResults, outcome, reflection } = change.fields;
  const goal = { id: change.goalId, ownerId };
  if (outcome !== null) {
    return { label: 'Your goal’s outcome', text: reflection, editHref: getGoalFormHref(goal, 'end', id) };
  }
  return {
    label: change.kind === 'create' ? 'Your goal' : 'Your change to a goal',
    text: [title, description, ...keyResults.map((keyResult) => keyResult.title)].filter(Boolean).join('\n'),
    editHref: getGoalFormHref(goal, 'edit', id),
  };
}

/** The id of a `create` item is the goal's id. */
export const changeGoalOperation: OutboxOperation<GoalPayload> = {
  kind: 'change_goal',
  payloadSchema,
  describe: describeGoalItem,
  getDependencyKey: ({ payload }) => payload.change.goalId,
  async send(context, { id, payload: { ownerId, change } }) {
    if (ownerId === null) await callFunction(context, changeCompanyGoalContract, { changeId: id, change });
    else await writeGoalChange(context, id, change);
  },
};

/** Applies outbox `items`, oldest first, to the server's goals. Of the refused items, only creations apply. */
export function applyGoalItems(orgId: string, goals: readonly Goal[], items: readonly GoalItem[]): Goal[] {
  const goalsById = new Map(goals.map((goal) => [goal.id, goal]));

  for (const { id, payload, refusal } of items) {
    const { ownerId, change } = payload;
    const goal = goalsById.get(change.goalId);
    if (change.kind === 'create') {
      goalsById.set(change.goalId, goal ?? createGoal({ orgId, ownerId }, change));
    } else if (goal && refusal === null) {
      goalsById.set(
        goal.id,
        change.kind === 'edit' ? applyEdit(goal, id, change) : applyCheckIn(goal, change),
      );
    }
  }
  return [...goalsById.values()];
}
