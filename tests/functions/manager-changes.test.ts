import { resolveManagerChangesContract } from '@/domain/members/manager-changes';
import { deactivateMemberContract, updateMemberContract } from '@/domain/members/member-contracts';
import { completeDeletionContract } from '@/domain/privacy/deletion-request';
import { managerChangeDigestSource } from '@/functions/src/members/manager-change-digest-source';
import { recordFormerManagers } from '@/functions/src/migrations/record-former-managers';
import { adminFirestore, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { listAuditEvents } from '@/tests/support/member-records';
import { listNotifications, waitForNotification } from '@/tests/support/notification-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

function createOtherAdmin() {
  return createMemberFixture({ orgId: team.organisation.id, role: 'admin' });
}

function readReport() {
  return readDocument(`members/${team.report.id}`);
}

function setManager(manager, caller = team.admin) {
  const edit = { managerId: manager?.id ?? null };
  return callFunction(caller, updateMemberContract, { memberId: team.report.id, edit });
}

function resolveChange(caller, decision) {
  const changes = [{ memberId: team.report.id, managerId: team.admin.id }];
  return callFunction(caller, resolveManagerChangesContract, { decision, changes });
}

async function deleteManager() {
  await updateMemberFixture(team.manager, { status: 'deactivated' });
  await callFunction(team.admin, completeDeletionContract, { memberId: team.manager.id });
}

describe('an admin who makes themselves the manager', () => {
  it('waits after an edit', async () => {
    expect(await setManager(team.admin)).toEqual({ pendingCount: 1 });

    expect(await readReport()).toMatchObject({ managerId: team.manager.id, pendingManagerId: team.admin.id });
  });

  it('waits after clearing the manager first', async () => {
    await setManager(null);

    await setManager(team.admin);

    expect(await readReport()).toMatchObject({ managerId: null, pendingManagerId: team.admin.id });
  });

  it('waits after deleting the manager first', async () => {
    await deleteManager();

    await setManager(team.admin);

    expect(await readReport()).toMatchObject({ managerId: null, pendingManagerId: team.admin.id });
  });

  it('waits as the successor', async () => {
    const input = { memberId: team.manager.id, successorId: team.admin.id };

    expect(await callFunction(team.admin, deactivateMemberContract, input)).toEqual({ pendingCount: 1 });

    expect(await readReport()).toMatchObject({ managerId: team.manager.id, pendingManagerId: team.admin.id });
  });

  it('waits as the manager above a successor from within the team', async () => {
    await updateMemberFixture(team.manager, { managerId: team.admin.id });
    const input = { memberId: team.manager.id, successorId: team.report.id };

    await callFunction(team.admin, deactivateMemberContract, input);

    expect(await readReport()).toMatchObject({ managerId: team.manager.id, pendingManagerId: team.admin.id });
  });

  it('waits for a member whose manager was cleared before former managers were recorded', async () => {
    const { id, orgId, formerManagerIds: _, ...fields } = team.report;
    await storeFixture('members', { id, orgId, ...fields, managerId: null });
    const event = { orgId, targetId: id, action: 'manager_changed', value: null };
    await storeFixture('auditEvents', { id: createUniqueId(), ...event });
    await adminFirestore.runTransaction(async (transaction) =>
      recordFormerManagers.migrateDocument(
        await transaction.get(adminFirestore.doc(`members/${id}`)),
        transaction,
      ),
    );

    expect(await setManager(team.admin)).toEqual({ pendingCount: 1 });
  });

  it('does not wait for a member who never had a manager', async () => {
    await updateMemberFixture(team.report, { managerId: null });

    await setManager(team.admin);

    expect(await readReport()).toMatchObject({ managerId: team.admin.id, pendingManagerId: null });
  });

  it('is recorded once in the audit log when the request is repeated', async () => {
    await setManager(team.admin);
    await setManager(team.admin);

    expect(await listAuditEvents(team.report)).toMatchObject([
      { action: 'manager_change_requested', actorId: team.admin.id },
    ]);
  });

  it('notifies the member', async () => {
    await setManager(team.admin);

    const notification = { actorId: team.admin.id };
    expect(await waitForNotification(team.report, 'manager_change_requested')).toMatchObject(notification);
  });

  it('notifies the other admins', async () => {
    const otherAdmin = await createOtherAdmin();

    await setManager(team.admin);

    const notification = { actorId: team.admin.id };
    expect(await waitForNotification(otherAdmin, 'manager_approval_requested')).toMatchObject(notification);
  });
});

describe('any other change of manager', () => {
  it('applies at once when another admin chooses the admin', async () => {
    await setManager(team.admin, await createOtherAdmin());

    expect(await readReport()).toMatchObject({ managerId: team.admin.id });
  });

  it('notifies the outgoing manager', async () => {
    await setManager(team.colleague);

    expect(await waitForNotification(team.manager, 'report_moved')).toMatchObject({
      targetId: team.report.id,
    });
  });

  it('ends a pending change', async () => {
    await setManager(team.admin);

    await setManager(team.colleague);

    await expectRefusal(resolveChange(team.report, 'confirm'), 'manager_change_ended');
  });

  it('is recorded for each report of a deleted manager', async () => {
    await deleteManager();

    expect(await listAuditEvents(team.report)).toMatchObject([
      { action: 'manager_changed', actorId: team.admin.id, value: null },
    ]);
  });
});

describe('the morning e-mail', () => {
  function listWaitingItems(member) {
    return managerChangeDigestSource.listWaitingItems(member);
  }

  it.each([
    ['the member', () => ({ ...team.report, pendingManagerId: team.admin.id })],
    ['another admin', createOtherAdmin],
  ])('lists a pending change for %s', async (_, getRecipient) => {
    await updateMemberFixture(team.report, { pendingManagerId: team.admin.id });

    expect(await listWaitingItems(await getRecipient())).toMatchObject([
      { title: '1 manager change to confirm' },
    ]);
  });

  it('lists nothing for the admin who asked', async () => {
    await updateMemberFixture(team.report, { pendingManagerId: team.admin.id });

    expect(await listWaitingItems(team.admin)).toEqual([]);
  });
});

describe('resolveManagerChanges', () => {
  beforeEach(() => updateMemberFixture(team.report, { pendingManagerId: team.admin.id }));

  it.each([
    ['the member', () => team.report],
    ['another admin', createOtherAdmin],
  ])('applies the change when %s confirms', async (_, getCaller) => {
    await resolveChange(await getCaller(), 'confirm');

    expect(await readReport()).toMatchObject({ managerId: team.admin.id, pendingManagerId: null });
  });

  it.each(['admin', 'manager'])(
    'refuses a confirmation by the %s of the team fixture',
    async (callerName) => {
      await expectRefusal(resolveChange(team[callerName], 'confirm'), 'not_permitted');
    },
  );

  it('refuses an admin of another organisation', async () => {
    const otherOrganisationAdmin = await createMemberFixture({ orgId: createUniqueId(), role: 'admin' });

    await expectRefusal(resolveChange(otherOrganisationAdmin, 'confirm'), 'not_found');
  });

  it.each(['report', 'admin'])('keeps the manager when the %s declines', async (callerName) => {
    await resolveChange(team[callerName], 'decline');

    expect(await readReport()).toMatchObject({ managerId: team.manager.id, pendingManagerId: null });
  });

  it.each([
    ['confirm', 'manager_changed'],
    ['decline', 'manager_change_declined'],
  ])('records one audit event for a repeated %s', async (decision, action) => {
    await resolveChange(team.report, decision);
    await resolveChange(team.report, decision);

    expect(await listAuditEvents(team.report)).toMatchObject([{ action, actorId: team.report.id }]);
  });

  it.each([
    ['confirm', 'manager_change_confirmed'],
    ['decline', 'manager_change_declined'],
  ])('tells the admin who asked about a %s', async (decision, kind) => {
    await resolveChange(team.report, decision);

    expect(await listNotifications(team.admin, kind)).toMatchObject([{ targetId: team.report.id }]);
  });

  it('refuses to decline a change that is already confirmed', async () => {
    await resolveChange(await createOtherAdmin(), 'confirm');

    await expectRefusal(resolveChange(team.report, 'decline'), 'manager_change_confirmed');
  });

  it('refuses a confirmation that would now make a loop', async () => {
    await updateMemberFixture(team.admin, { managerId: team.report.id });

    await expectRefusal(resolveChange(team.report, 'confirm'), 'reporting_loop');
  });
});
