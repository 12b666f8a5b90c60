import { changeGoalOperation } from '@/lib/goals/goal-operations';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { buildCheckInChange, buildCreation, buildEdit, buildKeyResult } from '@/tests/support/goal-samples';
import { launchHeadlessAppAsMember } from '@/tests/support/headless-app';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let team, client;
beforeEach(async () => {
  team = await createTeamFixture();
  client = await launchHeadlessAppAsMember(team.report);
});

const readGoal = (id) => readDocument(`goals/${id}`);
const getItems = ({ session }) => session.outbox.store.getState().items;
const waitUntilSettled = (app) => waitUntil(() => getItems(app).every(({ refusal }) => refusal !== null));

function enqueueChange({ session }, change) {
  const id = change.kind === 'create' ? change.goalId : undefined;
  return session.outbox.enqueue(changeGoalOperation, { ownerId: session.memberId, change }, id);
}

async function deliverChange(app, change) {
  await enqueueChange(app, change);
  await waitUntilSettled(app);
}

async function deliverWithLostResponse(change) {
  const droppedResponse = client.device.dropNextResponse('commit');
  await deliverChange(client, change);
  await droppedResponse;
}

it('applies a creation, an edit and a check-in once each when their responses are lost', async () => {
  const creation = buildCreation(createUniqueId());
  const { goalId, fields } = creation;

  await deliverWithLostResponse(creation);
  await deliverWithLostResponse({
    ...creation,
    kind: 'edit',
    baseFields: fields,
    fields: { ...fields, title: 'New' },
  });
  await deliverWithLostResponse(buildCheckInChange({ id: goalId }, Date.now()));

  expect(getItems(client)).toEqual([]);
  expect(await readGoal(goalId)).toMatchObject({ title: 'New', editIds: [expect.any(String)] });
  expect(await listDocuments('goalCheckIns', { goalId })).toHaveLength(1);
});

it('keeps both phones’ check-ins, and lets the late one override nothing', async () => {
  const goal = await createGoalFixture(team.report, {
    keyResults: [buildKeyResult(), buildKeyResult({ id: 'crashes' })],
  });
  const otherClient = await launchHeadlessAppAsMember(team.report);
  client.device.goOffline();
  await enqueueChange(
    client,
    buildCheckInChange(goal, Date.now() - 1000, { values: { bugs: 8, crashes: 2 } }),
  );
  await deliverChange(
    otherClient,
    buildCheckInChange(goal, Date.now(), { status: 'at_risk', values: { bugs: 9 } }),
  );

  client.device.goOnline();
  await waitUntilSettled(client);

  expect(await readGoal(goal.id)).toMatchObject({
    checkInStatus: 'at_risk',
    keyResults: [{ currentValue: 9 }, { currentValue: 2 }],
  });
  expect(await listDocuments('goalCheckIns', { goalId: goal.id })).toHaveLength(2);
});

it('keeps both texts when two phones edit the same field', async () => {
  const goal = await createGoalFixture(team.report, { description: 'From the other phone' });

  await deliverChange(client, buildEdit({ ...goal, description: '' }, { description: 'From this phone' }));

  expect(await readGoal(goal.id)).toMatchObject({ description: 'From the other phone' });
  expect(getItems(client)).toMatchObject([
    { refusal: 'goal_edit_conflict', payload: { change: { fields: { description: 'From this phone' } } } },
  ]);
});

it('saves a goal without its link when the parent turned private before delivery', async () => {
  const creation = buildCreation(createUniqueId(), {
    parentId: (await createGoalFixture(team.colleague)).id,
  });

  await deliverChange(client, creation);

  expect(await readGoal(creation.goalId)).toMatchObject({ parentId: null });
});

it('refuses a loop with its reason', async () => {
  const goal = await createGoalFixture(team.report, { visibility: 'everyone' });
  const supportingGoal = await createGoalFixture(team.colleague, {
    visibility: 'everyone',
    parentId: goal.id,
  });

  await deliverChange(client, buildEdit(goal, { parentId: supportingGoal.id }));

  expect(getItems(client)).toMatchObject([{ refusal: 'goal_parent_invalid' }]);
});

it('refuses a check-in on a goal that was never created', async () => {
  await deliverChange(client, buildCheckInChange({ id: createUniqueId() }, Date.now()));

  expect(getItems(client)).toMatchObject([{ refusal: 'not_found' }]);
});
