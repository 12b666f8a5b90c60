import type { Cycle } from '@/domain/cycles/cycle';
import { amendCycleContract, type Amendment } from '@/domain/cycles/cycle-contracts';
import { declineReviewContract } from '@/domain/nominations/nomination-contracts';
import { importMembersContract } from '@/domain/roster/roster';
import { startLaunch } from '@/functions/src/cycles/launch-cycle';
import { LAUNCH_PAGE_SIZE, launchJob } from '@/functions/src/cycles/launch-job';
import { firestore } from '@/functions/src/platform/firebase';
import { listDocuments } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { createDepartment, findDepartment, waitForDepartment } from '@/tests/support/department-fixtures';
import { killJob, sweepJobs } from '@/tests/support/jobs';
import {
  approveNominationsAs,
  createDraftFixture,
  launchCycleFixture,
  submitReviewAs,
} from '@/tests/support/launched-cycle';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueAddress, createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

afterAll(() => firestore.terminate());

describe('a department’s reviews', () => {
  let subject;
  let cycle: Cycle;

  const amendCycle = (amendment: Amendment) =>
    callFunction(team.admin, amendCycleContract, { cycleId: cycle.id, amendment });
  const approvePeer = () => approveNominationsAs(team.manager, cycle, subject, [team.colleague]);

  beforeEach(async () => {
    [subject] = await createDepartment(team, 'Legal', 1);
  });

  describe('in an open cycle follow', () => {
    beforeEach(async () => {
      cycle = await launchCycleFixture(team.admin, [subject], { nominationLimit: 3 });
    });

    it('an added participant', async () => {
      const [member] = await createDepartment(team, 'Legal', 1);

      await amendCycle({ type: 'add_participants', memberIds: [member!.id] });

      expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 4 });
    });

    it('an approved peer', async () => {
      await approvePeer();

      expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 3 });
    });

    it('a peer who is removed twice', async () => {
      await approvePeer();
      const removal = { type: 'remove_peer', subjectId: subject.id, reviewerId: team.colleague.id } as const;

      await amendCycle(removal);
      await amendCycle(removal);

      expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('a declined review', async () => {
      await approvePeer();

      await callFunction(team.colleague, declineReviewContract, { cycleId: cycle.id, subjectId: subject.id });

      expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('a manager review that moves', async () => {
      await updateMemberFixture(subject, { managerId: team.colleague.id });

      await waitUntil(async () =>
        expect(await listDocuments('assignments', { reviewerId: team.colleague.id })).toHaveLength(1),
      );
      expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('a submitted review', async () => {
      await submitReviewAs(subject, cycle, 'self', subject);

      await waitForDepartment(team, 'Legal', { submittedReviewCount: 1, reviewCount: 2 });
    });

    it('a removed participant who has submitted', async () => {
      await submitReviewAs(subject, cycle, 'self', subject);

      await amendCycle({ type: 'remove_participant', memberId: subject.id });

      expect(await findDepartment(team, 'Legal')).toMatchObject({ submittedReviewCount: 0, reviewCount: 0 });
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

      expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 2 });
    });

    it('include that of a manager who was deactivated between the runs', async () => {
      const killedJob = await killLaunchAfterFirstPage();
      await updateMemberFixture(team.manager, { status: 'deactivated' });

      await sweepJobs(killedJob);

      expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 2 });
    });
  });

  it('leave out pooled reviews', async () => {
    cycle = await launchCycleFixture(team.admin, [subject], { nominationLimit: 3, peerReviews: 'pooled' });

    await approvePeer();

    expect(await findDepartment(team, 'Legal')).toMatchObject({ reviewCount: 2 });
  });

  it('include those about an imported member who has not signed in', async () => {
    const row = { email: createUniqueAddress(), name: 'Ada Byrne', department: 'Audit' };
    const rows = [{ ...row, jobTitle: null, startDate: null, managerEmail: null }];
    const [result] = await callFunction(team.admin, importMembersContract, { rows });

    await launchCycleFixture(team.admin, [{ id: result!.memberId! }]);

    expect(await findDepartment(team, 'Audit')).toMatchObject({ activeMemberCount: 0, reviewCount: 1 });
  });
});
