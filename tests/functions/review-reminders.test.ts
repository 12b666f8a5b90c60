import type { Cycle } from '@/domain/cycles/cycle';
import { remindOutstandingContract } from '@/domain/notifications/review-reminders';
import type { Assignment } from '@/domain/reviews/assignment';
import { sendReviewReminders } from '@/functions/src/cycles/send-review-reminders';
import { adminFirestore } from '@/tests/support/admin';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { listNotifications } from '@/tests/support/notification-fixtures';
import { createAssignmentFixture, createCycleFixture } from '@/tests/support/review-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

// The scheduled function reads every organisation's cycles. No other test file uses this year.
const DUE_DATE = '2041-01-15';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

async function createCycleWithReviews(
  reviewer: MemberFixture,
  statuses: Assignment['status'][],
  overrides: Partial<Cycle> = {},
) {
  const cycle = await createCycleFixture(reviewer.orgId, [], { dueDate: DUE_DATE, ...overrides });
  for (const status of statuses) {
    await createAssignmentFixture(cycle, 'peer', reviewer, { id: createUniqueId() }, { status });
  }
  return cycle;
}

function listReminders(member: MemberFixture = team.report) {
  return listNotifications(member, 'review_reminder');
}

describe('sendReviewReminders', () => {
  const runScheduleAt = (scheduleTime: string) => sendReviewReminders.run(Date.parse(scheduleTime));

  it.each([
    ['2041-01-11T09:00Z', 0],
    ['2041-01-12T09:00Z', 1],
    ['2041-01-14T09:00Z', 0],
    ['2041-01-15T08:00Z', 0],
    ['2041-01-15T09:00Z', 1],
    ['2041-01-16T09:00Z', 1],
    ['2041-01-17T09:00Z', 0],
  ])('at %s sends %i reminders for a review due on 15 January', async (scheduleTime, expectedCount) => {
    await createCycleWithReviews(team.report, ['not_started']);

    await runScheduleAt(scheduleTime);

    expect(await listReminders()).toHaveLength(expectedCount);
  });

  it('reminds in the organisation’s morning when the UTC date is a day behind', async () => {
    await adminFirestore
      .doc(`organisations/${team.organisation.id}`)
      .update({ timeZone: 'Pacific/Auckland' });
    await createCycleWithReviews(team.report, ['draft']);

    await runScheduleAt('2041-01-11T20:00Z');

    expect(await listReminders()).toHaveLength(1);
  });

  it('sends one reminder for several reviews and cycles, about the earliest due date', async () => {
    await createCycleWithReviews(team.report, ['draft'], { dueDate: '2041-02-18' });
    const urgentCycle = await createCycleWithReviews(team.report, ['draft', 'not_started'], {
      dueDate: '2041-02-15',
    });

    await runScheduleAt('2041-02-15T09:00Z');

    expect(await listReminders()).toMatchObject([{ targetId: urgentCycle.id }]);
  });

  it('sends one reminder when a run is retried', async () => {
    await createCycleWithReviews(team.report, ['draft'], { dueDate: '2041-02-01' });

    await runScheduleAt('2041-02-01T09:00Z');
    await runScheduleAt('2041-02-01T09:00Z');

    expect(await listReminders()).toHaveLength(1);
  });

  it.each([
    ['a reviewer who has submitted', 'submitted', 'open'],
    ['a closed cycle', 'draft', 'closed'],
  ] as const)('skips %s', async (_, assignmentStatus, status) => {
    await createCycleWithReviews(team.report, [assignmentStatus], { status, dueDate: '2041-03-01' });

    await runScheduleAt('2041-03-01T09:00Z');

    expect(await listReminders()).toEqual([]);
  });
});

describe('remindOutstanding', () => {
  const remindOutstandingAs = (caller: MemberFixture | null, cycleId: string) =>
    callFunction(caller, remindOutstandingContract, { cycleId });

  it('counts a reviewer with several reviews once', async () => {
    const { id } = await createCycleWithReviews(team.report, ['draft', 'not_started']);

    expect(await remindOutstandingAs(team.admin, id)).toEqual({ wasAlreadySent: false, reviewerCount: 1 });
  });

  it('reports a second call on the same day as already sent', async () => {
    const { id } = await createCycleWithReviews(team.report, ['draft']);
    await remindOutstandingAs(team.admin, id);

    expect(await remindOutstandingAs(team.admin, id)).toEqual({ wasAlreadySent: true, reviewerCount: 1 });
  });

  it('notifies once when two calls overlap', async () => {
    const { id } = await createCycleWithReviews(team.report, ['draft']);

    await Promise.all([remindOutstandingAs(team.admin, id), remindOutstandingAs(team.admin, id)]);

    expect(await listReminders()).toMatchObject([{ targetId: id }]);
  });

  it('sends when the last reminder was on an earlier day', async () => {
    const { id, orgId } = await createCycleWithReviews(team.report, ['draft']);
    await storeFixture('cycleReminders', {
      id,
      orgId,
      cycleId: id,
      sentDate: '2020-01-01',
      reviewerCount: 1,
    });

    await remindOutstandingAs(team.admin, id);

    expect(await listReminders()).toHaveLength(1);
  });

  it('skips a deactivated reviewer', async () => {
    const reviewer = await createMemberFixture({ orgId: team.organisation.id, status: 'deactivated' });
    const { id } = await createCycleWithReviews(reviewer, ['draft']);

    expect(await remindOutstandingAs(team.admin, id)).toMatchObject({ reviewerCount: 0 });
  });

  it('refuses a closed cycle', async () => {
    const { id } = await createCycleWithReviews(team.report, ['draft'], { status: 'closed' });

    await expectRefusal(remindOutstandingAs(team.admin, id), 'cycle_not_open');
  });

  it('refuses another organisation’s admin', async () => {
    const { id } = await createCycleWithReviews(team.report, ['draft']);

    await expectRefusal(remindOutstandingAs((await createTeamFixture()).admin, id), 'not_found');
  });

  it('refuses a manager', () => expectRefusal(remindOutstandingAs(team.manager, 'cycle'), 'not_permitted'));

  it('refuses a cycleId that is a path', () =>
    expectRefusal(remindOutstandingAs(team.admin, 'a/b'), 'invalid_input'));

  it('refuses a signed-out caller', () => expectUnauthenticated(remindOutstandingAs(null, 'cycle')));
});
