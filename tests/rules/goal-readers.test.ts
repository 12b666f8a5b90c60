import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDocFromServer, getDocsFromServer, where } from 'firebase/firestore';

import { queryOrganisation } from '@/lib/firestore/query-organisation';
import {
  createCheckInsQuery,
  createEndedGoalsQuery,
  createOpenGoalsQuery,
  createParentGoalQuery,
  createSupportingGoalsQuery,
} from '@/lib/goals/goal-queries';
import { createCheckInFixture, createGoalFixture } from '@/tests/support/goal-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture } from '@/tests/support/team-fixture';

let team, privateGoal, publicGoal, privateCheckIn;

async function createGoals() {
  team = await createTeamFixture();
  publicGoal = await createGoalFixture(team.report, { visibility: 'everyone' });
  privateGoal = await createGoalFixture(team.report, { parentId: publicGoal.id });
  privateCheckIn = await createCheckInFixture(privateGoal);
  await createCheckInFixture(publicGoal);
}

const getContext = (member) => ({ firestore: getFirestoreAs(member), orgId: team.organisation.id });
const getScope = (access) => ({ access, ownerId: team.report.id });
const readDocumentAs = (member, path) => getDocFromServer(doc(getFirestoreAs(member), path));
const listIds = async ({ source }) => (await getDocsFromServer(source)).docs.map(({ id }) => id);
const listCheckIns = (member, goal) =>
  listIds(createCheckInsQuery(getContext(member), getScope('public'), goal.id));

const PRIVATE_READS = [
  ['the goal', (member) => readDocumentAs(member, `goals/${privateGoal.id}`)],
  ['a check-in', (member) => readDocumentAs(member, `goalCheckIns/${privateCheckIn.id}`)],
  ['the check-ins', (member) => listCheckIns(member, privateGoal)],
  ['the open goals', (member) => listIds(createOpenGoalsQuery(getContext(member), getScope('manager')))],
  ['the ended goals', (member) => listIds(createEndedGoalsQuery(getContext(member), getScope('manager')))],
];

const PUBLIC_READS = [
  ['the goal', (member) => readDocumentAs(member, `goals/${publicGoal.id}`)],
  ['the check-ins', (member) => listCheckIns(member, publicGoal)],
  ['the open goals', (member) => listIds(createOpenGoalsQuery(getContext(member), getScope('public')))],
  ['the ended goals', (member) => listIds(createEndedGoalsQuery(getContext(member), getScope('public')))],
];

describe('with unchanged reporting lines', () => {
  beforeAll(createGoals);

  describe.each(PRIVATE_READS)('a private goal: %s', (_name, read) => {
    it.each(['report', 'manager'])('is readable by the %s', (role) => assertSucceeds(read(team[role])));
    it.each(['colleague', 'admin'])('is hidden from the %s', (role) => assertFails(read(team[role])));
  });

  describe.each(PUBLIC_READS)('a goal for everyone: %s', (_name, read) => {
    it('is readable by a colleague', () => assertSucceeds(read(team.colleague)));
    it.each(UNAUTHORISED_CALLERS)('is hidden from %s', async (_caller, createUnauthorisedCaller) =>
      assertFails(read(await createUnauthorisedCaller(team.organisation.id))),
    );
  });

  it('lists company goals for any member', async () => {
    const goal = await createGoalFixture(
      { id: null, orgId: team.organisation.id },
      { visibility: 'everyone' },
    );

    expect(
      await listIds(createOpenGoalsQuery(getContext(team.colleague), { access: 'public', ownerId: null })),
    ).toEqual([goal.id]);
  });

  it('denies an admin a list of all goals', () =>
    assertFails(getDocsFromServer(queryOrganisation(getContext(team.admin), 'goals'))));

  it('denies a list of check-ins that names no goal', () =>
    assertFails(getDocsFromServer(queryOrganisation(getContext(team.admin), 'goalCheckIns'))));

  it('leaves a private goal out of its parent’s list', async () => {
    const supportingGoal = await createGoalFixture(team.manager, {
      visibility: 'everyone',
      parentId: publicGoal.id,
    });

    expect(await listIds(createSupportingGoalsQuery(getContext(team.colleague), publicGoal.id))).toEqual([
      supportingGoal.id,
    ]);
  });

  it('denies a list of supporting goals that could include private ones', () =>
    assertFails(
      getDocsFromServer(
        queryOrganisation(getContext(team.colleague), 'goals', where('parentId', '==', publicGoal.id)),
      ),
    ));

  it('finds a parent that everyone can see', async () => {
    expect(await listIds(createParentGoalQuery(getContext(team.colleague), publicGoal.id))).toEqual([
      publicGoal.id,
    ]);
  });

  it('finds no private parent, even for its owner', async () => {
    expect(await listIds(createParentGoalQuery(getContext(team.report), privateGoal.id))).toEqual([]);
  });
});

describe.each(PRIVATE_READS)('after a change of manager: %s', (_name, read) => {
  beforeAll(async () => {
    await createGoals();
    await updateMemberFixture(team.report, { managerId: team.colleague.id });
  });

  it('is readable by the new manager', () => assertSucceeds(read(team.colleague)));
  it('is hidden from the former manager', () => assertFails(read(team.manager)));
});
