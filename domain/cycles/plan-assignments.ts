import { isAvailableMember, type Member } from '@/domain/members/member';
import type { Assignment } from '@/domain/reviews/assignment';

export type PlannedAssignment = Pick<Assignment, 'subjectId' | 'reviewerId' | 'kind'>;
export type ReportingLine = Pick<Member, 'status' | 'managerId'>;

export interface AssignmentPlan {
  /** The invited and active members among those requested. */
  participantIds: string[];
  assignments: PlannedAssignment[];
  /** Participants who get no manager review. Those whose manager is deactivated come first. */
  unmanagedParticipants: { id: string; isManagerDeactivated: boolean }[];
}

/** Plans a self assignment for each participant, and a manager assignment where the manager is available. */
export function planAssignments(
  requestedIds: readonly string[],
  membersById: ReadonlyMap<string, ReportingLine>,
): AssignmentPlan {
  const plan: AssignmentPlan = { participantIds: [], assignments: [], unmanagedParticipants: [] };

  for (const id of new Set(requestedIds)) {
    const member = membersById.get(id);
    if (!member || !isAvailableMember(member)) continue;
    plan.participantIds.push(id);
    plan.assignments.push({ subjectId: id, reviewerId: id, kind: 'self' });

    const manager = member.managerId === null ? undefined : membersById.get(member.managerId);
    if (member.managerId !== null && manager && isAvailableMember(manager)) {
      plan.assignments.push({ subjectId: id, reviewerId: member.managerId, kind: 'manager' });
    } else {
      plan.unmanagedParticipants.push({ id, isManagerDeactivated: manager?.status === 'deactivated' });
    }
  }
  plan.unmanagedParticipants.sort(
    (first, second) => Number(second.isManagerDeactivated) - Number(first.isManagerDeactivated),
  );
  return plan;
}

/** Plans an upward assignment for each available direct report of `subjectIds`. */
export function planUpwardAssignments(
  subjectIds: readonly string[],
  membersById: ReadonlyMap<string, ReportingLine>,
): PlannedAssignment[] {
  const subjectIdSet = new Set(subjectIds);
  return [...membersById].flatMap(([reviewerId, member]): PlannedAssignment[] =>
    member.managerId !== null && subjectIdSet.has(member.managerId) && isAvailableMember(member)
      ? [{ subjectId: member.managerId, reviewerId, kind: 'upward' }]
      : [],
  );
}

/** Pairs every subject with every reviewer other than themselves. */
export function planPeerAssignments(
  subjectIds: readonly string[],
  reviewerIds: readonly string[],
): PlannedAssignment[] {
  return [...new Set(subjectIds)].flatMap((subjectId) =>
    [...new Set(reviewerIds)]
      .filter((reviewerId) => reviewerId !== subjectId)
      .map((reviewerId): PlannedAssignment => ({ subjectId, reviewerId, kind: 'peer' })),
  );
}
