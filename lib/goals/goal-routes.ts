import type { Href } from 'expo-router';

import type { Goal } from '@/domain/goals/goal';

// A goal's path names its owner, because the reader's access, and so the cache key, depends on them.
const COMPANY_SEGMENT = 'company';

type GoalAddress = Pick<Goal, 'id' | 'ownerId'>;

export function parseOwnerSegment(segment: string): string | null {
  return segment === COMPANY_SEGMENT ? null : segment;
}

function createHref(ownerId: string | null, path: string): Href {
  return `/goals/${ownerId ?? COMPANY_SEGMENT}${path}` as Href;
}

export function getGoalListHref(ownerId: string | null): Href {
  return createHref(ownerId, '');
}

export function getNewGoalHref(ownerId: string | null, parentId?: string): Href {
  return createHref(ownerId, parentId ? `/new?parentId=${parentId}` : '/new');
}

export function getGoalHref({ id, ownerId }: GoalAddress): Href {
  return createHref(ownerId, `/${id}`);
}

/** `itemId` names the refused outbox item that the form corrects. */
export function getGoalFormHref(
  { id, ownerId }: GoalAddress,
  form: 'edit' | 'check-in' | 'end',
  itemId?: string,
): Href {
  return createHref(ownerId, `/${id}/${form}${itemId ? `?itemId=${itemId}` : ''}`);
}
