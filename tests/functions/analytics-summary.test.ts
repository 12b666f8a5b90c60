import { millisecondsInDay } from 'date-fns/constants';

import { getAnalyticsContract } from '@/domain/analytics/analytics';
import type { Cycle } from '@/domain/cycles/cycle';
import type { Member } from '@/domain/members/member';
import { createPair } from '@/domain/one-on-ones/pair';
import { computeAnalytics } from '@/functions/src/analytics/compute-analytics';
import { summariseOrganisationJob } from '@/functions/src/analytics/summary-job';
import { firestore } from '@/functions/src/platform/firebase';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { createCycleWithStatuses, createSubmittedPeerReview } from '@/tests/support/analytics-fixtures';
import { callFunction } from '@/tests/support/call-function';
import { createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { createPooledReviewFixture } from '@/tests/support/results-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

// The emulator's worker runs any job that a test enqueues, on the real clock.
const NOW = Date.now();
const getRelativeDate = (dayOffset: number) =>
  new Date(NOW + dayOffset * millisecondsInDay).toISOString().slice(0, 10);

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

async function findDepartment(name: string, now = NOW) {
  const { organisation } = await computeAnalytics({ orgId, managerId: null, now });
  return organisation?.comparison?.departments.find((department) => department.name === name);
}

async function summariseDepartment(name: string, now = NOW) {
  await runStep(now);
  return findDepartment(name, now);
}

function waitForDepartment(name: string, expectedFigures: object) {
  return waitUntil(async () => expect(await findDepartment(name)).toMatchObject(expectedFigures));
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
    if (index < metCount)
      await storeMeeting(team.manager.id, member.id, { meetingDate: getRelativeDate(-7) });
    members.push(member);
  }
  return members;
}

describe('the summary job', () => {
  it('starts when an admin requests the organisation’s analytics', async () => {
    await callFunction(team.admin, getAnalyticsContract, { scope: 'organisation' });

    await waitUntil(async () => expect(await readSummary()).toBeDefined());
  });

  it('does not run again after an event', async () => {
    await runStep(NOW);
    const firstSummary = await readSummary();
    await createRecognitionFixture(team.admin, [team.report]);
    await waitUntil(async () => expect(await listDocuments('organisationEvents', { orgId })).toHaveLength(1));

    await runStep(NOW + 1000);

    expect(await readSummary()).toEqual(firstSummary);
  });

  it('is postponed after a launch until the interval has passed', async () => {
    await runStep(NOW);
    await createCycleWithStatuses(orgId, [[team.report, 'draft']]);

    const result = await runStep(NOW + 1);

    expect(result?.notBefore).toBe((await readSummary())?.refreshableAt.toMillis());
  });
});

describe('without the job, a department follows', () => {
  let member: Member;
  let cycle: Cycle;

  beforeEach(async () => {
    member = await createMemberFixture({ orgId, department: 'Legal' });
    cycle = await createCycleWithStatuses(orgId, [[member, 'draft']]);
    await runStep(NOW);
  });

  it('a move', async () => {
    await updateMemberFixture(team.report, { department: 'Legal' });

    await waitForDepartment('Legal', { activeMemberCount: 2 });
  });

  it('a deactivation', async () => {
    await updateMemberFixture(member, { status: 'deactivated' });

    await waitForDepartment('Legal', { activeMemberCount: 0 });
  });

  it('a visit', async () => {
    await storeFixture('memberActivity', { id: member.id, orgId, lastActiveAt: NOW });

    await waitForDepartment('Legal', { recentlyActiveCount: 1 });
  });

  it('a submitted review', async () => {
    await createSubmittedPeerReview(cycle, member);

    await waitForDepartment('Legal', { submittedReviewCount: 1 });
  });
});

describe('1:1 coverage', () => {
  it('counts only a held, recent meeting with the current manager', async () => {
    const [, skipped, reportWithOldMeeting, upcoming, moved] = await createDepartment('Legal', 5, 1);
    await storeMeeting(team.manager.id, skipped!.id, { meetingDate: getRelativeDate(-7), isSkipped: true });
    await storeMeeting(team.manager.id, reportWithOldMeeting!.id, { meetingDate: getRelativeDate(-37) });
    await storeMeeting(team.manager.id, upcoming!.id, { meetingDate: getRelativeDate(2) });
    await storeMeeting(team.colleague.id, moved!.id, { meetingDate: getRelativeDate(-7) });

    expect(await summariseDepartment('Legal')).toMatchObject({ coveragePercentage: 20 });
  });

  it('gives the same summary whether or not a department of four has had 1:1s', async () => {
    await createDepartment('Legal', 5, 2);
    const members = await createDepartment('Audit', 4, 0);
    await runStep(NOW);
    const firstSummary = await readSummary();

    for (const { id } of members)
      await storeMeeting(team.manager.id, id, { meetingDate: getRelativeDate(-7) });
    await adminFirestore.doc(`analyticsSummaries/${orgId}`).delete();
    await runStep(NOW);

    expect(await readSummary()).toEqual(firstSummary);
  });

  it.each([
    ['keeps its figure while a new count would share a day with the last', 29, 40],
    ['is counted again once it would not', 32, 0],
  ])('%s', async (_, dayCount, coveragePercentage) => {
    const [member] = await createDepartment('Legal', 6, 3);
    await runStep(NOW);

    await updateMemberFixture(member!, { department: 'Audit' });

    expect(await summariseDepartment('Legal', NOW + dayCount * millisecondsInDay)).toMatchObject({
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
