import type { Goal } from '@/domain/goals/goal';
import type { KeyResult } from '@/domain/goals/key-result';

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
    status: 'on_track',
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
