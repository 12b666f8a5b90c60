import { getAnalyticsContract } from '@/domain/analytics/analytics';
import { exportCycleContract, getCycleResultsContract } from '@/domain/results/results-contracts';
import { refreshReviewTally } from '@/functions/src/cycles/review-tallies';
import { adminFirestore } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import {
  closeCycleAs,
  createOverallRatingFixture,
  createPooledReviewFixture,
  createPoolFixture,
  createReleaseFixture,
  createYearEndFixture,
} from '@/tests/support/results-fixtures';
import { createAssignmentFixture, createReviewFixture } from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;
let cycle;
beforeEach(async () => {
  team = await createTeamFixture();
  cycle = await createYearEndFixture(team.organisation.id, [team.report, team.admin]);
});

const getResults = () => callFunction(team.admin, getCycleResultsContract, { cycleId: cycle.id });
const exportRecords = async (kind) =>
  (await callFunction(team.admin, exportCycleContract, { cycleId: cycle.id, kind, cursor: null })).records;
const getCompletion = async (caller, scope) =>
  (await callFunction(caller, getAnalyticsContract, { scope })).cycles[0];

describe('a removed participant who has submitted', () => {
  beforeEach(async () => {
    await createReviewFixture(cycle, 'self', team.report, team.report);
    await createAssignmentFixture(cycle, 'self', team.admin, team.admin);
    await adminFirestore
      .doc(`cycleParticipants/${cycle.id}`)
      .update({ participantIds: [team.admin.id], removedIds: [team.report.id] });
  });

  it('is left out of the averages', async () => {
    expect((await getResults()).reviewCount).toBe(0);
  });

  it('is left out of the completion rate', async () => {
    expect(await getCompletion(team.admin, 'organisation')).toMatchObject({
      submittedCount: 0,
      totalCount: 1,
    });
  });

  it('is left out of their team’s rate', async () => {
    await refreshReviewTally(cycle, team.report.id);

    expect(await getCompletion(team.manager, 'team')).toBeUndefined();
  });

  it('is marked in the export', async () => {
    expect(await exportRecords('results')).toMatchObject([
      { subjectId: team.report.id, isSubjectRemoved: true },
    ]);
  });
});

describe('pooled reviews', () => {
  beforeEach(() => createAssignmentFixture(cycle, 'self', team.report, team.report));

  it('count in the overall rate once they are published', async () => {
    await createPoolFixture(cycle, team.report, [4, 4, 2]);
    await createPooledReviewFixture(cycle, 'peer', team.colleague, team.report, null);

    await closeCycleAs(team.admin, cycle, 'calibrating');

    expect(await getCompletion(team.admin, 'organisation')).toMatchObject({
      submittedCount: 3,
      totalCount: 5,
    });
  });

  it('stay out of the overall rate while the cycle has fewer than three', async () => {
    await createPoolFixture(cycle, team.report, [4]);

    expect(await getCompletion(team.admin, 'organisation')).toMatchObject({
      submittedCount: 0,
      totalCount: 1,
    });
  });

  it('stay out of a team’s rate', async () => {
    await createPoolFixture(cycle, team.report, [4, 4, 2]);
    await refreshReviewTally(cycle, team.report.id);

    expect(await getCompletion(team.manager, 'team')).toMatchObject({ submittedCount: 0, totalCount: 1 });
  });

  it('reach the results only as published pools', async () => {
    await createPoolFixture(cycle, team.report, [4, 4, 2]);
    await createPooledReviewFixture(cycle, 'upward', team.colleague, team.report);
    expect((await getResults()).reviewCount).toBe(0);

    await closeCycleAs(team.admin, cycle, 'calibrating');

    expect((await getResults()).questions[0].distributions).toMatchObject({
      peer: [0, 1, 0, 2, 0],
      upward: [0, 0, 0, 0, 0],
    });
  });

  it.each([
    [3, 0],
    [4, 4],
  ])(
    'in a pool of %i give an admin who wrote one of them %i in the results and the export',
    async (poolSize, expectedCount) => {
      await createPoolFixture(cycle, team.report, Array(poolSize - 1).fill(4));
      await createPooledReviewFixture(cycle, 'peer', team.admin, team.report);

      await closeCycleAs(team.admin, cycle, 'calibrating');

      expect((await getResults()).reviewCount).toBe(expectedCount);
      expect(await exportRecords('pools')).toHaveLength(Math.sign(expectedCount));
    },
  );

  it('are exported as one record per pool', async () => {
    await createPoolFixture(cycle, team.report, [4, 4, 2]);

    await closeCycleAs(team.admin, cycle, 'calibrating');

    expect(await exportRecords('pools')).toMatchObject([
      { reviewerId: null, submittedAt: null, answers: { qImpact: '2 rated 4, 1 rated 2' } },
    ]);
  });
});

it('adds an admin’s own rating to the totals only once it is released', async () => {
  await createOverallRatingFixture(cycle, team.manager, team.admin, 2);
  await createOverallRatingFixture(cycle, team.manager, team.report, 5);
  expect(await getResults()).toMatchObject({ overallRatings: [0, 0, 0, 0, 1], isOwnWithheld: true });

  await createReleaseFixture(cycle, team.admin, { overallRating: 2 });

  expect(await getResults()).toMatchObject({ overallRatings: [0, 1, 0, 0, 1], isOwnWithheld: false });
});

it('groups the results by department', async () => {
  await updateMemberFixture(team.report, { department: 'Design' });
  await createReviewFixture(cycle, 'manager', team.manager, team.report);

  expect((await getResults()).departments).toMatchObject([
    { name: 'Design', participantCount: 1, reviewCount: 1 },
    { name: null, participantCount: 1, reviewCount: 0 },
  ]);
});
