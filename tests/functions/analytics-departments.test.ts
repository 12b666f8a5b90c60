import { millisecondsInDay } from 'date-fns/constants';

import { getShardId } from '@/domain/analytics/member-statistics';
import type { Cycle } from '@/domain/cycles/cycle';
import { amendCycleContract, type Amendment } from '@/domain/cycles/cycle-contracts';
import type { Member } from '@/domain/members/member';
import { declineReviewContract } from '@/domain/nominations/nomination-contracts';
import { createPair } from '@/domain/one-on-ones/pair';
import { importMembersContract } from '@/domain/roster/roster';
import { computeAnalytics } from '@/functions/src/analytics/compute-analytics';
import {
  readMemberStatistics,
  refreshMeetingDates,
  refreshMemberStatistics,
} from '@/functions/src/analytics/member-statistics';
import { startLaunch } from '@/functions/src/cycles/launch-cycle';
import { LAUNCH_PAGE_SIZE, launchJob } from '@/functions/src/cycles/launch-job';
import { firestore } from '@/functions/src/platform/firebase';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { createAgendaItem } from '@/tests/support/agenda-item-fixture';
import { callFunction } from '@/tests/support/call-function';
import { killJob, sweepJobs } from '@/tests/support/jobs';
import {
  approveNominationsAs,
  createDraftFixture,
  deleteMemberAs,
  launchCycleFixture,
  submitReviewAs,
} from '@/tests/support/launched-cycle';
import { saveNote, scheduleNote } from '@/tests/support/meeting-calls';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { getTeamDate } from '@/tests/support/note-fixture';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueAddress, createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let orgId: string;

beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

afterAll(() => firestore.terminate());

async function findDepartment(name: string, dayOffset = 0) {
  const now = Date.now() + dayOffset * millisecondsInDay;
  const { organisation } = await computeAnalytics({ orgId, managerId: null, now });
  return organisation?.comparison.departments.find((department) => department.name === name);
}

function waitForDepartment(name: string, expectedFigures: object) {
  return waitUntil(async () => expect(await findDepartment(name)).toMatchObject(expectedFigures));
}

async function readStatistics({ id }: Member) {
  return (await readMemberStatistics(orgId)).get(id);
}

/** Creates reports of the team's manager, and records them as their first sign-in would. */
async function createDepartment(department: string, memberCount: number) {
  const members = await Promise.all(
    Array.from({ length: memberCount }, () =>
      createMemberFixture({ orgId, department, managerId: team.manager.id }),
    ),
  );
  await refreshMemberStatistics(orgId, [team.manager.id, ...members.map(({ id }) => id)]);
  return members;
}

async function storeMeeting(manager: Member, report: Member, dayOffset: number, isSkipped = false) {
  const meetings = [{ meetingDate: getTeamDate(team, dayOffset), isSkipped }];
  await storeFixture('oneOnOnes', { ...createPair(manager.id, report.id), orgId, meetings });
  await refreshMeetingDates(orgId, report.id);
}

