import { isAvailableMember, type Member } from './member';
import { findReportingLoops, type ManagerIdLookup } from './reporting-lines';

const EDITABLE_FIELDS = ['name', 'role', 'managerId', 'jobTitle', 'department', 'startDate'] as const;

type EditableField = (typeof EDITABLE_FIELDS)[number];
type MembersById = ReadonlyMap<string, EditableMember>;

/** An absent or undefined field stays as it is. Only the plan sets `pendingManagerId`. */
export type MemberChanges = Partial<Pick<Member, EditableField | 'pendingManagerId'>>;
/** The directory has no `formerManagerIds`, so a plan made on a phone can miss a change that will wait. */
export type EditableMember = Pick<Member, 'id' | 'status' | 'role' | 'managerId'> &
  MemberChanges &
  Partial<Pick<Member, 'formerManagerIds'>>;
export type EditRefusal =
  | 'member_unavailable'
  | 'name_not_editable'
  | 'manager_unavailable'
  | 'reporting_loop'
  | 'member_has_reports';

interface MemberEditPlan {
  /** The fields that differ from the stored values, including promotions to manager. A value may be empty. */
  changesById: Map<string, MemberChanges>;
  /** A refused field is absent from `changesById`; the member's other fields still change. */
  refusalsById: Map<string, EditRefusal>;
  /** The members who keep their manager until the change to the acting admin is confirmed. */
  pendingIds: Set<string>;
}

function isAvailableId(membersById: MembersById, memberId: string): boolean {
  const member = membersById.get(memberId);
  return member !== undefined && isAvailableMember(member);
}

function omitUnchangedFields(member: EditableMember, edit: MemberChanges): MemberChanges {
  const fields = EDITABLE_FIELDS.filter(
    (field) => edit[field] !== undefined && edit[field] !== member[field],
  );
  return Object.fromEntries(fields.map((field) => [field, edit[field]]));
}

/** Looks up reporting lines as they will be once the plan is applied. */
export function createManagerIdLookup(membersById: MembersById, plan: MemberEditPlan): ManagerIdLookup {
  return (memberId) => {
    const newManagerId = plan.changesById.get(memberId)?.managerId;
    return newManagerId === undefined ? (membersById.get(memberId)?.managerId ?? null) : newManagerId;
  };
}

function refuseField(
  plan: MemberEditPlan,
  memberId: string,
  field: EditableField,
  reason: EditRefusal,
): void {
  delete plan.changesById.get(memberId)?.[field];
  plan.refusalsById.set(memberId, reason);
}

function refuseRenamesAfterJoining(membersById: MembersById, plan: MemberEditPlan): void {
  for (const [memberId, { name }] of plan.changesById) {
    if (name !== undefined && membersById.get(memberId)?.status !== 'invited') {
      refuseField(plan, memberId, 'name', 'name_not_editable');
    }
  }
}

function refuseUnavailableManagers(membersById: MembersById, plan: MemberEditPlan): void {
  for (const [memberId, { managerId }] of plan.changesById) {
    if (managerId && !isAvailableId(membersById, managerId)) {
      refuseField(plan, memberId, 'managerId', 'manager_unavailable');
    }
  }
}

function refuseReportingLoops(membersById: MembersById, plan: MemberEditPlan): void {
  const getManagerId = createManagerIdLookup(membersById, plan);
  // A refusal restores the member's previous manager, which can close another loop.
  for (;;) {
    const refusedIds = findReportingLoops(plan.changesById.keys(), getManagerId)
      .flat()
      .filter((memberId) => plan.changesById.get(memberId)?.managerId);
    if (refusedIds.length === 0) return;
    for (const memberId of refusedIds) refuseField(plan, memberId, 'managerId', 'reporting_loop');
  }
}

/** A manager reads the feedback that was shared with earlier managers, so an admin cannot grant that to themselves. */
export function isConfirmationRequired(member: EditableMember, managerId: string, actorId: string): boolean {
  if (managerId !== actorId || member.managerId === actorId) return false;
  return member.managerId !== null || (member.formerManagerIds ?? []).some((id) => id !== actorId);
}

function deferUnconfirmedManagers(membersById: MembersById, plan: MemberEditPlan, actorId: string): void {
  for (const [memberId, changes] of plan.changesById) {
    const member = membersById.get(memberId);
    if (!member || !changes.managerId || !isConfirmationRequired(member, changes.managerId, actorId))
      continue;

    delete changes.managerId;
    if (member.pendingManagerId !== actorId) changes.pendingManagerId = actorId;
    plan.pendingIds.add(memberId);
  }
}

function refuseDemotionsWithReports(membersById: MembersById, plan: MemberEditPlan): void {
  const getManagerId = createManagerIdLookup(membersById, plan);
  const managerIds = new Set(
    [...membersById.values()].filter(isAvailableMember).map(({ id }) => getManagerId(id)),
  );
  for (const [memberId, { role }] of plan.changesById) {
    if (role === 'employee' && managerIds.has(memberId)) {
      refuseField(plan, memberId, 'role', 'member_has_reports');
    }
  }
}

function promoteNewManagers(membersById: MembersById, { changesById }: MemberEditPlan): void {
  for (const { managerId } of [...changesById.values()]) {
    if (managerId && membersById.get(managerId)?.role === 'employee') {
      changesById.set(managerId, { role: 'manager', ...changesById.get(managerId) });
    }
  }
}

/**
 * Applies the guards that a single edit and an import share. Edits are validated together, so their order
 * does not matter. `membersById` must hold each edited member, the chain of managers above each new
 * manager, and a report (if any) of each member who is to become an employee.
 */
export function planMemberEdits(
  membersById: MembersById,
  editsById: ReadonlyMap<string, MemberChanges>,
  actorId: string,
): MemberEditPlan {
  const plan: MemberEditPlan = { changesById: new Map(), refusalsById: new Map(), pendingIds: new Set() };
  for (const [memberId, edit] of editsById) {
    const member = membersById.get(memberId);
    if (member && isAvailableMember(member))
      plan.changesById.set(memberId, omitUnchangedFields(member, edit));
    else plan.refusalsById.set(memberId, 'member_unavailable');
  }

  refuseRenamesAfterJoining(membersById, plan);
  refuseUnavailableManagers(membersById, plan);
  refuseReportingLoops(membersById, plan);
  deferUnconfirmedManagers(membersById, plan, actorId);
  // A deferred change keeps the previous manager, which can close a loop with the other edits.
  refuseReportingLoops(membersById, plan);
  refuseDemotionsWithReports(membersById, plan);
  promoteNewManagers(membersById, plan);
  return plan;
}

export function hasChanges(changes: MemberChanges): boolean {
  return Object.keys(changes).length > 0;
}
