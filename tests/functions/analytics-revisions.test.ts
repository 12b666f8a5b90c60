import { getOrganisationRevisionId, getTeamRevisionId } from '@/domain/analytics/revision';
import { advanceRevisions } from '@/functions/src/analytics/advance-revisions';
import { firestore } from '@/functions/src/platform/firebase';
import { adminFirestore, readDocument } from '@/tests/support/admin';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

afterAll(() => firestore.terminate());

function readRevision(revisionId: string) {
  return readDocument(`analyticsRevisions/${revisionId}`);
}

/** The comparison is exact, so it also shows that a revision holds nothing about the change. */
function waitForRevisions({ organisation, manager }: TeamFixture, revision: number) {
  return waitUntil(async () => {
    const revisionIds = [getOrganisationRevisionId(organisation.id), getTeamRevisionId(manager.id)];
    expect(await Promise.all(revisionIds.map(readRevision))).toEqual([{ revision }, { revision }]);
  });
}

const CHANGES: [string, (team: TeamFixture) => Promise<unknown>][] = [
  ['feedback to a report', ({ colleague, report }) => createFeedbackFixture(colleague, report)],
  ['feedback from a report', ({ colleague, report }) => createFeedbackFixture(report, colleague)],
  [
    'recognition of a report',
    ({ admin, colleague, report }) => createRecognitionFixture(admin, [colleague, report]),
  ],
  [
    'a submitted review about a report',
    ({ report: { id, orgId } }) =>
      storeFixture('reviewAnswers', {
        id: createUniqueId(),
        orgId,
        cycleId: createUniqueId(),
        subjectId: id,
      }),
  ],
  [
    'a report’s first activity',
    ({ report: { id, orgId } }) => storeFixture('memberActivity', { id, orgId, lastActiveAt: Date.now() }),
  ],
  ['a report’s deactivation', ({ report }) => updateMemberFixture(report, { status: 'deactivated' })],
  [
    'a report’s move to another manager',
    ({ report, admin }) => updateMemberFixture(report, { managerId: admin.id }),
  ],
  ['a report’s change of department', ({ report }) => updateMemberFixture(report, { department: 'Legal' })],
  [
    'a member’s move into the team',
    ({ colleague, manager }) => updateMemberFixture(colleague, { managerId: manager.id }),
  ],
];

describe('revision triggers', () => {
  it.each(CHANGES)('advance the team’s and the organisation’s revisions after %s', async (_, applyChange) => {
    const team = await createTeamFixture();

    await applyChange(team);

    await waitForRevisions(team, 1);
  });

  it('advance both revisions after a recognition is deleted', async () => {
    const team = await createTeamFixture();
    const recognition = await createRecognitionFixture(team.report, [team.colleague]);
    await waitForRevisions(team, 1);

    await adminFirestore.doc(`recognition/${recognition.id}`).delete();

    await waitForRevisions(team, 2);
  });
});

it('treats a concurrent write of a revision as success', async () => {
  const orgId = createUniqueId();
  await advanceRevisions(orgId, []);

  await Promise.all(Array.from({ length: 10 }, () => advanceRevisions(orgId, [])));

  expect((await readRevision(getOrganisationRevisionId(orgId)))?.revision).toBeGreaterThan(1);
});