describe('a department follows', () => {
  let member;

  beforeEach(async () => {
    [member] = await createDepartment('Legal', 2);
  });

  it('a move', async () => {
    await updateMemberFixture(team.report, { department: 'Legal' });

    await waitForDepartment('Legal', { activeMemberCount: 3 });
  });

  it('a deactivation', async () => {
    await updateMemberFixture(member, { status: 'deactivated' });

    await waitForDepartment('Legal', { activeMemberCount: 1 });
  });

  it('a visit', async () => {
    await storeFixture('memberActivity', { id: member.id, orgId, lastActiveAt: Date.now() });

    await waitForDepartment('Legal', { recentlyActiveCount: 1 });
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
  const [member] = await createDepartment('Legal', 1);

  await deleteMemberAs(team.admin, member!);

  expect(await readStatistics(member!)).toBeUndefined();
});

describe('1:1 coverage', () => {
  it('counts only a held, recent meeting with the current manager', async () => {
    const [met, skipped, reportWithOldMeeting, upcoming, moved] = await createDepartment('Legal', 5);
    await storeMeeting(team.manager, met!, -7);
    await storeMeeting(team.manager, skipped!, -7, true);
    await storeMeeting(team.manager, reportWithOldMeeting!, -37);
    await storeMeeting(team.manager, upcoming!, 2);
    await storeMeeting(team.colleague, moved!, -7);

    expect(await findDepartment('Legal')).toMatchObject({ coveragePercentage: 20 });
  });

  it('counts a meeting that was scheduled in advance once its date has come', async () => {
    const [report] = await createDepartment('Legal', 5);

    await scheduleNote({ ...team, report: report! }, team.manager, 2);

    expect(await findDepartment('Legal', 3)).toMatchObject({ coveragePercentage: 20 });
  });

  it('does not count a meeting that was skipped after it was scheduled', async () => {
    const [report] = await createDepartment('Legal', 5);
    const { note } = await scheduleNote({ ...team, report: report! }, team.manager, 2);

    await saveNote(team.manager, note, { isSkipped: true });

    expect(await findDepartment('Legal', 3)).toMatchObject({ coveragePercentage: 0 });
  });

  it('drops the meetings with a former manager', async () => {
    await scheduleNote(team, team.manager, -2);

    await updateMemberFixture(team.report, { managerId: team.colleague.id });

    await waitUntil(async () =>
      expect(await readStatistics(team.report)).toMatchObject({
        managerId: team.colleague.id,
        meetingDates: [],
      }),
    );
  });

  it('writes no statistics when only an agenda changes', async () => {
    const { note } = await scheduleNote(team, team.manager, 2);
    await adminFirestore.doc(`memberStatistics/${getShardId(orgId, team.report.id)}`).delete();

    await saveNote(team.manager, note, {
      agenda: [createAgendaItem('Budget', { authorId: team.manager.id })],
    });

    expect(await readStatistics(team.report)).toBeUndefined();
  });

  it('stores no figure for a department of four', async () => {
    await createDepartment('Legal', 5);
    await createDepartment('Audit', 4);

    await findDepartment('Audit');

    expect((await readDocument(`analyticsSummaries/${orgId}`))?.coverage).toEqual([
      { department: 'Legal', percentage: 0 },
    ]);
  });

  it('gives no figure once an admin manages the department', async () => {
    await createDepartment('Legal', 5);

    await updateMemberFixture(team.manager, { role: 'admin' });

    await waitUntil(async () => (await readStatistics(team.manager))?.isAdmin);
    expect(await findDepartment('Legal')).toMatchObject({ coveragePercentage: null });
  });

  it.each([
    ['keeps its figure while a new count would share a day with the last', 29, 40],
    ['is counted again once it would not', 32, 0],
  ])('%s', async (_, dayCount, coveragePercentage) => {
    const members = await createDepartment('Legal', 6);
    for (const member of members.slice(0, 3)) await storeMeeting(team.manager, member, -7);
    await findDepartment('Legal');

    await updateMemberFixture(members[0]!, { department: 'Audit' });
    await refreshMemberStatistics(orgId, [members[0]!.id]);

    expect(await findDepartment('Legal', dayCount)).toMatchObject({ coveragePercentage });
  });
});

describe('a department’s reviews', () => {
  let subject;
  let cycle: Cycle;

  const amendCycle = (amendment: Amendment) =>
    callFunction(team.admin, amendCycleContract, { cycleId: cycle.id, amendment });
  const approvePeer = () => approveNominationsAs(team.manager, cycle, subject, [team.colleague]);

  beforeEach(async () => {
    [subject] = await createDepartment('Legal', 1);
  });

  describe('in an open cycle follow', () => {
    beforeEach(async () => {
      cycle = await launchCycleFixture(team.admin, [subject], { nominationLimit: 3 });
    });

    it('an added participant', async () => {
      const [member] = await createDepartment('Legal', 1);

      await amendCycle({ type: 'add_participants', memberIds: [member!.id] });

      expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 4 });
    });

    it('an approved peer', async () => {
      await approvePeer();

      expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 3 });
    });

    it('a peer who is removed twice', async () => {
      await approvePeer();
      const removal = { type: 'remove_peer', subjectId: subject.id, reviewerId: team.colleague.id } as const;

      await amendCycle(removal);
      await amendCycle(removal);

      expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('a declined review', async () => {
      await approvePeer();

      await callFunction(team.colleague, declineReviewContract, { cycleId: cycle.id, subjectId: subject.id });

      expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('a manager review that moves', async () => {
      await updateMemberFixture(subject, { managerId: team.colleague.id });

      await waitUntil(async () =>
        expect(await listDocuments('assignments', { reviewerId: team.colleague.id })).toHaveLength(1),
      );
      expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('a submitted review', async () => {
      await submitReviewAs(subject, cycle, 'self', subject);

      await waitForDepartment('Legal', { submittedReviewCount: 1, reviewCount: 2 });
    });

    it('a removed participant who has submitted', async () => {
      await submitReviewAs(subject, cycle, 'self', subject);

      await amendCycle({ type: 'remove_participant', memberId: subject.id });

      expect(await findDepartment('Legal')).toMatchObject({ submittedReviewCount: 0, reviewCount: 0 });
    });
  });

  describe('when a page of the launch runs twice', () => {
    async function killLaunchAfterFirstPage() {
      const missingMembers = Array.from({ length: LAUNCH_PAGE_SIZE }, () => ({ id: createUniqueId() }));
      const draft = await createDraftFixture(team.admin, [subject, ...missingMembers]);
      const startLaunchTransaction = () =>
        firestore.runTransaction((transaction) =>
          startLaunch(transaction, draft, { actorId: team.admin.id, now: Date.now() }),
        );
      return killJob(launchJob, startLaunchTransaction, 1);
    }

    it('are counted once', async () => {
      await sweepJobs(await killLaunchAfterFirstPage());

      expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('include that of a manager who was deactivated between the runs', async () => {
      const killedJob = await killLaunchAfterFirstPage();
      await updateMemberFixture(team.manager, { status: 'deactivated' });

      await sweepJobs(killedJob);

      expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 2 });
    });
  });

  it('leave out pooled reviews', async () => {
    cycle = await launchCycleFixture(team.admin, [subject], { nominationLimit: 3, peerReviews: 'pooled' });

    await approvePeer();

    expect(await findDepartment('Legal')).toMatchObject({ reviewCount: 2 });
  });

  it('include those about an imported member who has not signed in', async () => {
    const row = { email: createUniqueAddress(), name: 'Ada Byrne', department: 'Audit' };
    const rows = [{ ...row, jobTitle: null, startDate: null, managerEmail: null }];
    const [result] = await callFunction(team.admin, importMembersContract, { rows });

    await launchCycleFixture(team.admin, [{ id: result!.memberId! }]);

    expect(await findDepartment('Audit')).toMatchObject({ activeMemberCount: 0, reviewCount: 1 });
  });
});
