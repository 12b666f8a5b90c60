import { millisecondsInHour } from 'date-fns/constants';
import { Query } from 'firebase-admin/firestore';

import { amendCycleContract } from '@/domain/cycles/cycle-contracts';
import {
  getCycleProgressContract,
  getOutstandingWorkContract,
  getReviewerLoadsContract,
  getSmallPoolsContract,
  getSubjectProgressContract,
} from '@/domain/cycles/cycle-progress';
import { declineReviewContract } from '@/domain/nominations/nomination-contracts';
import { nudgeMemberContract, remindOutstandingContract } from '@/domain/notifications/review-reminders';
import { advancePooledTallies, advanceTally } from '@/functions/src/cycles/pooled-tallies';
import { sendReviewReminders } from '@/functions/src/cycles/send-review-reminders';
import { readDocument } from '@/tests/support/admin';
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
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { listNotifications } from '@/tests/support/notification-fixtures';

let team;
let cycle;
beforeEach(async () => {
  team = await createLargeTeamFixture();
  cycle = await launchCycleFixture(
    team.admin,
    [team.report, team.manager],
    { hasUpwardReviews: true, peerReviews: 'pooled', nominationLimit: 5, earlyDueDate: '2041-01-15' },
    { dueDate: '2041-01-30' },
  );
  await approveNominationsAs(team.manager, cycle, team.report, team.teammates);
});

const callCycleFunction = (caller, contract, input = {}) =>
  callFunction(caller, contract, { cycleId: cycle.id, ...input });
const getOverallCompletion = async () =>
  (await callCycleFunction(team.admin, getCycleProgressContract)).overall;
const removeReport = () =>
  callCycleFunction(team.admin, amendCycleContract, {
    amendment: { type: 'remove_participant', memberId: team.report.id },
  });

const advanceAndCountSubmitted = async () => {
  await advancePooledTallies.run(Date.now());
  return (await getOverallCompletion()).submittedCount;
};
const submitPeerReviews = (peers) =>
  Promise.all(peers.map((peer) => submitReviewAs(peer, cycle, 'peer', team.report)));
const addPeer = (peer) =>
  callCycleFunction(team.admin, amendCycleContract, {
    amendment: { type: 'add_peers', subjectIds: [team.report.id], reviewerIds: [peer.id] },
  });

/** Everything that an admin can ask about the cycle's progress, after the next tally. */
async function readFigures() {
  await advancePooledTallies.run(Date.now());
  return [
    await callCycleFunction(team.admin, getCycleProgressContract),
    await callCycleFunction(team.admin, getOutstandingWorkContract),
    await callCycleFunction(team.admin, getSmallPoolsContract),
    await callCycleFunction(team.admin, getSubjectProgressContract, {
      subjectIds: [team.report.id, team.manager.id],
    }),
    await callCycleFunction(team.admin, getReviewerLoadsContract, { reviewerIds: toIds(team.teammates) }),
    await callCycleFunction(team.admin, nudgeMemberContract, { memberId: team.teammates[0].id }),
    await readDocument(`cycles/${cycle.id}`),
  ];
}

