import type { Assignment } from '@/domain/reviews/assignment';
import type { PooledAssignment } from '@/domain/reviews/pooled-assignment';

import type { CycleSettings } from './cycle-settings';
import { planUpwardAssignments, type PlannedAssignment } from './plan-assignments';
import {
  canJoinSubjectPool,
  getApproverId,
  getManagerId,
  isAvailable,
  listPool,
  type SubjectState,
} from './subject-state';

export interface SubjectChanges {
  /** A manager assignment here replaces the deleted one, whose id it shares. */
  created: PlannedAssignment[];
  deleted: Assignment[];
  /** Pooled assignments with their new `withdrawal`. */
  withdrawals: PooledAssignment[];
}

function isDeleted({ membersById }: SubjectState, memberId: string): boolean {
  return membersById.get(memberId)?.status === 'deleted';
}

export function isReviewable(state: SubjectState): boolean {
  return state.isParticipant && !isDeleted(state, state.subjectId);
}

/** Whether an unsubmitted assignment still matches the reporting lines. A deactivation alone changes nothing. */
function isStillDue(state: SubjectState, settings: CycleSettings, { kind, reviewerId }: Assignment): boolean {
  if (!isReviewable(state) || isDeleted(state, reviewerId)) return false;

  const isManager = reviewerId === getManagerId(state);
  const isReport = state.membersById.get(reviewerId)?.managerId === state.subjectId;
  switch (kind) {
    case 'self':
      return true;
    case 'manager':
      return isManager;
    case 'peer':
      return !isManager && !(isReport && settings.hasUpwardReviews);
    case 'upward':
      return isReport;
  }
}

function getWithdrawal(
  state: SubjectState,
  settings: CycleSettings,
  assignment: PooledAssignment,
): PooledAssignment['withdrawal'] {
  if (assignment.withdrawal === 'declined') return 'declined';
  const isKept =
    assignment.status === 'submitted' ? state.isParticipant : isStillDue(state, settings, assignment);
  return isKept && canJoinSubjectPool(state, assignment) ? null : 'removed';
}

function planMissingAssignments(
  state: SubjectState,
  settings: CycleSettings,
  deleted: readonly Assignment[],
): PlannedAssignment[] {
  if (!isReviewable(state)) return [];

  const { subjectId } = state;
  const isSubjectAvailable = isAvailable(state, subjectId);
  const managerId = getApproverId(state);
  const managerReview = state.namedAssignments.find(({ kind }) => kind === 'manager');
  const needsManagerReview = managerReview ? deleted.includes(managerReview) : isSubjectAvailable;
  const askedIds = new Set(listPool(state, 'upward').map(({ reviewerId }) => reviewerId));
  const upward =
    settings.hasUpwardReviews && isSubjectAvailable
      ? planUpwardAssignments([subjectId], state.membersById)
      : [];

  return [
    ...(needsManagerReview && managerId !== null
      ? [{ subjectId, reviewerId: managerId, kind: 'manager' as const }]
      : []),
    ...upward.filter(({ reviewerId }) => !askedIds.has(reviewerId)),
  ];
}

/**
 * Reconciles a subject's assignments with the current reporting lines and participants. It reads only the
 * current state, so the order and repetition of calls do not matter. A submitted named review is always kept.
 */
export function planSubjectChanges(state: SubjectState, settings: CycleSettings): SubjectChanges {
  const deleted = state.namedAssignments.filter(
    (assignment) => assignment.status !== 'submitted' && !isStillDue(state, settings, assignment),
  );
  return {
    created: planMissingAssignments(state, settings, deleted),
    deleted,
    withdrawals: state.pooledAssignments.flatMap((assignment) => {
      const withdrawal = getWithdrawal(state, settings, assignment);
      return withdrawal === assignment.withdrawal ? [] : { ...assignment, withdrawal };
    }),
  };
}
