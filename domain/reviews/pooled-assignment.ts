import * as z from 'zod/mini';

import { assignmentSchema, type Assignment } from './assignment';

export const MIN_POOL_SIZE = 3;

/** Only its reviewer reads it. It is never deleted, because a changed count would reveal its status. */
export const pooledAssignmentSchema = z.extend(assignmentSchema, {
  /** The manager or admin who picked or approved a peer. Null for an upward review. */
  chosenById: z.nullable(z.string()),
  /** A withdrawn review cannot be submitted, and stays out of the pool if it already was. */
  withdrawal: z.nullable(z.enum(['declined', 'removed'])),
});

export type PooledAssignment = z.infer<typeof pooledAssignmentSchema>;

/** Whether the reviewer still sees the assignment. They keep a withdrawn one that they had submitted. */
export function isStillAssigned({ status, withdrawal }: Assignment & Partial<PooledAssignment>): boolean {
  return status === 'submitted' || !withdrawal;
}

/** It ignores the status, so what is withheld from a pool's member does not show whether they submitted. */
export function isPoolMembership({ withdrawal }: Pick<PooledAssignment, 'withdrawal'>): boolean {
  return withdrawal !== 'removed';
}

interface PoolRoles {
  subjectId: string;
  managerId: string | null;
  /** Everyone who picked or approved a reviewer of this pool. */
  chooserIds: readonly (string | null)[];
}

/** These members read the pool and know who is in it, so they could subtract their own answers. */
export function canJoinPool(reviewerId: string, { subjectId, managerId, chooserIds }: PoolRoles): boolean {
  return ![subjectId, managerId, ...chooserIds].includes(reviewerId);
}

export function getReviewCollections(isPooled: boolean): {
  assignments: 'assignments' | 'pooledAssignments';
  answers: 'reviewAnswers' | 'pooledAnswers';
} {
  return isPooled
    ? { assignments: 'pooledAssignments', answers: 'pooledAnswers' }
    : { assignments: 'assignments', answers: 'reviewAnswers' };
}