describe('the overall rate', () => {
  it('counts pooled reviews once three reviewers have submitted', async () => {
    await submitPeerReviews(team.teammates);

    await advancePooledTallies.run(Date.now());

    // 2 self, 1 manager, 3 peer and 4 upward reviews.
    expect(await getOverallCompletion()).toEqual({ submittedCount: 3, totalCount: 10 });
  });

  it('does not move at the time of a pooled submit', async () => {
    await submitPeerReviews(team.teammates);

    expect((await getOverallCompletion()).submittedCount).toBe(0);
  });

  it('waits for three more reviewers after each step', async () => {
    await submitPeerReviews(team.teammates);
    await advancePooledTallies.run(Date.now());

    await submitReviewAs(team.report, cycle, 'upward', team.manager);

    expect(await advanceAndCountSubmitted()).toBe(3);
  });

  it('does not follow a peer who was added after two reviewers had submitted', async () => {
    await submitPeerReviews(team.teammates.slice(0, 2));
    await addPeer(team.colleague);

    await submitPeerReviews([team.colleague]);

    expect(await advanceAndCountSubmitted()).toBe(0);
  });

  it('does not follow the reviewer who remains after the other participant is removed', async () => {
    await submitPeerReviews(team.teammates.slice(0, 2));
    await removeReport();

    await submitReviewAs(team.report, cycle, 'upward', team.manager);

    expect(await advanceAndCountSubmitted()).toBe(0);
  });

  it('does not follow the reviewer who remains after the others are deactivated', async () => {
    const [lastPeer, ...otherPeers] = team.teammates;
    await submitPeerReviews(otherPeers);
    await Promise.all(otherPeers.map((peer) => updateMemberFixture(peer, { status: 'deactivated' })));

    await submitPeerReviews([lastPeer]);

    expect(await advanceAndCountSubmitted()).toBe(0);
  });
});

describe('the hourly tally', () => {
  afterEach(() => jest.restoreAllMocks());

  async function countReadAssignments(timestamp) {
    const getQuery = jest.spyOn(Query.prototype, 'get');
    const streamQuery = jest.spyOn(Query.prototype, 'stream');
    await advanceTally(cycle, timestamp);
    const snapshots = await Promise.all(getQuery.mock.results.map(({ value }) => value));
    return { resultSizes: snapshots.map(({ size }) => size), scanCount: streamQuery.mock.calls.length };
  }

  it('runs one empty query in an hour without a submit', async () => {
    await submitPeerReviews(team.teammates);

    expect(await countReadAssignments(Date.now() + 2 * millisecondsInHour)).toEqual({
      resultSizes: [0],
      scanCount: 0,
    });
  });

  it('reads only the new submits while they are too few for a step', async () => {
    await submitPeerReviews(team.teammates.slice(0, 2));

    expect(await countReadAssignments(Date.now())).toEqual({ resultSizes: [1, 2], scanCount: 0 });
  });
});

describe('a pooled submit', () => {
  it('changes no figure, even with three reviews by two reviewers', async () => {
    const figures = await readFigures();

    await submitReviewAs(team.teammates[0], cycle, 'upward', team.manager);
    await submitPeerReviews(team.teammates.slice(0, 2));

    expect(await readFigures()).toEqual(figures);
  });

  it('cannot be found by removing its subject', async () => {
    await submitPeerReviews(team.teammates);
    await advancePooledTallies.run(Date.now());

    await removeReport();

    expect(await getOverallCompletion()).toEqual({ submittedCount: 3, totalCount: 8 });
  });

  it('cannot be found by deleting its reviewer', async () => {
    await submitReviewAs(team.teammates[0], cycle, 'peer', team.report);
    const overall = await getOverallCompletion();

    await deleteMemberAs(team.admin, team.teammates[0]);

    expect(await getOverallCompletion()).toEqual(overall);
  });

  it('cannot be found by removing its reviewer', async () => {
    const amendment = { type: 'remove_peer', subjectId: team.report.id, reviewerId: team.teammates[0].id };

    await expectRefusal(
      callCycleFunction(team.admin, amendCycleContract, { amendment }),
      'pooled_peer_not_removable',
    );
  });
});

it('flags a pool that a decline left too small, without saying who declined', async () => {
  await callCycleFunction(team.teammates[1], declineReviewContract, { subjectId: team.report.id });

  const [{ pools }] = await callCycleFunction(team.manager, getSubjectProgressContract, {
    subjectIds: [team.report.id],
  });

  expect(pools).toEqual([{ kind: 'peer', askedIds: toIds(team.teammates).sort(), isTooSmall: true }]);
  expect(await callCycleFunction(team.admin, getSmallPoolsContract)).toMatchObject({
    subjectIds: [team.report.id],
  });
});

