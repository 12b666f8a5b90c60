import { amendCycleContract } from '@/domain/cycles/cycle-contracts';
import { reconcileSubjects } from '@/functions/src/cycles/reconcile-subjects';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import {
  createLargeTeamFixture,
  deleteMemberAs,
  launchCycleFixture,
  submitReviewAs,
  toIds,
} from '@/tests/support/launched-cycle';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { QUESTIONS } from '@/tests/support/review-fixtures';
import { waitUntil } from '@/tests/support/wait-until';

let team;
let cycle;
beforeEach(async () => {
  team = await createLargeTeamFixture();
});

const amendCycle = (amendment) =>
  callFunction(team.admin, amendCycleContract, { cycleId: cycle.id, amendment });
const listNamedAssignments = (fields) => listDocuments('assignments', { cycleId: cycle.id, ...fields });
const listPooledAssignments = (fields = {}) =>
  listDocuments('pooledAssignments', { cycleId: cycle.id, ...fields });

describe('a peer who becomes the manager', () => {
  async function launchWithPeer(settings) {
    cycle = await launchCycleFixture(team.admin, [team.report], settings);
    await amendCycle({ type: 'add_peers', subjectIds: [team.report.id], reviewerIds: [team.colleague.id] });
  }

  async function promotePeer() {
    await updateMemberFixture(team.report, { managerId: team.colleague.id });
    await waitUntil(async () =>
      expect(await listNamedAssignments({ kind: 'manager' })).toMatchObject([
        { reviewerId: team.colleague.id },
      ]),
    );
  }

  it('loses an unsubmitted peer review', async () => {
    await launchWithPeer({});

    await promotePeer();

    expect(await listNamedAssignments({ kind: 'peer' })).toEqual([]);
  });

  it('keeps a submitted peer review', async () => {
    await launchWithPeer({});
    await submitReviewAs(team.colleague, cycle, 'peer', team.report);

    await promotePeer();

    expect(await listNamedAssignments({ kind: 'peer' })).toHaveLength(1);
  });

  it('leaves the pool, also after submitting', async () => {
    await launchWithPeer({ peerReviews: 'pooled' });
    await submitReviewAs(team.colleague, cycle, 'peer', team.report);

    await promotePeer();

    expect(await listPooledAssignments()).toMatchObject([{ withdrawal: 'removed' }]);
  });
});

it('assigns the manager review once a deactivated manager is reactivated', async () => {
  await updateMemberFixture(team.manager, { status: 'deactivated' });
  cycle = await launchCycleFixture(team.admin, [team.report]);

  await updateMemberFixture(team.manager, { status: 'active' });

  await waitUntil(async () =>
    expect(await listNamedAssignments({ kind: 'manager' })).toMatchObject([{ reviewerId: team.manager.id }]),
  );
});

it('keeps a deactivated manager’s assignment', async () => {
  cycle = await launchCycleFixture(team.admin, [team.report]);

  await updateMemberFixture(team.manager, { status: 'deactivated' });
  await reconcileSubjects(cycle, [team.report.id]);

  expect(await listNamedAssignments({ kind: 'manager' })).toHaveLength(1);
});

describe('upward reviews', () => {
  beforeEach(async () => {
    cycle = await launchCycleFixture(team.admin, [team.manager], { hasUpwardReviews: true });
  });

  it('go to each direct report, whether or not they take part', async () => {
    const reviewerIds = (await listPooledAssignments()).map(({ reviewerId }) => reviewerId);

    expect(reviewerIds.sort()).toEqual(toIds([team.report, ...team.teammates]).sort());
  });

  it('are stored apart from named answers', async () => {
    await submitReviewAs(team.report, cycle, 'upward', team.manager);

    expect(await listDocuments('pooledAnswers', { cycleId: cycle.id })).toHaveLength(1);
    expect(await listDocuments('reviewAnswers', { cycleId: cycle.id })).toEqual([]);
  });

  it('go to someone who joins the team', async () => {
    await updateMemberFixture(team.colleague, { managerId: team.manager.id });

    await waitUntil(async () =>
      expect(await listPooledAssignments({ reviewerId: team.colleague.id })).toHaveLength(1),
    );
  });

  it('are withdrawn from a report who moves before submitting', async () => {
    await updateMemberFixture(team.report, { managerId: team.admin.id });

    await waitUntil(async () =>
      expect(await listPooledAssignments({ withdrawal: 'removed' })).toMatchObject([
        { reviewerId: team.report.id },
      ]),
    );
  });

  it('stand when a report moves after submitting', async () => {
    await submitReviewAs(team.report, cycle, 'upward', team.manager);

    await updateMemberFixture(team.report, { managerId: team.admin.id });
    await reconcileSubjects(cycle, [team.manager.id]);

    expect(await listPooledAssignments({ withdrawal: 'removed' })).toEqual([]);
  });

  it('are withdrawn when their subject is deleted', async () => {
    await deleteMemberAs(team.admin, team.manager);

    expect(await listPooledAssignments({ withdrawal: null })).toEqual([]);
  });

  it('return with a participant who is removed and added again', async () => {
    await amendCycle({ type: 'remove_participant', memberId: team.manager.id });
    await amendCycle({ type: 'add_participants', memberIds: [team.manager.id] });

    expect(await listPooledAssignments({ withdrawal: null })).toHaveLength(4);
  });

  it('rule a report out as a peer', async () => {
    const amendment = { type: 'add_peers', subjectIds: [team.manager.id], reviewerIds: [team.report.id] };

    await expectRefusal(amendCycle(amendment), 'peer_not_eligible');
  });
});

describe('a submit', () => {
  it('refuses an answer to a question for another kind of review', async () => {
    const questions = [
      ...QUESTIONS,
      { id: 'qPotential', kind: 'rating', prompt: 'Potential', reviewKinds: ['manager'] },
    ];
    cycle = await launchCycleFixture(team.admin, [team.report], {}, { questions });

    const answers = { qImpact: 3, qCraft: 3, qPotential: 5 };
    await expectRefusal(
      submitReviewAs(team.report, cycle, 'self', team.report, { answers }),
      'invalid_input',
    );
  });

  describe('with an overall rating', () => {
    const submitManagerReview = (overallRating) =>
      submitReviewAs(team.manager, cycle, 'manager', team.report, { overallRating });
    beforeEach(async () => {
      cycle = await launchCycleFixture(team.admin, [team.report], { hasOverallRating: true });
    });

    it('needs it from the manager', () => expectRefusal(submitManagerReview(null), 'invalid_input'));

    it('stores it apart from the answers, once', async () => {
      await submitManagerReview(5);
      await submitManagerReview(5);

      expect(await readDocument(`overallRatings/${cycle.id}_${team.report.id}`)).toMatchObject({ rating: 5 });
      expect(await readDocument(`reviewAnswers/${cycle.id}_${team.report.id}_manager`)).not.toHaveProperty(
        'overallRating',
      );
    });

    it('refuses a repeat with another rating', async () => {
      await submitManagerReview(5);

      await expectRefusal(submitManagerReview(2), 'review_already_submitted');
    });
  });
});
