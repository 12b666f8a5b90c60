import type { CheckIn } from '@/domain/goals/check-in';
import type { Goal } from '@/domain/goals/goal';

import { buildGoal } from './goal-samples';
import { storeFixture } from './store-fixture';
import { createUniqueId } from './unique-values';

/** A null `id` creates a company goal. */
type Owner = { id: string | null; orgId: string };

/** By default an open goal that only its owner and their manager can read. */
export function createGoalFixture(owner: Owner, overrides: Partial<Goal> = {}): Promise<Goal> {
  const now = Date.now();
  const times = { createdAt: now, activeAt: now, updatedAt: now };
  return storeFixture(
    'goals',
    buildGoal({ id: createUniqueId(), orgId: owner.orgId, ownerId: owner.id, ...times, ...overrides }),
  );
}

export function createCheckInFixture(goal: Goal, overrides: Partial<CheckIn> = {}): Promise<CheckIn> {
  return storeFixture<CheckIn>('goalCheckIns', {
    id: createUniqueId(),
    orgId: goal.orgId,
    goalId: goal.id,
    ownerId: goal.ownerId,
    status: 'on_track',
    values: {},
    note: 'Going to plan.',
    progress: 0,
    checkedInAt: Date.now(),
    createdAt: Date.now(),
    ...overrides,
  });
}