it('flags a waiting nomination that is too small without the approving admin', async () => {
  const secondPeer = await createMemberFixture({ orgId: cycle.orgId });
  await nominatePeersAs(team.manager, cycle, [team.admin, team.colleague, secondPeer]);

  expect(await callCycleFunction(team.admin, getSmallPoolsContract)).toEqual({
    subjectIds: [],
    waitingSubjectIds: [team.manager.id],
  });
});

it('shows no trace of a decline in a pool that stays large enough', async () => {
  await addPeer(team.colleague);
  const figures = await readFigures();

  await callCycleFunction(team.colleague, declineReviewContract, { subjectId: team.report.id });

  expect(await readFigures()).toEqual(figures);
});

it('groups outstanding work by person', async () => {
  const { members } = await callCycleFunction(team.admin, getOutstandingWorkContract);

  expect(Object.fromEntries(members.map(({ id, taskCounts }) => [id, taskCounts]))).toEqual({
    [team.report.id]: { self: 1 },
    [team.manager.id]: { self: 1, manager: 1, nomination: 1 },
  });
});

it('leaves a removed participant’s submitted review out of the figures by kind', async () => {
  await submitReviewAs(team.report, cycle, 'self', team.report);

  await removeReport();

  expect((await callCycleFunction(team.admin, getCycleProgressContract)).kinds.self).toEqual({
    submittedCount: 0,
    totalCount: 1,
  });
});

describe('a manager', () => {
  it('gets the progress of their own reports only', async () => {
    const subjects = await callCycleFunction(team.manager, getSubjectProgressContract, {
      subjectIds: [team.report.id, team.manager.id],
    });

    expect(toIds(subjects)).toEqual([team.report.id]);
  });

  it('is refused a cycle that they have no part in', async () => {
    await updateMemberFixture(team.colleague, { role: 'manager' });

    await expectRefusal(
      callCycleFunction(team.colleague, getSubjectProgressContract, { subjectIds: [] }),
      'not_found',
    );
  });

  it.each([getCycleProgressContract, getOutstandingWorkContract, getSmallPoolsContract])(
    'is refused $name',
    (contract) => expectRefusal(callCycleFunction(team.manager, contract), 'not_permitted'),
  );

  it('reminds a report once a day', async () => {
    await callCycleFunction(team.manager, nudgeMemberContract, { memberId: team.report.id });

    const repeatOutput = await callCycleFunction(team.manager, nudgeMemberContract, {
      memberId: team.report.id,
    });

    expect(repeatOutput).toEqual({ isReminded: true });
    expect(await listNotifications(team.report, 'review_reminder')).toHaveLength(1);
  });
});

describe('reminders', () => {
  it('reach pooled reviewers, who are not counted', async () => {
    expect(await callCycleFunction(team.admin, remindOutstandingContract)).toMatchObject({
      reviewerCount: 2,
    });

    expect(await listNotifications(team.teammates[0], 'review_reminder')).toHaveLength(1);
  });

  it('reach pooled reviewers on the earlier due date', async () => {
    await sendReviewReminders.run(Date.parse('2041-01-15T09:00Z'));

    expect(await listNotifications(team.teammates[0], 'review_reminder')).toHaveLength(1);
  });

  it('leave out reviews that were due earlier on the cycle’s due date', async () => {
    await sendReviewReminders.run(Date.parse('2041-01-30T09:00Z'));

    expect(await listNotifications(team.manager, 'review_reminder')).toHaveLength(1);
    expect(await listNotifications(team.teammates[0], 'review_reminder')).toEqual([]);
  });

  it('ask for nominations on their own due date', async () => {
    const { nominationDueDate } = await readDocument(`cycles/${cycle.id}`);

    // 9:00 in London is one of these two hours, depending on the season.
    for (const hour of ['08', '09'])
      await sendReviewReminders.run(Date.parse(`${nominationDueDate}T${hour}:00Z`));

    expect(await listNotifications(team.manager, 'nomination_reminder')).toHaveLength(1);
  });
});
