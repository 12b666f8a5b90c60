import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createCheckIn } from '@/domain/goals/apply-goal-change';
import { MAX_CHECK_IN_NOTE_LENGTH } from '@/domain/goals/check-in';
import {
  MAX_ANCESTOR_COUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_EDIT_ID_COUNT,
  MAX_GOAL_TITLE_LENGTH,
  MAX_REFLECTION_LENGTH,
} from '@/domain/goals/goal';
import { toCheckInDocument, toGoalDocument } from '@/domain/goals/goal-documents';
import {
  MAX_KEY_RESULT_COUNT,
  MAX_KEY_RESULT_TITLE_LENGTH,
  MAX_UNIT_LENGTH,
} from '@/domain/goals/key-result';
import { createCheckInFixture, createGoalFixture } from '@/tests/support/goal-fixtures';
import { buildCheckInChange, buildGoal, buildKeyResult } from '@/tests/support/goal-samples';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team;
beforeAll(async () => {
  team = await createTeamFixture();
});

const createText = (length) => 'a'.repeat(length);
const getReference = (member, collectionName, id = createUniqueId()) =>
  doc(getFirestoreAs(member), collectionName, id);
const createPublicGoal = (owner, parentId = null) =>
  createGoalFixture(owner, { visibility: 'everyone', parentId });

function createGoalAs(member, overrides = {}) {
  const goal = buildGoal({ orgId: team.organisation.id, ownerId: member.id, ...overrides });
  const times = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return setDoc(getReference(member, 'goals'), { ...toGoalDocument(goal), ...times });
}

function updateGoalAs(member, { id }, changes) {
  return updateDoc(getReference(member, 'goals', id), { ...changes, updatedAt: serverTimestamp() });
}

function checkInAs(member, goal, overrides = {}) {
  const checkIn = createCheckIn(
    { ...goal, ownerId: member.id },
    '',
    buildCheckInChange(goal, Date.now(), overrides),
  );
  return setDoc(getReference(member, 'goalCheckIns'), {
    ...toCheckInDocument(checkIn),
    createdAt: serverTimestamp(),
  });
}

/** Returns `length` goals, each of which supports the one before it. */
async function createChain(length) {
  const goals = [];
  while (goals.length < length) goals.push(await createPublicGoal(team.report, goals.at(-1)?.id));
  return goals;
}

describe('a goal', () => {
  it('is created by its owner', () => assertSucceeds(createGoalAs(team.report)));

  it('is not created for a report', () =>
    assertFails(createGoalAs(team.manager, { ownerId: team.report.id })));

  it('is not created for the company by an admin', () =>
    assertFails(createGoalAs(team.admin, { ownerId: null })));

  it('is not created in another organisation', () =>
    assertFails(createGoalAs(team.report, { orgId: 'other' })));

  it('is not created by a deactivated member', async () =>
    assertFails(
      createGoalAs(await createMemberFixture({ orgId: team.organisation.id, status: 'deactivated' })),
    ));

  it('is edited by its owner', async () =>
    assertSucceeds(updateGoalAs(team.report, await createGoalFixture(team.report), { title: 'New' })));

  it.each(['manager', 'admin', 'colleague'])('is not edited by the %s', async (role) =>
    assertFails(updateGoalAs(team[role], await createPublicGoal(team.report), { title: 'New' })),
  );

  it('is not taken over', async () =>
    assertFails(
      updateGoalAs(team.manager, await createPublicGoal(team.report), { ownerId: team.manager.id }),
    ));

  it('is not handed to someone else', async () =>
    assertFails(
      updateGoalAs(team.report, await createGoalFixture(team.report), { ownerId: team.manager.id }),
    ));

  it('is not deleted', async () =>
    assertFails(deleteDoc(getReference(team.report, 'goals', (await createGoalFixture(team.report)).id))));

  it('has no key result whose start equals its target', () =>
    assertFails(
      createGoalAs(team.report, { keyResults: [buildKeyResult({ startValue: 0, targetValue: 0 })] }),
    ));

  it.each([
    ['title', MAX_GOAL_TITLE_LENGTH, (length) => ({ title: createText(length) })],
    ['description', MAX_DESCRIPTION_LENGTH, (length) => ({ description: createText(length) })],
    ['reflection', MAX_REFLECTION_LENGTH, (length) => ({ reflection: createText(length) })],
    ['editIds', MAX_EDIT_ID_COUNT, (length) => ({ editIds: Array(length).fill('id') })],
    ['keyResults', MAX_KEY_RESULT_COUNT, (length) => ({ keyResults: Array(length).fill(buildKeyResult()) })],
    [
      'key result title',
      MAX_KEY_RESULT_TITLE_LENGTH,
      (length) => ({ keyResults: [buildKeyResult({ title: createText(length) })] }),
    ],
    ['unit', MAX_UNIT_LENGTH, (length) => ({ keyResults: [buildKeyResult({ unit: createText(length) })] })],
  ])('limits %s to %i', async (_name, maxLength, createFields) => {
    await assertSucceeds(createGoalAs(team.report, createFields(maxLength)));
    await assertFails(createGoalAs(team.report, createFields(maxLength + 1)));
  });
});

