import type { Cycle } from '@/domain/cycles/cycle';
import { launchCycleContract } from '@/domain/cycles/cycle-contracts';
import { DEFAULT_CYCLE_SETTINGS, type CycleSettings } from '@/domain/cycles/cycle-settings';
import { approveNominationsContract, nominatePeersContract } from '@/domain/nominations/nomination-contracts';
import { completeDeletionContract } from '@/domain/privacy/deletion-request';
import { submitReviewContract } from '@/domain/reviews/answers';
import { getAssignmentId, type AssignmentKind } from '@/domain/reviews/assignment';

import { callFunction } from './call-function';
import { createMemberFixture, updateMemberFixture, type MemberFixture } from './member-fixture';
import { createCycleFixture, VALID_ANSWERS } from './review-fixtures';
import { createTeamFixture } from './team-fixture';

export const toIds = (members: { id: string }[]) => members.map(({ id }) => id);

/** A team fixture whose manager has three more reports, the `teammates`. */
export async function createLargeTeamFixture() {
  const team = await createTeamFixture();
  const teammates = await Promise.all(
    ['Tom Whitaker', 'Uma Rao', 'Vera Novak'].map((name) =>
      createMemberFixture({ orgId: team.organisation.id, name, managerId: team.manager.id }),
    ),
  );
  return { ...team, teammates };
}

export function createDraftFixture(
  admin: MemberFixture,
  participants: { id: string }[],
  settings: Partial<CycleSettings> = {},
  overrides: Partial<Cycle> = {},
) {
  return createCycleFixture(admin.orgId, participants, {
    status: 'draft',
    settings: { ...DEFAULT_CYCLE_SETTINGS, ...settings },
    ...overrides,
  });
}

/** Launches a cycle through the real callable. */
export async function launchCycleFixture(...draftArguments: Parameters<typeof createDraftFixture>) {
  const cycle = await createDraftFixture(...draftArguments);
  await callFunction(draftArguments[0], launchCycleContract, { cycleId: cycle.id });
  return { ...cycle, status: 'open' as const };
}

export function nominatePeersAs(subject: MemberFixture, cycle: Cycle, nominees: { id: string }[]) {
  return callFunction(subject, nominatePeersContract, { cycleId: cycle.id, nomineeIds: toIds(nominees) });
}

export function approveNominationsAs(
  approver: MemberFixture,
  cycle: Cycle,
  subject: { id: string },
  nominees: { id: string }[],
) {
  const approvals = [{ subjectId: subject.id, nomineeIds: toIds(nominees) }];
  return callFunction(approver, approveNominationsContract, { cycleId: cycle.id, approvals });
}

export function submitReviewAs(
  reviewer: MemberFixture,
  cycle: Cycle,
  kind: AssignmentKind,
  subject: { id: string },
  input = {},
) {
  const assignmentId = getAssignmentId({
    cycleId: cycle.id,
    subjectId: subject.id,
    reviewerId: reviewer.id,
    kind,
  });
  return callFunction(reviewer, submitReviewContract, { assignmentId, answers: VALID_ANSWERS, ...input });
}

export async function deleteMemberAs(admin: MemberFixture, member: MemberFixture) {
  await updateMemberFixture(member, { status: 'deactivated' });
  await callFunction(admin, completeDeletionContract, { memberId: member.id });
}
