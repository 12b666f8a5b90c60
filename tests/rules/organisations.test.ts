import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createMemberFixture } from '@/tests/support/member-fixture';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

describe('organisations', () => {
  function readOrganisation(reader: Parameters<typeof getFirestoreAs>[0], orgId: string) {
    return getDocFromServer(doc(getFirestoreAs(reader), 'organisations', orgId));
  }

  it('lets a member read their organisation', async () => {
    const member = await createMembershipFixture();

    await assertSucceeds(readOrganisation(member, member.orgId));
  });

  it('denies a signed-out caller', async () => {
    await assertFails(readOrganisation(null, (await createMembershipFixture()).orgId));
  });

  it('denies the admin of another organisation', async () => {
    const { orgId } = await createMembershipFixture();

    await assertFails(readOrganisation(await createMembershipFixture({ role: 'admin' }), orgId));
  });

  it.each(['invited', 'deactivated', 'deleted'] as const)('denies a member who is %s', async (status) => {
    const member = await createMembershipFixture({ status });

    await assertFails(readOrganisation(member, member.orgId));
  });

  it('denies listing', async () => {
    const admin = await createMembershipFixture({ role: 'admin' });

    await assertFails(getDocsFromServer(collection(getFirestoreAs(admin), 'organisations')));
  });

  it('denies a creation by an admin', async () => {
    const admin = await createMembershipFixture({ role: 'admin' });
    const organisations = collection(getFirestoreAs(admin), 'organisations');

    await assertFails(setDoc(doc(organisations), { name: 'Acme Group' }));
  });

  it('denies an update by an admin', async () => {
    const admin = await createMembershipFixture({ role: 'admin' });
    const organisations = collection(getFirestoreAs(admin), 'organisations');

    await assertFails(updateDoc(doc(organisations, admin.orgId), { name: 'Acme Group' }));
  });

  it('denies a deletion by an admin', async () => {
    const admin = await createMembershipFixture({ role: 'admin' });
    const organisations = collection(getFirestoreAs(admin), 'organisations');

    await assertFails(deleteDoc(doc(organisations, admin.orgId)));
  });
});

describe.each(['signInRequests', 'signInTokens', 'signInRateLimits'])('%s', (collectionName) => {
  it.each([
    ['a signed-out caller', () => null],
    ['an admin', (orgId: string) => createMemberFixture({ orgId, role: 'admin' })],
    ['a deactivated member', (orgId: string) => createMemberFixture({ orgId, status: 'deactivated' })],
    ['another organisation', () => createMembershipFixture()],
  ])('denies reads by %s', async (_title, createCaller) => {
    const orgId = createUniqueId();
    const { id } = await storeFixture(collectionName, { id: createUniqueId(), orgId });
    const documents = collection(getFirestoreAs(await createCaller(orgId)), collectionName);

    await assertFails(getDocFromServer(doc(documents, id)));
    await assertFails(getDocsFromServer(documents));
  });

  it.each([
    ['a signed-out caller', () => null],
    ['an admin', (orgId: string) => createMemberFixture({ orgId, role: 'admin' })],
    ['a deactivated member', (orgId: string) => createMemberFixture({ orgId, status: 'deactivated' })],
    ['another organisation', () => createMembershipFixture()],
  ])('denies writes by %s', async (_title, createCaller) => {
    const orgId = createUniqueId();
    const { id } = await storeFixture(collectionName, { id: createUniqueId(), orgId });
    const documents = collection(getFirestoreAs(await createCaller(orgId)), collectionName);

    await assertFails(setDoc(doc(documents), { orgId }));
    await assertFails(deleteDoc(doc(documents, id)));
  });
});
