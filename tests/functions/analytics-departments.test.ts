import { readMemberStatistics, refreshMemberStatistics } from '@/functions/src/analytics/member-statistics';
import { firestore } from '@/functions/src/platform/firebase';
import { createDepartment, readStatistics, waitForDepartment } from '@/tests/support/department-fixtures';
import { deleteMemberAs } from '@/tests/support/launched-cycle';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;
let orgId: string;

beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

afterAll(() => firestore.terminate());

describe('a department follows', () => {
  let member;

  beforeEach(async () => {
    [member] = await createDepartment(team, 'Legal', 2);
  });

  it('a move', async () => {
    await updateMemberFixture(team.report, { department: 'Legal' });

    await waitForDepartment(team, 'Legal', { activeMemberCount: 3 });
  });

  it('a deactivation', async () => {
    await updateMemberFixture(member, { status: 'deactivated' });

    await waitForDepartment(team, 'Legal', { activeMemberCount: 1 });
  });

  it('a visit', async () => {
    await storeFixture('memberActivity', { id: member.id, orgId, lastActiveAt: Date.now() });

    await waitForDepartment(team, 'Legal', { recentlyActiveCount: 1 });
  });
});

it('keeps the statistics of a member with a role from a later release', async () => {
  const member = await createMemberFixture({ orgId: team.organisation.id, role: 'auditor' as never });

  await refreshMemberStatistics(member.orgId, [member.id]);

  expect((await readMemberStatistics(member.orgId)).get(member.id)).toMatchObject({
    isActive: true,
    isAdmin: false,
  });
});

it('keeps no statistics about a deleted member', async () => {
  const [member] = await createDepartment(team, 'Legal', 1);

  await deleteMemberAs(team.admin, member!);

  expect(await readStatistics(member!)).toBeUndefined();
});
