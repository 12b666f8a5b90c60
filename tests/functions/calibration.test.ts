import {
  finishCalibrationContract,
  getCalibrationContract,
  moveRatingContract,
} from '@/domain/calibration/calibration-contracts';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import {
  createOverallRatingFixture,
  createPendingReleaseFixture,
  createReleaseFixture,
  createYearEndFixture,
  listNotifiedIds,
} from '@/tests/support/results-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let cycle;
beforeEach(async () => {
  team = await createTeamFixture();
  const participants = [team.report, team.admin, team.colleague];
  cycle = await createYearEndFixture(team.organisation.id, participants, {
    status: 'closed',
    resultsStage: 'calibrating',
  });
  await Promise.all([
    ...participants.map((participant) => createPendingReleaseFixture(cycle, participant)),
    createOverallRatingFixture(cycle, team.manager, team.report, 3),
    createOverallRatingFixture(cycle, team.manager, team.admin, 2),
  ]);
});

const moveRating = (changes = {}, caller = team.admin) =>
  callFunction(caller, moveRatingContract, {
    cycleId: cycle.id,
    subjectId: team.report.id,
    rating: 4,
    reason: 'Led the migration',
    expectedMoveCount: 0,
    ...changes,
  });
const readRating = ({ id } = team.report) => readDocument(`overallRatings/${cycle.id}_${id}`);
const createSecondAdmin = () => createMemberFixture({ orgId: cycle.orgId, role: 'admin' });

it('lists every participant but the calling admin', async () => {
  expect(await callFunction(team.admin, getCalibrationContract, { cycleId: cycle.id })).toEqual([
    { subjectId: team.report.id, rating: 3, proposedRating: 3, moveCount: 0 },
    { subjectId: team.colleague.id, rating: null, proposedRating: null, moveCount: 0 },
  ]);
});

it('keeps the manager’s rating and each move', async () => {
  await moveRating();
  await moveRating({ rating: 5, reason: 'On reflection', expectedMoveCount: 1 });

  expect(await readRating()).toMatchObject({
    proposedRating: 3,
    rating: 5,
    moves: [
      { adminId: team.admin.id, fromRating: 3, toRating: 4, reason: 'Led the migration' },
      { fromRating: 4, toRating: 5, reason: 'On reflection' },
    ],
  });
});

it('notifies the current manager of a move', async () => {
  await updateMemberFixture(team.report, { managerId: team.colleague.id });

  await moveRating();

  expect(await listNotifiedIds(cycle, 'rating_moved')).toEqual([team.colleague.id]);
});

it('moves the rating of someone whose manager is deactivated, and tells nobody', async () => {
  await updateMemberFixture(team.manager, { status: 'deactivated' });

  await moveRating();

  expect([(await readRating())?.rating, await listNotifiedIds(cycle, 'rating_moved')]).toEqual([4, []]);
});

it('applies a repeated move once', async () => {
  await moveRating();
  await moveRating();

  expect((await readRating())?.moves).toHaveLength(1);
});

it('refuses a move that another admin has overtaken', async () => {
  await moveRating();

  await expectRefusal(moveRating({ rating: 2 }, await createSecondAdmin()), 'rating_changed');
});

it('lets two admins move different people at once', async () => {
  const secondAdmin = await createSecondAdmin();

  await Promise.all([moveRating(), moveRating({ subjectId: team.admin.id, rating: 1 }, secondAdmin)]);

  expect([(await readRating())?.rating, (await readRating(team.admin))?.rating]).toEqual([4, 1]);
});

it('gives a first rating to someone without a manager review', async () => {
  await moveRating({ subjectId: team.colleague.id });

  expect(await readRating(team.colleague)).toMatchObject({ proposedRating: null, rating: 4 });
});

it('refuses a blank reason', () => expectRefusal(moveRating({ reason: '  ' }), 'invalid_input'));

it('refuses a manager', () => expectRefusal(moveRating({}, team.manager), 'not_permitted'));

it('refuses an admin’s own rating', () =>
  expectRefusal(moveRating({ subjectId: team.admin.id }), 'not_permitted'));

it('refuses someone outside the cycle', () =>
  expectRefusal(moveRating({ subjectId: team.manager.id }), 'not_found'));

it('refuses a move before the close', async () => {
  cycle = await createYearEndFixture(cycle.orgId, [team.report]);

  await expectRefusal(moveRating(), 'calibration_not_running');
});

it('freezes a rating at its release', async () => {
  await createReleaseFixture(cycle, team.report, { overallRating: 3 });

  await expectRefusal(moveRating(), 'results_already_shared');
});

it('starts the sharing once when calibration is finished twice', async () => {
  await callFunction(team.admin, finishCalibrationContract, { cycleId: cycle.id });
  await callFunction(team.admin, finishCalibrationContract, { cycleId: cycle.id });

  await waitUntil(async () =>
    expect(await listNotifiedIds(cycle, 'results_to_share')).toContain(team.manager.id),
  );
  expect(await listDocuments('auditEvents', { targetId: cycle.id })).toMatchObject([
    { action: 'calibration_finished' },
  ]);
});
