import { changeCompanyGoalContract } from '@/domain/goals/goal-change';
import { sendGoalReminders } from '@/functions/src/goals/send-goal-reminders';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { buildCheckInChange, buildCreation, buildEdit } from '@/tests/support/goal-samples';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { listNotifications } from '@/tests/support/notification-fixtures';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

describe('changeCompanyGoal', () => {
  const changeGoal = (member, change, changeId = createUniqueId()) =>
    callFunction(member, changeCompanyGoalContract, { changeId, change });
  const createCompanyGoal = (orgId = team.organisation.id) =>
    createGoalFixture({ id: null, orgId }, { visibility: 'everyone' });

  it('creates a goal for everyone, with no owner and no parent', async () => {
    const change = buildCreation(createUniqueId(), { visibility: 'owner_manager', parentId: 'other' });

    await changeGoal(team.admin, change);

    expect(await readDocument(`goals/${change.goalId}`)).toMatchObject({
      orgId: team.organisation.id,
      ownerId: null,
      visibility: 'everyone',
      parentId: null,
    });
  });

  it('audits a repeated creation and a repeated edit once each', async () => {
    const goal = await createCompanyGoal();
    const changes = [buildCreation(createUniqueId()), buildEdit(goal, { title: 'New' })];

    for (const change of [...changes, ...changes]) await changeGoal(team.admin, change, change.goalId);

    const events = await listDocuments('auditEvents', { orgId: goal.orgId });
    expect(events.map(({ action }) => action).sort()).toEqual([
      'company_goal_created',
      'company_goal_edited',
    ]);
  });

  it('records a repeated check-in once', async () => {
    const goal = await createCompanyGoal();
    const change = buildCheckInChange(goal, Date.now(), { status: 'at_risk', values: { bugs: 7 } });

    await changeGoal(team.admin, change, goal.id);
    await changeGoal(team.admin, change, goal.id);

    expect(await listDocuments('goalCheckIns', { goalId: goal.id })).toHaveLength(1);
    expect(await readDocument(`goals/${goal.id}`)).toMatchObject({
      checkInStatus: 'at_risk',
      keyResults: [{ currentValue: 7 }],
    });
  });

  it('refuses to overwrite another admin’s edit', async () => {
    const goal = await createCompanyGoal();
    await changeGoal(team.admin, buildEdit(goal, { title: 'First' }));

    await expectRefusal(changeGoal(team.admin, buildEdit(goal, { title: 'Second' })), 'goal_edit_conflict');
  });

  it('refuses a manager', () =>
    expectRefusal(changeGoal(team.manager, buildCreation(createUniqueId())), 'not_permitted'));

  it('refuses a member’s goal', async () => {
    const goal = await createGoalFixture(team.report);

    await expectRefusal(changeGoal(team.admin, buildEdit(goal, { title: 'New' })), 'not_found');
  });

  it('refuses another organisation’s goal', async () => {
    const goal = await createCompanyGoal(createUniqueId());

    await expectRefusal(changeGoal(team.admin, buildEdit(goal, { title: 'New' })), 'not_found');
  });
});

describe('sendGoalReminders', () => {
  const createStaleGoal = (day, overrides = {}) =>
    createGoalFixture(team.report, { activeAt: Date.parse(`2041-01-${day}T08:00Z`), ...overrides });
  const countReminders = async () => (await listNotifications(team.report, 'goal_reminder')).length;

  async function runSweepOnDays(...days) {
    for (const day of days) await sendGoalReminders.run(Date.parse(`2041-01-${day}T09:00Z`));
  }

  it.each([
    ['2041-01-14T09:00Z', 0],
    ['2041-01-15T08:00Z', 0],
    ['2041-01-15T09:00Z', 1],
  ])('at %s sends %i reminders for a check-in on 1 January', async (time, expectedCount) => {
    await createStaleGoal('01');

    await sendGoalReminders.run(Date.parse(time));

    expect(await countReminders()).toBe(expectedCount);
  });

  it('sends one reminder for several goals, whichever days they become stale', async () => {
    await Promise.all(['01', '01', '03'].map((day) => createStaleGoal(day)));

    await runSweepOnDays(15, 15, 16, 17, 18);

    expect(await countReminders()).toBe(1);
  });

  it('reminds again when a goal turns stale after its next check-in', async () => {
    const { id } = await createStaleGoal('01');
    await runSweepOnDays(15);
    await createStaleGoal('16', { id });

    await runSweepOnDays(30);

    expect(await countReminders()).toBe(2);
  });

  it('reminds every owner when a goal has a dueDate that only the rules accept', async () => {
    await createGoalFixture(team.colleague, {
      activeAt: Date.parse('2041-01-01T07:00Z'),
      dueDate: '2041-02-30',
    });
    await createStaleGoal('01');

    await runSweepOnDays(15);

    expect(await countReminders()).toBe(1);
  });

  it('ignores an ended goal', async () => {
    await createStaleGoal('01', { outcome: 'achieved', endedAt: Date.now() });

    await runSweepOnDays(15);

    expect(await countReminders()).toBe(0);
  });

  it('ignores a leaver', async () => {
    await createStaleGoal('01');
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await runSweepOnDays(15);

    expect(await countReminders()).toBe(0);
  });
});
