import * as z from 'zod/mini';

import { assignmentSchema } from './assignment';

export const MIN_POOL_SIZE = 3;

/** Only its reviewer reads it. It is never deleted, because a changed count would reveal its status. */
export const pooledAssignmentSchema = z.extend(assignmentSchema, {
  /** The manager or admin who picked or approved a peer. Null for an upward review. */
  chosenById: z.nullable(z.string()),
  /** A withdrawn review cannot be submitted, and stays out of the pool if it already was. */
  withdrawal: z.nullable(z.enum(['declined', 'removed'])),
});

export type PooledAssignment = z.infer<typeof pooledAssignmentSchema>;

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
