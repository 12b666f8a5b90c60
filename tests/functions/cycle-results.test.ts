import { millisecondsInHour } from 'date-fns/constants';

import { exportCycleContract, getCycleResultsContract } from '@/domain/results/results-contracts';
import { listDocuments } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { createAuditEventFixture } from '@/tests/support/privacy-fixtures';
import { createCycleFixture, createReviewFixture } from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team: TeamFixture;
let orgId: string;
beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

const listAuditEvents = (action: string) => listDocuments('auditEvents', { orgId, action });

describe('results', () => {
  async function createReviewedCycle(status) {
    const cycle = await createCycleFixture(orgId, [team.report, team.admin], { status });
    await createReviewFixture(cycle, 'peer', team.colleague, team.report, { qImpact: 2, qCraft: 3 });
    await createReviewFixture(cycle, 'peer', team.colleague, team.admin, { qImpact: 5, qCraft: 3 });
    await createReviewFixture(cycle, 'self', team.admin, team.admin, { qImpact: 1, qCraft: 3 });
    return cycle;
  }

  const exportCycle = ({ id }: { id: string }, kind, cursor = null) =>
    callFunction(team.admin, exportCycleContract, { cycleId: id, kind, cursor });

  it.each([
    ['open', [0, 1, 0, 0, 0]],
    ['closed', [0, 1, 0, 0, 1]],
  ])('counts peer ratings of the calling admin only after the close (%s)', async (status, peer) => {
    const { id } = await createReviewedCycle(status);

    const { questions } = await callFunction(team.admin, getCycleResultsContract, { cycleId: id });

    expect(questions[0].distributions).toEqual({
      self: [1, 0, 0, 0, 0],
      manager: [0, 0, 0, 0, 0],
      peer,
      upward: [0, 0, 0, 0, 0],
    });
  });

  it.each([
    ['open', [1, 2]],
    ['closed', [1, 2, 5]],
  ])('exports peer answers about the calling admin only after the close (%s)', async (status, expected) => {
    const { records } = await exportCycle(await createReviewedCycle(status), 'results');

    expect(records.map(({ answers }) => answers.qImpact).sort()).toEqual(expected);
  });

  it('exports progress without answers', async () => {
    const { records } = await exportCycle(await createReviewedCycle('open'), 'progress');

    expect(records.map(({ answers }) => answers)).toEqual([{}, {}, {}]);
  });

  it('audits an export that starts at a cursor', async () => {
    const cycle = await createCycleFixture(orgId, []);

    await exportCycle(cycle, 'results', '0');

    expect(await listAuditEvents('cycle_exported')).toMatchObject([{ targetId: cycle.id, value: 'results' }]);
  });

  it.each([
    ['is an hour old', () => ({ createdAt: Date.now() - millisecondsInHour })],
    ['is of another kind', () => ({ value: 'progress' })],
    ['is another admin’s', () => ({ actorId: team.manager.id })],
  ])('audits a later page when the earlier event %s', async (_description, getOverrides) => {
    const cycle = await createCycleFixture(orgId, []);
    const event = { action: 'cycle_exported', targetId: cycle.id, value: 'results' } as const;
    await createAuditEventFixture(team.admin, { ...event, ...getOverrides() });

    await exportCycle(cycle, 'results', '0');

    expect(await listAuditEvents('cycle_exported')).toHaveLength(2);
  });

  it('pages an export of long answers without gaps, as one audit event', async () => {
    const cycle = await createCycleFixture(orgId, []);
    const subjects = Array.from({ length: 4 }, () => ({ id: createUniqueId() }));
    await Promise.all(
      subjects.map((subject) =>
        createReviewFixture(cycle, 'self', subject, subject, { qNotes: 'a'.repeat(700_000) }),
      ),
    );

    const firstPage = await exportCycle(cycle, 'results');
    const secondPage = await exportCycle(cycle, 'results', firstPage.nextCursor);

    expect([firstPage.records.length, secondPage.records.length, secondPage.nextCursor]).toEqual([
      3,
      1,
      null,
    ]);
    expect(await listAuditEvents('cycle_exported')).toMatchObject([{ targetId: cycle.id, value: 'results' }]);
  });
});
