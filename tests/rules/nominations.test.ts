import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';

let team;
let nomination;
beforeEach(async () => {
  team = await createTeamFixture();
  nomination = await storeFixture('nominations', {
    id: `cycle_${team.report.id}`,
    orgId: team.organisation.id,
    cycleId: 'cycle',
    subjectId: team.report.id,
    approverId: team.manager.id,
    status: 'waiting',
    nomineeIds: [team.colleague.id],
    approvedById: null,
  });
});

const getReference = (caller) => doc(getFirestoreAs(caller), 'nominations', nomination.id);

function listDocumentsAs(caller, field, memberId) {
  const filters = [where('orgId', '==', caller.orgId), where(field, '==', memberId)];
  return getDocsFromServer(query(collection(getFirestoreAs(caller), 'nominations'), ...filters));
}

it.each(['report', 'manager'])('shows a nomination to the %s', (role) =>
  assertSucceeds(getDocFromServer(getReference(team[role]))),
);

it('hides a nomination from the nominee', () => assertFails(getDocFromServer(getReference(team.colleague))));

it('lists the nominations that a manager approves', () =>
  assertSucceeds(listDocumentsAs(team.manager, 'approverId', team.manager.id)));

it('lists a member’s own nominations', () =>
  assertSucceeds(listDocumentsAs(team.report, 'subjectId', team.report.id)));

it('denies a list of another manager’s nominations', () =>
  assertFails(listDocumentsAs(team.colleague, 'approverId', team.manager.id)));

it.each(['report', 'manager', 'admin'])('denies a write by the %s', (role) =>
  assertFails(updateDoc(getReference(team[role]), { status: 'approved' })),
);
