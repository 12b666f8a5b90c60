import { amendCycleContract } from '@/domain/cycles/cycle-contracts';
import {
  approveWaitingNominationsContract,
  declineReviewContract,
} from '@/domain/nominations/nomination-contracts';
import { closeCycleContract } from '@/domain/results/results-contracts';
import { sendReviewReminders } from '@/functions/src/cycles/send-review-reminders';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import {
  approveNominationsAs,
  createLargeTeamFixture,
  deleteMemberAs,
  launchCycleFixture,
  nominatePeersAs,
  submitReviewAs,
  toIds,
} from '@/tests/support/launched-cycle';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { listNotifications, waitForNotification } from '@/tests/support/notification-fixtures';
import { waitUntil } from '@/tests/support/wait-until';

let team;
let cycle;
beforeEach(async () => {
  team = await createLargeTeamFixture();
});

const readNomination = () => readDocument(`nominations/${cycle.id}_${team.report.id}`);
const declineReview = (reviewer) =>
  callFunction(reviewer, declineReviewContract, { cycleId: cycle.id, subjectId: team.report.id });
const approveAllNominations = () =>
  callFunction(team.admin, approveWaitingNominationsContract, { cycleId: cycle.id });
const addPeers = (caller, reviewers) =>
  callFunction(caller, amendCycleContract, {
    cycleId: cycle.id,
    amendment: { type: 'add_peers', subjectIds: [team.report.id], reviewerIds: toIds(reviewers) },
  });

async function listPeerIds(collection = 'assignments') {
  const assignments = await listDocuments(collection, { cycleId: cycle.id, kind: 'peer' });
  return assignments.map(({ reviewerId }) => reviewerId).sort();
}

describe('with named peers', () => {
  beforeEach(async () => {
    cycle = await launchCycleFixture(team.admin, [team.report], { nominationLimit: 2 });
  });

  it('notifies the manager of a nomination', async () => {
    await nominatePeersAs(team.report, cycle, [team.colleague]);

    expect(await listNotifications(team.manager, 'nominations_waiting')).toHaveLength(1);
  });

  it('assigns no peer before the approval', async () => {
    await nominatePeersAs(team.report, cycle, [team.colleague]);

    expect(await listPeerIds()).toEqual([]);
  });

  it('refuses more nominees than the limit', () =>
    expectRefusal(nominatePeersAs(team.report, cycle, team.teammates), 'too_many_nominees'));

  it.each(['report', 'manager'])('refuses the %s as a nominee', (role) =>
    expectRefusal(nominatePeersAs(team.report, cycle, [team[role]]), 'peer_not_eligible'),
  );

  it('refuses a member who does not take part', () =>
    expectRefusal(nominatePeersAs(team.colleague, cycle, [team.report]), 'not_found'));

  it('asks the manager’s edited list, once', async () => {
    await nominatePeersAs(team.report, cycle, [team.colleague]);

    await approveNominationsAs(team.manager, cycle, team.report, team.teammates);

    expect(await approveNominationsAs(team.manager, cycle, team.report, team.teammates)).toEqual({
      skippedCount: 0,
    });
    expect(await listPeerIds()).toEqual(toIds(team.teammates).sort());
  });

  it('reports a list that someone else had approved', async () => {
    await approveNominationsAs(team.admin, cycle, team.report, [team.colleague]);

    expect(await approveNominationsAs(team.manager, cycle, team.report, team.teammates)).toEqual({
      skippedCount: 1,
    });
  });

  it('refuses a change after the approval', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, [team.colleague]);

    await expectRefusal(nominatePeersAs(team.report, cycle, [team.admin]), 'nominations_already_approved');
  });

  it('refuses an approval by another team’s manager', async () => {
    await updateMemberFixture(team.colleague, { role: 'manager' });

    await expectRefusal(
      approveNominationsAs(team.colleague, cycle, team.report, team.teammates),
      'not_permitted',
    );
  });

  it('refuses peers from another team’s manager', async () => {
    await updateMemberFixture(team.colleague, { role: 'manager' });

    await expectRefusal(addPeers(team.colleague, team.teammates), 'not_permitted');
  });

  it('refuses an approval after the close', async () => {
    await callFunction(team.admin, closeCycleContract, { cycleId: cycle.id });

    await expectRefusal(
      approveNominationsAs(team.manager, cycle, team.report, [team.colleague]),
      'cycle_not_open',
    );
  });

  it('passes a waiting nomination to the new manager', async () => {
    await nominatePeersAs(team.report, cycle, [team.colleague]);

    await updateMemberFixture(team.report, { managerId: team.admin.id });

    await waitForNotification(team.admin, 'nominations_waiting');
    expect(await readNomination()).toMatchObject({ approverId: team.admin.id });
  });

  it.each([
    ['is deactivated', () => updateMemberFixture(team.manager, { status: 'deactivated' })],
    ['is removed', () => updateMemberFixture(team.report, { managerId: null })],
  ])('notifies the admins of a waiting nomination when the manager %s', async (_, removeApprover) => {
    await nominatePeersAs(team.report, cycle, [team.colleague]);

    await removeApprover();

    expect(await waitForNotification(team.admin, 'nominations_need_admin')).toMatchObject({
      targetId: cycle.id,
    });
  });

  describe('of a subject who is deactivated while they wait', () => {
    const waitForStatus = (status) =>
      waitUntil(async () => expect(await readNomination()).toMatchObject({ status }));

    beforeEach(async () => {
      await nominatePeersAs(team.report, cycle, [team.colleague]);
      await updateMemberFixture(team.report, { status: 'deactivated' });
      await waitForStatus('not_started');
    });

    it('asks no peer when an admin approves all', async () => {
      await approveAllNominations();

      expect(await listPeerIds()).toEqual([]);
    });

    it('restores the waiting list at a reactivation', async () => {
      await updateMemberFixture(team.report, { status: 'active' });

      await waitForStatus('waiting');
      expect(await readNomination()).toMatchObject({ nomineeIds: [team.colleague.id] });
    });
  });

  it('leaves a deactivated nominee out when an admin approves all', async () => {
    await nominatePeersAs(team.report, cycle, [team.colleague, team.teammates[0]]);
    await updateMemberFixture(team.teammates[0], { status: 'deactivated' });

    expect(await approveAllNominations()).toEqual({ waitingCount: 0 });
    expect(await listPeerIds()).toEqual([team.colleague.id]);
  });

  it('reports the same outcome when approving all is repeated', async () => {
    await nominatePeersAs(team.report, cycle, [team.colleague]);
    await approveAllNominations();

    expect(await approveAllNominations()).toEqual({ waitingCount: 0 });
    expect(await listPeerIds()).toEqual([team.colleague.id]);
  });

  it('removes the nomination of a deleted participant', async () => {
    await nominatePeersAs(team.report, cycle, [team.colleague]);

    await deleteMemberAs(team.admin, team.report);

    expect(await readNomination()).toBeUndefined();
  });

  it('removes a declined review', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, [team.colleague]);

    await declineReview(team.colleague);

    expect(await listPeerIds()).toEqual([]);
  });

  it('notifies the manager of which peer declined', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, [team.colleague]);

    await declineReview(team.colleague);

    expect(await listNotifications(team.manager, 'peer_declined')).toMatchObject([
      { actorId: team.colleague.id },
    ]);
  });

  it('refuses to decline a submitted review', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, [team.colleague]);
    await submitReviewAs(team.colleague, cycle, 'peer', team.report);

    await expectRefusal(declineReview(team.colleague), 'review_already_submitted');
  });
});

