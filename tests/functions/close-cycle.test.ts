import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import { previewCloseContract } from '@/domain/results/results-contracts';
import { startClose } from '@/functions/src/results/close-cycle';
import { closeCycleJob } from '@/functions/src/results/close-job';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { killJob, sweepJobs } from '@/tests/support/jobs';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import {
  closeCycleAs,
  createOverallRatingFixture,
  createPooledReviewFixture,
  createPoolFixture,
  createYearEndFixture,
  listNotifiedIds,
  YEAR_END_SETTINGS,
} from '@/tests/support/results-fixtures';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
  VALID_ANSWERS,
} from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let orgId: string;
beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

describe('a killed close', () => {
  it.each([0, 1, 3])('notifies everyone once after a kill in step %i', async (stepCount) => {
    const subjects = [team.report, team.colleague, team.manager];
    const cycle = await createCycleFixture(orgId, subjects);
    for (const subject of subjects) await createReviewFixture(cycle, 'self', subject, subject);

    await sweepJobs(await killJob(closeCycleJob, () => startClose(cycle.id, team.admin), stepCount));

    expect((await listNotifiedIds(cycle, 'results_released')).sort()).toEqual(
      subjects.map(({ id }) => id).sort(),
    );
    expect(await readDocument(`cycles/${cycle.id}`)).toMatchObject({ resultsStage: 'released' });
  });

  it('leaves a published pool unchanged when its step is repeated', async () => {
    const cycle = await createYearEndFixture(orgId, [team.report]);
    const [reviewer] = await createPoolFixture(cycle, team.report, [1, 2, 3, 4]);
    const resumeTime = await killJob(closeCycleJob, () => startClose(cycle.id, team.admin), 1);
    await updateMemberFixture(team.report, { managerId: reviewer.id });

    await sweepJobs(resumeTime);

    expect(await listDocuments('reviewPools', { cycleId: cycle.id })).toMatchObject([{ reviewCount: 4 }]);
  });
});

describe('pools', () => {
  let cycle;
  beforeEach(async () => {
    cycle = await createYearEndFixture(orgId, [team.report]);
  });

  async function closeAndListPools() {
    await closeCycleAs(team.admin, cycle, 'calibrating');
    return listDocuments('reviewPools', { cycleId: cycle.id });
  }

  it('publishes three reviews as a distribution and texts, with nothing else', async () => {
    await createPoolFixture(cycle, team.report, [4, 4, 2]);

    expect(await closeAndListPools()).toEqual([
      {
        id: `${cycle.id}_${team.report.id}_peer_0`,
        orgId,
        cycleId: cycle.id,
        subjectId: team.report.id,
        kind: 'peer',
        reviewCount: 3,
        hasMinimumSize: true,
        ratings: { qImpact: [0, 1, 0, 2, 0], qCraft: [0, 0, 3, 0, 0] },
        texts: { qNotes: expect.arrayContaining(['Comment 0', 'Comment 1', 'Comment 2']) },
      },
    ]);
  });

  it.each([
    ['is unsubmitted', () => createPooledReviewFixture(cycle, 'peer', team.colleague, team.report, null)],
    ['is of another kind', () => createPooledReviewFixture(cycle, 'upward', team.colleague, team.report)],
    [
      'is by the subject’s manager',
      () => createPooledReviewFixture(cycle, 'peer', team.manager, team.report),
    ],
    [
      'was removed',
      () =>
        createPooledReviewFixture(cycle, 'peer', team.colleague, team.report, VALID_ANSWERS, {
          withdrawal: 'removed',
        }),
    ],
    [
      'is by someone who chose a reviewer',
      async () => {
        await createPooledReviewFixture(cycle, 'peer', team.admin, team.report);
        await createPooledReviewFixture(cycle, 'peer', team.colleague, team.report, null, {
          chosenById: team.admin.id,
        });
      },
    ],
  ])('publishes nothing when the third review %s', async (_, createThirdReview) => {
    await createPoolFixture(cycle, team.report, [4, 2]);
    await createThirdReview();

    expect(await closeAndListPools()).toEqual([]);
  });

  it.each(['deactivated', 'deleted'])(
    'keeps the review of someone who was %s after submitting',
    async (status) => {
      const [reviewer] = await createPoolFixture(cycle, team.report, [4, 4, 2]);
      await updateMemberFixture(reviewer, { status });

      expect(await closeAndListPools()).toMatchObject([{ reviewCount: 3 }]);
    },
  );
});

it('moves a closed cycle out of its members’ open cycles', async () => {
  const cycle = await createCycleFixture(orgId, [team.report]);

  await closeCycleAs(team.admin, cycle, 'released');

  expect(await readDocument(`memberCycles/${team.report.id}`)).toMatchObject({
    cycleIds: [cycle.id],
    openCycleIds: [],
  });
});

it('releases the overall rating with a cycle that is released at the close', async () => {
  const settings = { ...DEFAULT_CYCLE_SETTINGS, hasOverallRating: true };
  const cycle = await createCycleFixture(orgId, [team.report], { settings });
  await createReviewFixture(cycle, 'manager', team.manager, team.report);
  await createOverallRatingFixture(cycle, team.manager, team.report, 4);

  await closeCycleAs(team.admin, cycle, 'released');

  expect(await listDocuments('resultReleases', { cycleId: cycle.id })).toMatchObject([{ overallRating: 4 }]);
});

it('notifies the manager, and not the subject, when managers share', async () => {
  const settings = { ...YEAR_END_SETTINGS, hasCalibration: false };
  const cycle = await createCycleFixture(orgId, [team.report], { settings });
  await createReviewFixture(cycle, 'manager', team.manager, team.report);

  await closeCycleAs(team.admin, cycle, 'sharing');

  await waitUntil(async () =>
    expect(await listNotifiedIds(cycle, 'results_to_share')).toEqual([team.manager.id]),
  );
  expect(await listNotifiedIds(cycle, 'results_released')).toEqual([]);
});

it('leaves nothing to share about a deleted participant', async () => {
  const formerMember = await createMemberFixture({ orgId, status: 'deleted' });
  const cycle = await createYearEndFixture(orgId, [team.report, formerMember]);

  await closeCycleAs(team.admin, cycle, 'calibrating');

  expect(await listDocuments('pendingReleases', { cycleId: cycle.id })).toMatchObject([
    { subjectId: team.report.id },
  ]);
});

it('previews who has no manager review, and counts only named reviews', async () => {
  const cycle = await createYearEndFixture(orgId, [team.report, team.manager]);
  await createReviewFixture(cycle, 'manager', team.manager, team.report);
  await createAssignmentFixture(cycle, 'self', team.report, team.report);
  await createPooledReviewFixture(cycle, 'upward', team.report, team.manager, null);

  expect(await callFunction(team.admin, previewCloseContract, { cycleId: cycle.id })).toEqual({
    unsubmittedCount: 1,
    unreviewedIds: [team.manager.id],
  });
});
