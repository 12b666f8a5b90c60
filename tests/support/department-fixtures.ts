import { millisecondsInDay } from 'date-fns/constants';

import type { Member } from '@/domain/members/member';
import { computeAnalytics } from '@/functions/src/analytics/compute-analytics';
import { readMemberStatistics, refreshMemberStatistics } from '@/functions/src/analytics/member-statistics';

import { createMemberFixture } from './member-fixture';
import type { TeamFixture } from './team-fixture';
import { waitUntil } from './wait-until';

/** Creates reports of the team's manager, and records them as their first sign-in would. */
export async function createDepartment({ manager }: TeamFixture, department: string, memberCount: number) {
  const { orgId } = manager;
  const members = await Promise.all(
    Array.from({ length: memberCount }, () =>
      createMemberFixture({ orgId, department, managerId: manager.id }),
    ),
  );
  await refreshMemberStatistics(orgId, [manager.id, ...members.map(({ id }) => id)]);
  return members;
}

export async function findDepartment(team: TeamFixture, name: string, dayOffset = 0) {
  const now = Date.now() + dayOffset * millisecondsInDay;
  const { organisation } = await computeAnalytics({ orgId: team.organisation.id, managerId: null, now });
  return organisation?.comparison.departments.find((department) => department.name === name);
}

export function waitForDepartment(team: TeamFixture, name: string, expectedFigures: object) {
  return waitUntil(async () => expect(await findDepartment(team, name)).toMatchObject(expectedFigures));
}

export async function readStatistics({ id, orgId }: Member) {
  return (await readMemberStatistics(orgId)).get(id);
}
