import type { Member } from '@/domain/members/member';
import { completeDeletionContract, setDeletionRequestContract } from '@/domain/privacy/deletion-request';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { createDeletionRequestFixture } from '@/tests/support/privacy-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;
beforeEach(async () => {
  team = await createTeamFixture();
});

const setRequest = (caller: Member | null, isRequested: boolean) =>
  callFunction(caller, setDeletionRequestContract, { isRequested });
const completeDeletion = (caller: Member, { id }: { id: string }) =>
  callFunction(caller, completeDeletionContract, { memberId: id });
const createSecondAdmin = () => createMemberFixture({ orgId: team.organisation.id, role: 'admin' });
const listNotifications = () =>
  listDocuments('notifications', { orgId: team.organisation.id, kind: 'deletion_requested' });

describe('setDeletionRequest', () => {
  it('stores a pending request', async () => {
    await setRequest(team.report, true);

    expect(await readDocument(`deletionRequests/${team.report.id}`)).toMatchObject({ status: 'pending' });
  });

  it('notifies the admin once when it is repeated', async () => {
    await setRequest(team.report, true);
    await setRequest(team.report, true);

    expect(await listNotifications()).toMatchObject([
      { recipientId: team.admin.id, targetId: team.report.id },
    ]);
  });

  it('refuses the sole admin', async () => {
    await expectRefusal(setRequest(team.admin, true), 'sole_admin');
  });

  it('accepts an admin when there is another, and notifies only the other', async () => {
    const secondAdmin = await createSecondAdmin();

    await setRequest(team.admin, true);

    expect(await listNotifications()).toMatchObject([{ recipientId: secondAdmin.id }]);
  });

  it('removes the notification of a withdrawn request', async () => {
    await setRequest(team.report, true);

    await setRequest(team.report, false);

    expect(await listNotifications()).toEqual([]);
  });

  it('refuses invalid input', async () => {
    await expectRefusal(setRequest(team.report, 'yes' as never), 'invalid_input');
  });

  it('refuses a signed-out caller', async () => {
    await expectUnauthenticated(setRequest(null, true));
  });
});

describe('completeDeletion', () => {
  it('refuses a caller who is not an admin', async () => {
    await createDeletionRequestFixture(team.report);

    await expectRefusal(completeDeletion(team.manager, team.report), 'not_permitted');
  });

  it('refuses an admin of another organisation', async () => {
    await createDeletionRequestFixture(team.report);

    await expectRefusal(completeDeletion((await createTeamFixture()).admin, team.report), 'not_found');
  });

  it('refuses an id that is a path', async () => {
    await expectRefusal(completeDeletion(team.admin, { id: 'a/b' }), 'invalid_input');
  });

  it('refuses an active member who has not asked', async () => {
    await expectRefusal(completeDeletion(team.admin, team.report), 'deletion_not_requested');
  });

  it('refuses a member who has withdrawn their request', async () => {
    await createDeletionRequestFixture(team.report);
    await setRequest(team.report, false);

    await expectRefusal(completeDeletion(team.admin, team.report), 'deletion_not_requested');
  });

  it('deletes a deactivated member without a request', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await completeDeletion(team.admin, team.report);

    expect(await readDocument(`members/${team.report.id}`)).toMatchObject({ status: 'deleted' });
  });

  it('clears the managerId of the member’s reports', async () => {
    await createDeletionRequestFixture(team.manager);

    await completeDeletion(team.admin, team.manager);

    expect(await readDocument(`members/${team.report.id}`)).toMatchObject({ managerId: null });
  });

  it('refuses an admin who has become the sole admin since asking', async () => {
    await createDeletionRequestFixture(team.admin);

    await expectRefusal(completeDeletion(team.admin, team.admin), 'sole_admin');
  });

  it('leaves one of two admins who delete each other at once', async () => {
    const secondAdmin = await createSecondAdmin();
    await Promise.all([team.admin, secondAdmin].map(createDeletionRequestFixture));

    await Promise.allSettled([
      completeDeletion(team.admin, secondAdmin),
      completeDeletion(secondAdmin, team.admin),
    ]);

    const filters = { orgId: team.organisation.id, role: 'admin', status: 'active' };
    expect(await listDocuments('members', filters)).toHaveLength(1);
  });
});
