import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { MAX_OPEN_CYCLE_COUNT } from '@/domain/cycles/cycle';
import { createCycleFixture } from '@/tests/support/review-fixtures';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture } from '@/tests/support/team-fixture';

let team;
let cycle;
beforeEach(async () => {
  team = await createTeamFixture();
  cycle = await createCycleFixture(team.organisation.id, [team.report], { status: 'closed' });
});

const readDocumentAs = (caller, path: string) => getDocFromServer(doc(getFirestoreAs(caller), path));

function listCyclesAs(caller, cycleIds: string[]) {
  const filters = [where('orgId', '==', caller.orgId), where(documentId(), 'in', cycleIds)];
  return getDocsFromServer(query(collection(getFirestoreAs(caller), 'cycles'), ...filters));
}

it.each(['report', 'manager', 'admin'])('shows a one-person cycle to the %s', async (role) => {
  await assertSucceeds(readDocumentAs(team[role], `cycles/${cycle.id}`));
});

it('hides a cycle from an uninvolved member', async () => {
  await assertFails(readDocumentAs(team.colleague, `cycles/${cycle.id}`));
});

it('denies a list that includes another member’s cycle', async () => {
  const ownCycle = await createCycleFixture(team.organisation.id, [team.colleague]);

  await assertFails(listCyclesAs(team.colleague, [ownCycle.id, cycle.id]));
});

it('lists the largest number of open cycles in one query', async () => {
  const cycleIds: string[] = [];
  while (cycleIds.length < MAX_OPEN_CYCLE_COUNT) {
    cycleIds.push((await createCycleFixture(team.organisation.id, [team.colleague])).id);
  }

  expect((await listCyclesAs(team.colleague, cycleIds)).size).toBe(MAX_OPEN_CYCLE_COUNT);
});

it('lets a member read their list of cycles before it exists', async () => {
  await assertSucceeds(readDocumentAs(team.colleague, `memberCycles/${team.colleague.id}`));
});

it('hides a member’s list of cycles from an admin', async () => {
  await assertFails(readDocumentAs(team.admin, `memberCycles/${team.report.id}`));
});

it('denies a member adding a cycle to their own list', async () => {
  const reference = doc(getFirestoreAs(team.colleague), 'memberCycles', team.colleague.id);

  await assertFails(setDoc(reference, { orgId: cycle.orgId, cycleIds: [cycle.id], openCycleIds: [] }));
});
