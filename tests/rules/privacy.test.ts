import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import type { AuditEvent } from '@/domain/audit/audit-event';
import type { Member } from '@/domain/members/member';
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import { createAuditEventFixture, createDeletionRequestFixture } from '@/tests/support/privacy-fixtures';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team: TeamFixture;
let auditEvent: AuditEvent;
beforeAll(async () => {
  team = await createTeamFixture();
  auditEvent = await createAuditEventFixture(team.manager);
  await createDeletionRequestFixture(team.report);
});

function listDocumentsAs(caller: Member | null, collectionName: string, ...constraints: QueryConstraint[]) {
  const reference = collection(getFirestoreAs(caller), collectionName);
  return getDocs(query(reference, where('orgId', '==', team.organisation.id), ...constraints));
}

describe('deletion requests', () => {
  it('lets the requester list their own request', async () => {
    await assertSucceeds(
      listDocumentsAs(team.report, 'deletionRequests', where('memberId', '==', team.report.id)),
    );
  });

  it('lets an admin list all requests', async () => {
    await assertSucceeds(listDocumentsAs(team.admin, 'deletionRequests'));
  });

  it('hides a request from the requester’s manager', async () => {
    await assertFails(getDoc(doc(getFirestoreAs(team.manager), 'deletionRequests', team.report.id)));
  });

  it('denies the full list to an employee', async () => {
    await assertFails(listDocumentsAs(team.report, 'deletionRequests'));
  });

  it('denies a direct request', async () => {
    const { id, orgId } = team.colleague;
    const reference = doc(getFirestoreAs(team.colleague), 'deletionRequests', id);

    await assertFails(setDoc(reference, { orgId, memberId: id, status: 'pending' }));
  });

  it('denies an admin completing a request directly', async () => {
    const reference = doc(getFirestoreAs(team.admin), 'deletionRequests', team.report.id);

    await assertFails(updateDoc(reference, { status: 'completed' }));
  });

  it.each(UNAUTHORISED_CALLERS)('denies the list to %s', async (_description, createCaller) => {
    await assertFails(listDocumentsAs(await createCaller(team.organisation.id), 'deletionRequests'));
  });
});

describe('audit events', () => {
  it('lets an admin list them', async () => {
    await assertSucceeds(listDocumentsAs(team.admin, 'auditEvents'));
  });

  it('hides an event from an actor who is not an admin', async () => {
    await assertFails(getDoc(doc(getFirestoreAs(team.manager), 'auditEvents', auditEvent.id)));
  });

  it('denies an admin creating one', async () => {
    await assertFails(setDoc(doc(getFirestoreAs(team.admin), 'auditEvents', createUniqueId()), auditEvent));
  });

  it('denies an admin changing one', async () => {
    const reference = doc(getFirestoreAs(team.admin), 'auditEvents', auditEvent.id);

    await assertFails(updateDoc(reference, { actorId: team.report.id }));
  });

  it('denies an admin deleting one', async () => {
    await assertFails(deleteDoc(doc(getFirestoreAs(team.admin), 'auditEvents', auditEvent.id)));
  });

  it.each(UNAUTHORISED_CALLERS)('denies the list to %s', async (_description, createCaller) => {
    await assertFails(listDocumentsAs(await createCaller(team.organisation.id), 'auditEvents'));
  });
});

it.each(['deletedAddresses', 'importMappings', 'jobs'])('closes %s to admins', async (collectionName) => {
  const { id } = await storeFixture(collectionName, { id: createUniqueId(), orgId: team.organisation.id });

  await assertFails(getDoc(doc(getFirestoreAs(team.admin), collectionName, id)));
});