describe('with pooled peers', () => {
  beforeEach(async () => {
    cycle = await launchCycleFixture(team.admin, [team.report], {
      nominationLimit: 5,
      peerReviews: 'pooled',
    });
  });

  it('keeps an admin who approves all out of the pool', async () => {
    await nominatePeersAs(team.report, cycle, [team.admin, team.colleague]);

    await approveAllNominations();

    expect(await listPeerIds('pooledAssignments')).toEqual([team.colleague.id]);
  });

  it('refuses to let a member of the pool choose further peers', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, [team.admin]);

    await expectRefusal(addPeers(team.admin, [team.colleague]), 'chooser_in_pool');
  });

  it('refuses an earlier chooser as a peer', async () => {
    await addPeers(team.admin, [team.colleague]);

    await expectRefusal(addPeers(team.manager, [team.admin]), 'peer_not_eligible');
  });

  it('warns the manager, without the peer’s id, when a decline leaves fewer than three', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, team.teammates);

    await declineReview(team.teammates[0]);

    const notifications = await listDocuments('notifications', { recipientId: team.manager.id });
    expect(notifications.map(({ kind }) => kind)).toContain('pool_too_small');
    expect(JSON.stringify(notifications)).not.toContain(team.teammates[0].id);
  });

  it('sends no warning while three peers remain', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, [...team.teammates, team.colleague]);

    await declineReview(team.colleague);

    expect(await listNotifications(team.manager, 'pool_too_small')).toEqual([]);
  });

  it('sends no warning that would name the only peer', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, [team.colleague]);

    await declineReview(team.colleague);

    expect(await listNotifications(team.manager, 'pool_too_small')).toEqual([]);
  });

  it('refuses a submit after a decline', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, team.teammates);
    await declineReview(team.teammates[0]);

    await expectRefusal(submitReviewAs(team.teammates[0], cycle, 'peer', team.report), 'review_not_assigned');
  });

  it('answers a second request for a peer who declined as for any other', async () => {
    await approveNominationsAs(team.manager, cycle, team.report, team.teammates);
    await declineReview(team.teammates[0]);

    expect(await addPeers(team.admin, [team.teammates[0]])).toEqual({ addedCount: 0 });
  });
});

it('refuses a decline in a cycle with the default settings', async () => {
  cycle = await launchCycleFixture(team.admin, [team.report]);
  await addPeers(team.admin, [team.colleague]);

  await expectRefusal(declineReview(team.colleague), 'review_not_declinable');
});

it('notifies the admins when a subject without a manager nominates', async () => {
  cycle = await launchCycleFixture(team.admin, [team.colleague], { nominationLimit: 2 });

  await nominatePeersAs(team.colleague, cycle, [team.report]);

  expect(await listNotifications(team.admin, 'nominations_need_admin')).toHaveLength(1);
});

it.each([
  ['no manager', 'colleague', 1],
  ['a manager', 'report', 0],
])(
  'reminds admins of the waiting nomination of a subject with %s (%s) %d times',
  async (_, role, expectedCount) => {
    const dates = { dueDate: '2041-01-15' };
    cycle = await launchCycleFixture(team.admin, [team[role]], { nominationLimit: 2 }, dates);
    await nominatePeersAs(team[role], cycle, [team.teammates[0]]);
    const previousCount = (await listNotifications(team.admin, 'nominations_need_admin')).length;

    await sendReviewReminders.run(Date.parse('2041-01-15T09:00Z'));

    expect(await listNotifications(team.admin, 'nominations_need_admin')).toHaveLength(
      previousCount + expectedCount,
    );
  },
);
