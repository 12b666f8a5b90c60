import { deactivateMemberContract } from '@/domain/members/member-contracts';
import { completeDeletionContract, setDeletionRequestContract } from '@/domain/privacy/deletion-request';
import { shareResultsContract } from '@/domain/sharing/sharing-contracts';
import { notifyNewSharers } from '@/functions/src/results/notify-sharers';
import { notifySharingJob, startSharing } from '@/functions/src/results/start-sharing';
import { adminFirestore } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { waitUntilJobFinishes } from '@/tests/support/jobs';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { waitForNotification } from '@/tests/support/notification-fixtures';
import {
  createOverallRatingFixture,
  createPendingReleaseFixture,
  createYearEndFixture,
  listNotifiedIds,
} from '@/tests/support/results-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;
let cycle;
beforeEach(async () => {
  team = await createTeamFixture();
  cycle = await createYearEndFixture(team.organisation.id, [team.report], {
    status: 'closed',
    resultsStage: 'sharing',
  });
  await createPendingReleaseFixture(cycle, team.report);
  await createOverallRatingFixture(cycle, team.manager, team.report, 4);
});

const shareResults = () =>
  callFunction(team.manager, shareResultsContract, {
    cycleId: cycle.id,
    subjectId: team.report.id,
    summary: 'A strong year.',
    expectedRating: 4,
  });
const startCalibration = () =>
  adminFirestore.doc(`cycles/${cycle.id}`).update({ resultsStage: 'calibrating' });

async function listNotifiedSharers() {
  return {
    managerIds: await listNotifiedIds(cycle, 'results_to_share'),
    adminIds: await listNotifiedIds(cycle, 'results_need_admin'),
  };
}

describe('the start of sharing', () => {
  async function runSharingStart() {
    await adminFirestore.runTransaction(async (transaction) => startSharing(transaction, cycle));
    await waitUntilJobFinishes(notifySharingJob, cycle.id);
  }

  it('notifies the subject’s manager', async () => {
    await runSharingStart();

    expect(await listNotifiedSharers()).toEqual({ managerIds: [team.manager.id], adminIds: [] });
  });

  it.each([
    ['deactivated', 'active'],
    ['active', 'deactivated'],
  ] as const)(
    'notifies the admins instead when the subject is %s and the manager %s',
    async (subjectStatus, managerStatus) => {
      // The members are created with their status, because an update would notify the admins by itself.
      const { orgId } = cycle;
      const manager = await createMemberFixture({ orgId, role: 'manager', status: managerStatus });
      const subject = await createMemberFixture({ orgId, managerId: manager.id, status: subjectStatus });
      await createPendingReleaseFixture(cycle, subject);

      await runSharingStart();

      expect(await listNotifiedSharers()).toEqual({
        managerIds: [team.manager.id],
        adminIds: [team.admin.id],
      });
    },
  );

  it('notifies only the other admins of an admin’s own results', async () => {
    await updateMemberFixture(team.colleague, { role: 'admin' });
    await createPendingReleaseFixture(cycle, team.admin);

    await runSharingStart();

    expect(await listNotifiedSharers()).toMatchObject({ adminIds: [team.colleague.id] });
  });
});

describe('a change of sharer during sharing', () => {
  /** Updates `members` in one commit, and runs the handler for each in this process, to its end. */
  async function updateAndNotify(members, changes) {
    const references = members.map(({ id }) => adminFirestore.doc(`members/${id}`));
    const previousSnapshots = await adminFirestore.getAll(...references);
    const batch = adminFirestore.batch();
    for (const reference of references) batch.update(reference, changes);
    await batch.commit();
    for (const before of previousSnapshots) {
      await notifyNewSharers({ data: { before, after: await before.ref.get() } } as never);
    }
  }

  it('notifies the admins when the manager is deactivated', async () => {
    await callFunction(team.admin, deactivateMemberContract, {
      memberId: team.manager.id,
      successorId: null,
    });

    expect(await waitForNotification(team.admin, 'results_need_admin')).toMatchObject({ targetId: cycle.id });
  });

  it('notifies the admins when the manager is deleted', async () => {
    await callFunction(team.manager, setDeletionRequestContract, { isRequested: true });

    await callFunction(team.admin, completeDeletionContract, { memberId: team.manager.id });

    expect(await waitForNotification(team.admin, 'results_need_admin')).toMatchObject({ targetId: cycle.id });
  });

  it('notifies the admins when the subject is deactivated', async () => {
    await updateAndNotify([team.report], { status: 'deactivated' });

    expect(await listNotifiedSharers()).toEqual({ managerIds: [], adminIds: [team.admin.id] });
  });

  it('notifies the admins once when a whole team loses its manager', async () => {
    const teammate = await createMemberFixture({ orgId: cycle.orgId, managerId: team.manager.id });
    await createPendingReleaseFixture(cycle, teammate);

    await updateAndNotify([team.report, teammate], { managerId: null });

    expect(await listNotifiedSharers()).toEqual({ managerIds: [], adminIds: [team.admin.id] });
  });

  it('notifies the admins again when a second manager is deactivated', async () => {
    const subject = await createMemberFixture({ orgId: cycle.orgId, managerId: team.colleague.id });
    await createPendingReleaseFixture(cycle, subject);

    await updateAndNotify([team.manager, team.colleague], { status: 'deactivated' });

    expect(await listNotifiedIds(cycle, 'results_need_admin')).toHaveLength(2);
  });

  it('notifies a new manager instead of the admins', async () => {
    await updateAndNotify([team.report], { managerId: team.colleague.id });

    expect(await listNotifiedSharers()).toEqual({ managerIds: [team.colleague.id], adminIds: [] });
  });

  it('notifies nobody of a manager who had shared everything', async () => {
    await createPendingReleaseFixture(cycle, team.colleague);
    await shareResults();

    await updateAndNotify([team.manager], { status: 'deactivated' });

    expect(await listNotifiedSharers()).toEqual({ managerIds: [], adminIds: [] });
  });

  it('notifies nobody of a deleted subject', async () => {
    await updateAndNotify([team.report], { status: 'deleted', managerId: null });

    expect(await listNotifiedSharers()).toEqual({ managerIds: [], adminIds: [] });
  });

  it('notifies nobody during calibration', async () => {
    await startCalibration();

    await updateAndNotify([team.manager], { status: 'deactivated' });

    expect(await listNotifiedSharers()).toEqual({ managerIds: [], adminIds: [] });
  });
});
