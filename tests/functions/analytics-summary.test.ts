import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getAnalyticsContract } from '@/domain/analytics/analytics';
import { getOrganisationRevisionId } from '@/domain/analytics/revision';
import type { Member } from '@/domain/members/member';
import { createPair } from '@/domain/one-on-ones/pair';
import { summariseOrganisationJob } from '@/functions/src/analytics/summary-job';
import { firestore } from '@/functions/src/platform/firebase';
import { adminFirestore, readDocument } from '@/tests/support/admin';
import { createCycleWithStatuses } from '@/tests/support/analytics-fixtures';
import { callFunction } from '@/tests/support/call-function';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { createPooledReviewFixture } from '@/tests/support/results-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const NOW = Date.parse('2027-03-10T12:00:00Z');

let team: TeamFixture;
let orgId: string;

beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

afterAll(() => firestore.terminate());

function runStep(now: number) {
  return summariseOrganisationJob.runStoredStep({ input: { orgId }, checkpoint: null }, now);
}

function readSummary() {
  return readDocument(`analyticsSummaries/${orgId}`);
}

async function summariseDepartment(name: string, now = NOW) {
  await runStep(now);
  return (await readSummary())?.departments.find((department: { name: string }) => department.name === name);
}

function storeMeeting(managerId: string, reportId: string, meeting: object) {
  const meetings = [{ noteId: 'note', openItemCount: 0, openActionItems: [], ...meeting }];
  return storeFixture('oneOnOnes', { ...createPair(managerId, reportId), orgId, meetings });
}

/** Creates reports of the team's manager, of whom the first `metCount` had a 1:1 last week. */
async function createDepartment(department: string, memberCount: number, metCount: number) {
  const members: Member[] = [];
  for (let index = 0; index < memberCount; index++) {
    const member = await createMemberFixture({ orgId, department, managerId: team.manager.id });
    if (index < metCount) await storeMeeting(team.manager.id, member.id, { meetingDate: '2027-03-03' });
    members.push(member);
  }
  return members;
}

async function moveToDepartment(member: Member, department: string) {
  await updateMemberFixture(member, { department });
  await waitUntil(async () =>
    expect(await readDocument(`analyticsRevisions/${getOrganisationRevisionId(orgId)}`)).toBeDefined(),
  );
}

describe('refresh', () => {
  it('starts when an admin requests the organisation’s analytics', async () => {
    await callFunction(team.admin, getAnalyticsContract, { scope: 'organisation' });

    await waitUntil(async () => expect((await readSummary())?.months).toHaveLength(12));
  });

  it('keeps a summary whose sources have not changed', async () => {
    await runStep(NOW);

    await runStep(NOW + millisecondsInMinute);

    expect((await readSummary())?.computedAt.toMillis()).toBe(NOW);
  });

  it('is postponed until the interval has passed', async () => {
    await runStep(NOW);
    await moveToDepartment(team.report, 'Legal');

    const result = await runStep(NOW + 1);

    expect(result?.notBefore).toBe((await readSummary())?.refreshableAt.toMillis());
  });

  it('follows a change of department', async () => {
    await runStep(NOW);

    await moveToDepartment(team.report, 'Legal');

    expect(await summariseDepartment('Legal', NOW + millisecondsInMinute)).toMatchObject({
      activeMemberCount: 1,
    });
  });
});

describe('1:1 coverage', () => {
  it('counts only a held, recent meeting with the current manager', async () => {
    const [, skipped, old, upcoming, moved] = await createDepartment('Legal', 5, 1);
    await storeMeeting(team.manager.id, skipped!.id, { meetingDate: '2027-03-03', isSkipped: true });
    await storeMeeting(team.manager.id, old!.id, { meetingDate: '2027-02-01' });
    await storeMeeting(team.manager.id, upcoming!.id, { meetingDate: '2027-03-11' });
    await storeMeeting(team.colleague.id, moved!.id, { meetingDate: '2027-03-03' });

    expect(await summariseDepartment('Legal')).toMatchObject({ coveragePercentage: 20 });
  });

  it('gives the same summary whether or not a department of four has had 1:1s', async () => {
    await createDepartment('Legal', 5, 2);
    const members = await createDepartment('Audit', 4, 0);
    await runStep(NOW);
    const firstSummary = await readSummary();

    for (const { id } of members) await storeMeeting(team.manager.id, id, { meetingDate: '2027-03-03' });
    await adminFirestore.doc(`analyticsSummaries/${orgId}`).delete();
    await runStep(NOW);

    expect(await readSummary()).toEqual(firstSummary);
  });

  it.each([
    ['stays the same on the day', millisecondsInMinute, 50],
    ['changes on the day after', millisecondsInDay, 40],
  ])('%s that a member moves', async (_, elapsedMs, coveragePercentage) => {
    const [member] = await createDepartment('Legal', 6, 3);
    await runStep(NOW);

    await moveToDepartment(member!, 'Audit');

    expect(await summariseDepartment('Legal', NOW + elapsedMs)).toMatchObject({
      activeMemberCount: 5,
      coveragePercentage,
    });
  });
});

describe('review completion', () => {
  it('leaves out pooled reviews', async () => {
    const [subject] = await createDepartment('Legal', 1, 0);
    const cycle = await createCycleWithStatuses(orgId, [[subject!, 'draft']]);
    for (const reviewer of [team.report, team.colleague, team.admin]) {
      await createPooledReviewFixture(cycle, 'peer', reviewer, subject!);
    }

    expect(await summariseDepartment('Legal')).toMatchObject({ submittedReviewCount: 0, reviewCount: 1 });
  });

  it('leaves out a removed participant', async () => {
    const [subject, removed] = await createDepartment('Legal', 2, 0);
    const { id } = await createCycleWithStatuses(orgId, [
      [subject!, 'draft'],
      [removed!, 'submitted'],
    ]);
    await storeFixture('cycleParticipants', { id, orgId, removedIds: [removed!.id] });

    expect(await summariseDepartment('Legal')).toMatchObject({ submittedReviewCount: 0, reviewCount: 1 });
  });
});
