import { cycleSchema, MAX_OPEN_CYCLE_COUNT } from '@/domain/cycles/cycle';
import {
  amendCycleContract,
  launchCycleContract,
  saveCycleContract,
  scheduleLaunchContract,
} from '@/domain/cycles/cycle-contracts';
import { toCycleInput } from '@/domain/cycles/cycle-input';
import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { parseDocument } from '@/domain/validation/parse-document';
import { startLaunch } from '@/functions/src/cycles/launch-cycle';
import { LAUNCH_PAGE_SIZE, launchJob } from '@/functions/src/cycles/launch-job';
import { launchScheduledCycles } from '@/functions/src/cycles/schedule-launch';
import { resumeInterruptedLaunches } from '@/functions/src/migrations/resume-interrupted-launches';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import { firestore } from '@/functions/src/platform/firebase';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { killJob, sweepJobs, waitUntilJobFinishes } from '@/tests/support/jobs';
import {
  createDraftFixture,
  deleteMemberAs,
  launchCycleFixture,
  toIds,
} from '@/tests/support/launched-cycle';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { listNotifications } from '@/tests/support/notification-fixtures';
import { createCycleFixture } from '@/tests/support/review-fixtures';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

const today = getCalendarDate(Date.now(), 'Europe/London');

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

const readCycle = ({ id }) => readDocument(`cycles/${id}`);
const listAssignments = ({ id }, fields = {}) => listDocuments('assignments', { cycleId: id, ...fields });
const amendCycle = (cycle, amendment) =>
  callFunction(team.admin, amendCycleContract, { cycleId: cycle.id, amendment });

/** Returns the time from which a sweep resumes the launch. */
function killLaunch(cycle, stepCount) {
  const startLaunchTransaction = () =>
    firestore.runTransaction((transaction) =>
      startLaunch(transaction, cycle, { actorId: team.admin.id, now: Date.now() }),
    );
  return killJob(launchJob, startLaunchTransaction, stepCount);
}

describe('a killed launch', () => {
  it.each([0, 1, 2])('is finished by the sweep after step %i', async (stepCount) => {
    const cycle = await createDraftFixture(team.admin, [team.report]);

    await sweepJobs(await killLaunch(cycle, stepCount));

    expect(await readCycle(cycle)).not.toHaveProperty('launchProgress');
    expect(await listAssignments(cycle)).toHaveLength(2);
    expect(await listNotifications(team.manager, 'review_assigned')).toHaveLength(1);
    expect(await listDocuments('auditEvents', { targetId: cycle.id })).toHaveLength(1);
  });

  it('assigns and notifies every page of participants', async () => {
    const participants = Array.from({ length: LAUNCH_PAGE_SIZE + 1 }, () => ({ id: createUniqueId() }));
    const batch = adminFirestore.batch();
    const member = await readDocument(`members/${team.colleague.id}`);
    for (const { id } of participants) batch.create(adminFirestore.doc(`members/${id}`), member);
    await batch.commit();
    const cycle = await createDraftFixture(team.admin, participants);

    await sweepJobs(await killLaunch(cycle, 1));

    expect(await listAssignments(cycle)).toHaveLength(participants.length);
    expect(await listDocuments('notifications', { targetId: cycle.id })).toHaveLength(participants.length);
  });

  it.each([0, 1])('gives nothing to a member who is deleted after step %i', async (stepCount) => {
    const cycle = await createDraftFixture(team.admin, [team.report, team.colleague]);
    const resumeTime = await killLaunch(cycle, stepCount);

    await deleteMemberAs(team.admin, team.report);
    await sweepJobs(resumeTime);

    expect(await listAssignments(cycle)).toMatchObject([{ subjectId: team.colleague.id }]);
    expect(await listNotifications(team.report, 'review_assigned')).toEqual([]);
  });

  it('does not restore a participant who was removed meanwhile', async () => {
    const cycle = await createDraftFixture(team.admin, [team.report, team.colleague]);
    const resumeTime = await killLaunch(cycle, 1);

    await amendCycle(cycle, { type: 'remove_participant', memberId: team.report.id });
    await sweepJobs(resumeTime);

    expect(await listAssignments(cycle)).toMatchObject([{ subjectId: team.colleague.id }]);
    expect(await listNotifications(team.report, 'review_assigned')).toEqual([]);
  });

  it('follows a change of manager that happened meanwhile', async () => {
    const cycle = await createDraftFixture(team.admin, [team.report]);
    const resumeTime = await killLaunch(cycle, 0);

    await updateMemberFixture(team.report, { managerId: team.admin.id });
    await sweepJobs(resumeTime);

    expect(await listAssignments(cycle, { kind: 'manager' })).toMatchObject([{ reviewerId: team.admin.id }]);
  });

  it('is resumed by the migration when it has no job', async () => {
    const launchProgress = { startedAt: Date.now(), createdCount: 1, totalCount: 2 };
    const cycle = await createDraftFixture(team.admin, [team.report], {}, { launchProgress });

    await runMigrations([resumeInterruptedLaunches], { isDryRun: false });
    await waitUntilJobFinishes(launchJob, cycle.id);

    expect(await readCycle(cycle)).toMatchObject({ status: 'open' });
  });
});

