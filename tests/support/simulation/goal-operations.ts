import { toCheckInChange } from '@/domain/goals/check-in-form';
import { goalStatusSchema, type Goal } from '@/domain/goals/goal';
import type { GoalChange } from '@/domain/goals/goal-change';
import { applyGoalItems, changeGoalOperation, type GoalItem } from '@/lib/goals/goal-operations';

import { buildCreation, buildEdit, buildKeyResult } from '../goal-samples';
import { sendForm } from './send-form';
import { createOwnGoalsQuery } from './simulated-client';
import { logWrite, type SimulationContext } from './simulation-context';

/** Picks one of the member's goals as their screen shows them, with the outbox applied to the server's. */
function pickGoal({ client, random }: SimulationContext): Goal | undefined {
  const { session } = client.app;
  const { items, deliveredItems } = session.outbox.store.getState();
  const goals = applyGoalItems(
    session.orgId,
    session.liveQueries.getObserver(createOwnGoalsQuery(session)).getState().items,
    [...deliveredItems, ...items].filter(({ kind }) => kind === changeGoalOperation.kind) as GoalItem[],
  );
  return goals.length > 0 ? random.pickItem(goals) : undefined;
}

function composeChange(
  context: SimulationContext,
  kind: 'goal' | 'checkIn',
  createChange: (marker: string) => GoalChange,
) {
  const ownerId = context.client.member.id;
  const { marker } = logWrite(context, kind, { readerIds: [ownerId] });
  return { marker, payload: { ownerId, change: createChange(marker) } };
}

export async function createGoal(context: SimulationContext): Promise<boolean> {
  await sendForm(
    context,
    'goal/new',
    changeGoalOperation,
    () => composeChange(context, 'goal', (title) => buildCreation('unsent', { title })),
    (payload, goalId) => ({ ...payload, change: { ...payload.change, goalId } }),
  );
  return true;
}

/** The member's other client edits the same field, so the server refuses some edits as conflicts. */
export async function editGoal(context: SimulationContext): Promise<boolean> {
  const goal = pickGoal(context);
  if (!goal) return false;

  await sendForm(context, 'goal/edit', changeGoalOperation, () =>
    composeChange(context, 'goal', (marker) => buildEdit(goal, { description: goal.description + marker })),
  );
  return true;
}

export async function checkInOnGoal(context: SimulationContext): Promise<boolean> {
  const goal = pickGoal(context);
  if (!goal) return false;

  const status = context.random.pickItem(goalStatusSchema.options);
  const valueTexts = { [buildKeyResult().id]: String(context.random.pickInteger(1000)) };
  await sendForm(context, 'goal/check-in', changeGoalOperation, () =>
    composeChange(context, 'checkIn', (note) =>
      toCheckInChange(goal, { status, valueTexts, note }, Date.now()),
    ),
  );
  return true;
}
