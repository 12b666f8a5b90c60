import { getAnalyticsContract } from '@/domain/analytics/analytics';
import {
  deactivateMemberContract,
  reactivateMemberContract,
  updateMemberContract,
  type MemberEdit,
} from '@/domain/members/member-contracts';
import { adminAuth, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { listAuditEvents } from '@/tests/support/member-records';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

type Identified = { id: string };

let team: TeamFixture;
let orgId: string;

beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

function readMember({ id }: Identified) {
  return readDocument(`members/${id}`);
}

function updateMember(member: Identified, edit: MemberEdit, caller: Identified = team.admin) {
  return callFunction(caller, updateMemberContract, { memberId: member.id, edit });
}

function deactivateMember(member: Identified, successor?: Identified) {
  return callFunction(team.admin, deactivateMemberContract, {
    memberId: member.id,
    successorId: successor?.id ?? null,
  });
}

function reactivateMember(member: Identified) {
  return callFunction(team.admin, reactivateMemberContract, { memberId: member.id });
}

describe('updateMember', () => {
  it('records one audit event for a repeated role change', async () => {
    await updateMember(team.colleague, { role: 'admin' });
    await updateMember(team.colleague, { role: 'admin' });

    expect(await listAuditEvents(team.colleague)).toMatchObject([
      { action: 'role_changed', actorId: team.admin.id, value: 'admin' },
    ]);
  });

  it('makes an employee who gets a report a manager', async () => {
    await updateMember(team.report, { managerId: team.colleague.id });

    expect(await readMember(team.colleague)).toMatchObject({ role: 'manager' });
  });

  it('records the removal of a manager', async () => {
    await updateMember(team.report, { managerId: null });

    expect(await listAuditEvents(team.report)).toMatchObject([{ action: 'manager_changed', value: null }]);
  });

  it('stores a blank department as null', async () => {
    await updateMemberFixture(team.report, { department: 'Sales' });

    await updateMember(team.report, { department: ' ' });

    expect(await readMember(team.report)).toMatchObject({ department: null });
  });

  it.each(['2024-02-29', null])('stores the start date %s', async (startDate) => {
    await updateMemberFixture(team.report, { startDate: '2020-01-01' });

    await updateMember(team.report, { startDate });

    expect(await readMember(team.report)).toMatchObject({ startDate });
  });

  it('refuses a start date that does not exist', async () => {
    await expectRefusal(updateMember(team.report, { startDate: '2023-02-29' }), 'invalid_input');
  });

  it('corrects the name of an invited member', async () => {
    const member = await createMemberFixture({ orgId, status: 'invited' });

    await updateMember(member, { name: 'Inès Moreau' });

    expect(await readMember(member)).toMatchObject({ name: 'Inès Moreau' });
  });

  it('refuses to rename a member who has joined', async () => {
    await expectRefusal(updateMember(team.report, { name: 'Inès Moreau' }), 'name_not_editable');
  });

  it('refuses to make a member with reports an employee', async () => {
    await expectRefusal(updateMember(team.manager, { role: 'employee' }), 'member_has_reports');
  });

  it('refuses a loop through three members', async () => {
    await updateMemberFixture(team.colleague, { managerId: team.report.id });

    await expectRefusal(updateMember(team.manager, { managerId: team.colleague.id }), 'reporting_loop');
  });

  it('accepts only one of two concurrent edits that together make a loop', async () => {
    const outcomes = await Promise.allSettled([
      updateMember(team.manager, { managerId: team.colleague.id }),
      updateMember(team.colleague, { managerId: team.report.id }),
    ]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a manager from another organisation', async () => {
    const otherOrganisationMember = await createMemberFixture({ orgId: createUniqueId() });

    await expectRefusal(updateMember(team.report, { managerId: otherOrganisationMember.id }), 'not_found');
  });

  it('refuses to demote the only active admin', async () => {
    await createMemberFixture({ orgId, role: 'admin', status: 'invited' });

    await expectRefusal(updateMember(team.admin, { role: 'manager' }), 'sole_admin');
  });

  it('leaves one admin when two demote each other at once', async () => {
    const otherAdmin = await createMemberFixture({ orgId, role: 'admin' });

    await Promise.allSettled([
      updateMember(otherAdmin, { role: 'employee' }, team.admin),
      updateMember(team.admin, { role: 'employee' }, otherAdmin),
    ]);

    expect(await listDocuments('members', { orgId, role: 'admin' })).toHaveLength(1);
  });

  it('demotes only one when two of three admins demote each other at once', async () => {
    const otherAdmin = await createMemberFixture({ orgId, role: 'admin' });
    await createMemberFixture({ orgId, role: 'admin' });

    await Promise.allSettled([
      updateMember(otherAdmin, { role: 'employee' }, team.admin),
      updateMember(team.admin, { role: 'employee' }, otherAdmin),
    ]);

    expect(await listDocuments('members', { orgId, role: 'admin' })).toHaveLength(2);
  });

  it('refuses a change of address', async () => {
    await expectRefusal(updateMember(team.report, { email: 'other@example.test' } as never), 'invalid_input');
  });
});

describe('deactivateMember', () => {
  it('records one audit event when repeated', async () => {
    await deactivateMember(team.colleague);
    await deactivateMember(team.colleague);

    expect(await listAuditEvents(team.colleague)).toMatchObject([
      { action: 'status_changed', value: 'deactivated' },
    ]);
  });

  it('removes the member’s devices', async () => {
    const memberId = team.colleague.id;
    await storeFixture('devices', { id: `${memberId}_phone`, orgId, memberId, pushToken: null });

    await deactivateMember(team.colleague);

    expect(await listDocuments('devices', { orgId })).toEqual([]);
  });

  it('revokes the member’s refresh tokens', async () => {
    const getValidityStart = async () => (await adminAuth.getUser(team.colleague.id)).tokensValidAfterTime;
    const previousValidityStart = await getValidityStart();
    // The validity start has a resolution of one second.
    await new Promise((resolve) => setTimeout(resolve, 1000));

    await deactivateMember(team.colleague);

    expect(await getValidityStart()).not.toBe(previousValidityStart);
  });

  it('deactivates a member who has no Auth user', async () => {
    await adminAuth.deleteUser(team.colleague.id);

    await deactivateMember(team.colleague);

    expect(await readMember(team.colleague)).toMatchObject({ status: 'deactivated' });
  });

  it('moves the reports to the successor', async () => {
    await deactivateMember(team.manager, team.colleague);

    expect(await readMember(team.report)).toMatchObject({ managerId: team.colleague.id });
  });

  it('moves the reports of a member who is already deactivated', async () => {
    await deactivateMember(team.manager);

    await deactivateMember(team.manager, team.colleague);

    expect(await readMember(team.report)).toMatchObject({ managerId: team.colleague.id });
  });

  it('gives a successor from within the team the member’s own manager', async () => {
    const director = await createMemberFixture({ orgId, role: 'manager' });
    await updateMemberFixture(team.manager, { managerId: director.id });
    await updateMemberFixture(team.colleague, { managerId: team.manager.id });

    await deactivateMember(team.manager, team.report);

    expect(await readMember(team.report)).toMatchObject({ managerId: director.id, role: 'manager' });
  });

  it('changes nothing when moving the reports would make a loop', async () => {
    await updateMemberFixture(team.colleague, { managerId: team.report.id });

    await expectRefusal(deactivateMember(team.manager, team.colleague), 'reporting_loop');

    expect(await readMember(team.manager)).toMatchObject({ status: 'active' });
  });

  it('refuses the only active admin', async () => {
    await expectRefusal(deactivateMember(team.admin), 'sole_admin');
  });

  it('refuses a member who has not joined', async () => {
    await expectRefusal(
      deactivateMember(await createMemberFixture({ orgId, status: 'invited' })),
      'invitation_pending',
    );
  });
});

describe('the active count', () => {
  beforeEach(() =>
    storeFixture('memberActivity', { id: team.colleague.id, orgId, lastActiveAt: Date.now() }),
  );

  async function countActiveMembers() {
    return (await callFunction(team.admin, getAnalyticsContract, { scope: 'organisation' })).activity;
  }

  it('leaves out a deactivated member', async () => {
    await deactivateMember(team.colleague);

    expect(await countActiveMembers()).toEqual({ recentlyActiveCount: 0, activeMemberCount: 3 });
  });

  it('includes them again after reactivation', async () => {
    await deactivateMember(team.colleague);

    await reactivateMember(team.colleague);

    expect(await countActiveMembers()).toEqual({ recentlyActiveCount: 1, activeMemberCount: 4 });
  });
});

describe('reactivateMember', () => {
  it('records one audit event when repeated', async () => {
    await updateMemberFixture(team.colleague, { status: 'deactivated' });

    await reactivateMember(team.colleague);
    await reactivateMember(team.colleague);

    expect(await listAuditEvents(team.colleague)).toMatchObject([
      { action: 'status_changed', value: 'active' },
    ]);
  });

  it('promotes a manager who has become an employee meanwhile', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });
    await updateMember(team.manager, { role: 'employee' });

    await reactivateMember(team.report);

    expect(await readMember(team.manager)).toMatchObject({ role: 'manager' });
  });

  it('refuses a deleted member', async () => {
    await expectRefusal(
      reactivateMember(await createMemberFixture({ orgId, status: 'deleted' })),
      'not_found',
    );
  });
});