describe('a parent', () => {
  it('is a colleague’s goal that everyone can see', async () =>
    assertSucceeds(createGoalAs(team.report, { parentId: (await createPublicGoal(team.colleague)).id })));

  it('is not a private goal, even one’s own', async () =>
    assertFails(createGoalAs(team.report, { parentId: (await createGoalFixture(team.report)).id })));

  it('is not in another organisation', async () => {
    const parent = await createPublicGoal((await createTeamFixture()).report);

    await assertFails(createGoalAs(team.report, { parentId: parent.id }));
    await assertFails(
      updateGoalAs(team.report, await createGoalFixture(team.report), { parentId: parent.id }),
    );
  });

  it('is not missing', () => assertFails(createGoalAs(team.report, { parentId: 'missing' })));

  it('may itself support a goal that was deleted', async () =>
    assertSucceeds(
      createGoalAs(team.report, { parentId: (await createPublicGoal(team.colleague, 'deleted')).id }),
    ));

  it.each([1, 2, 3, 4, 5, 6])('closes no loop of %i goals', async (length) => {
    const goals = await createChain(length);

    await assertFails(updateGoalAs(team.report, goals[0], { parentId: goals.at(-1).id }));
  });

  it(`gives a goal up to ${MAX_ANCESTOR_COUNT} ancestors`, async () => {
    const goals = await createChain(MAX_ANCESTOR_COUNT + 1);
    const keyResults = Array(MAX_KEY_RESULT_COUNT).fill(buildKeyResult());
    const goal = await createGoalFixture(team.report, { keyResults });

    await assertSucceeds(updateGoalAs(team.report, goal, { parentId: goals.at(-2).id }));
    await assertFails(updateGoalAs(team.report, goal, { parentId: goals.at(-1).id }));
  });

  it('does not block edits once it is private', async () => {
    const goal = await createGoalFixture(team.report, {
      parentId: (await createGoalFixture(team.colleague)).id,
    });

    await assertSucceeds(updateGoalAs(team.report, goal, { title: 'New' }));
  });
});

describe('a check-in', () => {
  let goal;
  beforeAll(async () => {
    goal = await createPublicGoal(team.report);
  });

  it('is added by the goal’s owner', () => assertSucceeds(checkInAs(team.report, goal)));

  it.each(['manager', 'admin'])('is not added by the %s', (role) => assertFails(checkInAs(team[role], goal)));

  it('cannot be edited', async () => {
    const reference = getReference(team.report, 'goalCheckIns', (await createCheckInFixture(goal)).id);

    await assertFails(updateDoc(reference, { note: 'Rewritten', createdAt: serverTimestamp() }));
  });

  it('cannot be deleted', async () => {
    const reference = getReference(team.report, 'goalCheckIns', (await createCheckInFixture(goal)).id);

    await assertFails(deleteDoc(reference));
  });

  it(`limits its note to ${MAX_CHECK_IN_NOTE_LENGTH}`, async () => {
    await assertSucceeds(checkInAs(team.report, goal, { note: createText(MAX_CHECK_IN_NOTE_LENGTH) }));
    await assertFails(checkInAs(team.report, goal, { note: createText(MAX_CHECK_IN_NOTE_LENGTH + 1) }));
  });
});
