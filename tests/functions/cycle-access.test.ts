import { getAnalyticsContract } from '@/domain/analytics/analytics';
import { launchCycleContract } from '@/domain/cycles/cycle-contracts';
import { grantCycleAccessMigration } from '@/functions/src/migrations/grant-cycle-access';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import { adminFirestore, readDocument } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { createCycleFixture, createReviewFixture } from '@/tests/support/review-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let orgId: string;
beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

const readCycleIds = async ({ id }) => (await readDocument(`memberCycles/${id}`))?.cycleIds ?? [];

async function createClosedCycle(subject = team.report) {
  const cycle = await createCycleFixture(orgId, [subject], { status: 'closed' });
  await createReviewFixture(cycle, 'self', subject, subject);
  return cycle;
}

it('gives a launched cycle to its participant and their manager only', async () => {
  const { id } = await createCycleFixture(orgId, [team.report], { status: 'draft' });

  await callFunction(team.admin, launchCycleContract, { cycleId: id });

  await waitUntil(async () => expect(await readDocument(`cycles/${id}`)).toMatchObject({ status: 'open' }));
  expect(await Promise.all([team.report, team.manager, team.colleague].map(readCycleIds))).toEqual([
    [id],
    [id],
    [],
  ]);
});

it('moves a closed cycle to the participant’s new manager', async () => {
  const { id } = await createClosedCycle();

  await updateMemberFixture(team.report, { managerId: team.colleague.id });

  await waitUntil(async () =>
    expect(await Promise.all([team.manager, team.colleague].map(readCycleIds))).toEqual([[], [id]]),
  );
});

it('moves a closed cycle’s nomination to the participant’s new manager', async () => {
  const { id: cycleId } = await createClosedCycle();
  const id = `${cycleId}_${team.report.id}`;
  await storeFixture('nominations', {
    id,
    orgId,
    cycleId,
    subjectId: team.report.id,
    approverId: team.manager.id,
    status: 'approved',
    nomineeIds: [team.admin.id],
    approvedById: team.manager.id,
  });

  await updateMemberFixture(team.report, { managerId: team.colleague.id });

  await waitUntil(async () =>
    expect(await readDocument(`nominations/${id}`)).toMatchObject({ approverId: team.colleague.id }),
  );
});

it('leaves a cycle with the former manager who wrote a review in it', async () => {
  const cycle = await createClosedCycle();
  await createReviewFixture(cycle, 'manager', team.manager, team.report);

  await updateMemberFixture(team.report, { managerId: team.colleague.id });

  // The former manager's list is rewritten first.
  await waitUntil(async () => expect(await readCycleIds(team.colleague)).toEqual([cycle.id]));
  expect(await readCycleIds(team.manager)).toEqual([cycle.id]);
});

it('gives a reactivated manager the cycles of their reports', async () => {
  const manager = await createMemberFixture({ orgId, role: 'manager', status: 'deactivated' });
  const { id } = await createClosedCycle(await createMemberFixture({ orgId, managerId: manager.id }));
  await adminFirestore.doc(`memberCycles/${manager.id}`).delete();

  await updateMemberFixture(manager, { status: 'active' });

  await waitUntil(async () => expect(await readCycleIds(manager)).toEqual([id]));
});

it('leaves a cycle without reports out of a manager’s analytics', async () => {
  await createClosedCycle(await createMemberFixture({ orgId }));

  expect((await callFunction(team.manager, getAnalyticsContract, { scope: 'team' })).cycles).toEqual([]);
});

it('migrates a stored cycle to those whom it concerns', async () => {
  const { id } = await createClosedCycle();
  await Promise.all(
    [team.report, team.manager].map((member) => adminFirestore.doc(`memberCycles/${member.id}`).delete()),
  );

  await runMigrations([grantCycleAccessMigration], { isDryRun: false });

  expect(await Promise.all([team.report, team.manager, team.colleague].map(readCycleIds))).toEqual([
    [id],
    [id],
    [],
  ]);
});