describe('the limit of open cycles', () => {
  beforeEach(() =>
    Promise.all(
      Array.from({ length: MAX_OPEN_CYCLE_COUNT - 1 }, () => createCycleFixture(team.admin.orgId, [])),
    ),
  );

  it('counts a cycle that is still launching', async () => {
    await killLaunch(await createDraftFixture(team.admin, [team.report]), 0);

    await expectRefusal(launchCycleFixture(team.admin, [team.report]), 'too_many_open_cycles');
  });

  it('admits one of two simultaneous launches', async () => {
    const drafts = [
      await createDraftFixture(team.admin, [team.report]),
      await createDraftFixture(team.admin, [team.report]),
    ];

    await Promise.allSettled(
      drafts.map(({ id }) => callFunction(team.admin, launchCycleContract, { cycleId: id })),
    );

    expect(await listDocuments('cycles', { orgId: team.admin.orgId, status: 'open' })).toHaveLength(
      MAX_OPEN_CYCLE_COUNT,
    );
  });
});

it('accepts a due date before the planned start of a cycle that launched early', async () => {
  const dates = { startDate: addCalendarDays(today, 10), dueDate: addCalendarDays(today, 20) };
  const cycle = await launchCycleFixture(team.admin, [team.report], {}, dates);

  await amendCycle(cycle, { type: 'change_due_date', dueDate: addCalendarDays(today, 5) });

  expect(await readCycle(cycle)).toMatchObject({ startDate: today, dueDate: addCalendarDays(today, 5) });
});

it.each([
  ['brings nominations forward with an earlier due date', 9, 3],
  ['keeps the nominations’ due date with a later due date', 120, 30],
])('%s', async (_description, dayCount, expectedDayCount) => {
  const dates = { startDate: today, dueDate: addCalendarDays(today, 90) };
  const cycle = await launchCycleFixture(team.admin, [team.report], { nominationLimit: 5 }, dates);

  await amendCycle(cycle, { type: 'change_due_date', dueDate: addCalendarDays(today, dayCount) });

  expect((await readCycle(cycle)).nominationDueDate).toBe(addCalendarDays(today, expectedDayCount));
});

describe('a scheduled launch', () => {
  let cycle;
  const scheduleLaunch = (isScheduled, { id } = cycle) =>
    callFunction(team.admin, scheduleLaunchContract, { cycleId: id, isScheduled });
  const runSweepAt = (time) => launchScheduledCycles.run(Date.parse(time));

  beforeEach(async () => {
    cycle = await createDraftFixture(
      team.admin,
      [team.report],
      {},
      { startDate: '2041-01-15', dueDate: '2041-01-30' },
    );
    await scheduleLaunch(true);
  });

  it('waits for the morning of the start date', async () => {
    await runSweepAt('2041-01-15T08:45Z');

    expect(await readCycle(cycle)).toMatchObject({ status: 'draft', scheduledById: team.admin.id });
  });

  it('opens the cycle on the morning of the start date', async () => {
    await runSweepAt('2041-01-15T09:00Z');
    await waitUntilJobFinishes(launchJob, cycle.id);

    expect(await readCycle(cycle)).toMatchObject({ status: 'open' });
  });

  it('is audited as scheduled', async () => {
    await runSweepAt('2041-01-15T09:00Z');
    await waitUntilJobFinishes(launchJob, cycle.id);

    expect(await listDocuments('auditEvents', { targetId: cycle.id })).toMatchObject([
      { action: 'cycle_launched', actorId: team.admin.id, value: 'scheduled' },
    ]);
  });

  it('can be cancelled', async () => {
    await scheduleLaunch(false);
    await runSweepAt('2041-01-15T09:00Z');

    expect(await readCycle(cycle)).not.toHaveProperty('launchProgress');
  });

  it('notifies the admins when the cycle can no longer launch', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await runSweepAt('2041-01-15T09:00Z');

    expect(await listNotifications(team.admin, 'launch_failed')).toHaveLength(1);
    expect(await readCycle(cycle)).not.toHaveProperty('scheduledById');
  });

  it('is cancelled when the start date moves to today', async () => {
    const baseValues = toCycleInput(cycle, { participantIds: [team.report.id] });

    await callFunction(team.admin, saveCycleContract, {
      cycleId: cycle.id,
      baseValues,
      values: { ...baseValues, startDate: today },
    });

    expect(await readCycle(cycle)).not.toHaveProperty('scheduledById');
  });

  it('is refused for a start date that has arrived', async () => {
    await expectRefusal(
      scheduleLaunch(true, await createDraftFixture(team.admin, [team.report])),
      'start_date_not_in_future',
    );
  });
});

describe('two admins’ edits of one draft', () => {
  let cycle;
  let baseValues;
  const saveCycle = (changes, options = {}) =>
    callFunction(team.admin, saveCycleContract, {
      cycleId: cycle.id,
      baseValues,
      values: { ...baseValues, ...changes },
      ...options,
    });

  beforeEach(async () => {
    cycle = await createDraftFixture(team.admin, []);
    baseValues = toCycleInput(cycle, { participantIds: [] });
  });

  it('keep both sets of questions and participants', async () => {
    for (const [id, member] of [
      ['qFirst', team.report],
      ['qSecond', team.colleague],
    ]) {
      await saveCycle({
        questions: [...baseValues.questions, { id, kind: 'text', prompt: id }],
        participantIds: [member.id],
      });
    }

    const { questions } = parseDocument(await adminFirestore.doc(`cycles/${cycle.id}`).get(), cycleSchema);
    expect(toIds(questions).slice(-2)).toEqual(['qSecond', 'qFirst']);
    expect((await readDocument(`cycleParticipants/${cycle.id}`)).participantIds).toHaveLength(2);
  });

  it('are refused when both rename it', async () => {
    await saveCycle({ name: 'First' });

    await expectRefusal(saveCycle({ name: 'Second' }), 'cycle_edit_conflict');
  });

  it('do not restore a draft that the other admin deleted', async () => {
    await adminFirestore.doc(`cycles/${cycle.id}`).delete();

    await expectRefusal(saveCycle({ name: 'Second' }), 'not_found');
  });
});
