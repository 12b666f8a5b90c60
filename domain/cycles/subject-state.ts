import { isAvailableMember } from '@/domain/members/member';
import type { Nomination } from '@/domain/nominations/nomination';
import type { Assignment } from '@/domain/reviews/assignment';
import { canJoinPool, type PooledAssignment } from '@/domain/reviews/pooled-assignment';

import type { CycleSettings } from './cycle-settings';
import type { ReportingLine } from './plan-assignments';

/** Everything that one cycle holds about one subject. It includes pooled statuses, so it never leaves the server. */
export interface SubjectState {
  subjectId: string;
  isParticipant: boolean;
  namedAssignments: Assignment[];
  pooledAssignments: PooledAssignment[];
  nomination: Nomination | null;
  /** Holds the subject, their manager, their reviewers and nominees and, for upward reviews, their reports. */
  membersById: ReadonlyMap<string, ReportingLine>;
}

export function getManagerId({ subjectId, membersById }: SubjectState): string | null {
  return membersById.get(subjectId)?.managerId ?? null;
}

export function isAvailable({ membersById }: SubjectState, memberId: string | null): memberId is string {
  const member = membersById.get(memberId ?? '');
  return member !== undefined && isAvailableMember(member);
}

/** Null when the subject's manager is missing or deactivated. */
export function getApproverId(state: SubjectState): string | null {
  const managerId = getManagerId(state);
  return isAvailable(state, managerId) ? managerId : null;
}

export function listPool(state: SubjectState, kind: Assignment['kind']): PooledAssignment[] {
  return state.pooledAssignments.filter((assignment) => assignment.kind === kind);
}

export function canJoinSubjectPool(
  state: SubjectState,
  { reviewerId, kind }: Pick<Assignment, 'reviewerId' | 'kind'>,
): boolean {
  return canJoinPool(reviewerId, {
    subjectId: state.subjectId,
    managerId: getManagerId(state),
    chooserIds: listPool(state, kind).map(({ chosenById }) => chosenById),
  });
}

/** A reviewer has one review per subject, which excludes the manager and, with upward reviews, reports. */
export function canBePeer(
  reviewer: ReportingLine & { id: string },
  subject: { id: string; managerId: string | null },
  { hasUpwardReviews }: CycleSettings,
): boolean {
  const isUpwardReviewer = hasUpwardReviews && reviewer.managerId === subject.id;
  const isSubjectOrManager = reviewer.id === subject.id || reviewer.id === subject.managerId;
  return isAvailableMember(reviewer) && !isSubjectOrManager && !isUpwardReviewer;
}

/** Keeps those of `reviewerIds` whom `chooserId` may ask for a peer review of the subject. */
export function filterEligiblePeers(
  state: SubjectState,
  settings: CycleSettings,
  { reviewerIds, chooserId }: { reviewerIds: readonly string[]; chooserId: string },
): string[] {
  const subject = { id: state.subjectId, managerId: getManagerId(state) };
  const managerReview = state.namedAssignments.find(({ kind }) => kind === 'manager');

  return [...new Set(reviewerIds)].filter((id) => {
    const reviewer = state.membersById.get(id);
    if (!reviewer || !canBePeer({ ...reviewer, id }, subject, settings)) return false;
    // A former manager's submitted review is kept.
    if (managerReview?.reviewerId === id && managerReview.status === 'submitted') return false;
    if (settings.peerReviews === 'named') return true;
    return id !== chooserId && canJoinSubjectPool(state, { reviewerId: id, kind: 'peer' });
  });
}
