import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import type { MemberFixture } from '@/tests/support/member-fixture';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';

describe.each(['digestRecords', 'entraAccounts', 'mailCounts', 'mailQueue'])('%s', (collectionName) => {
  let admin: MemberFixture;

  beforeAll(async () => {
    admin = await createMembershipFixture({ role: 'admin' });
    await storeFixture(collectionName, { id: admin.id, orgId: admin.orgId, recipientId: admin.id });
  });

  it('denies an admin a read of their own document', () =>
    assertFails(getDocFromServer(doc(getFirestoreAs(admin), collectionName, admin.id))));

  it('denies an admin a list', () =>
    assertFails(
      getDocsFromServer(
        query(collection(getFirestoreAs(admin), collectionName), where('orgId', '==', admin.orgId)),
      ),
    ));

  it('denies an admin a write', () =>
    assertFails(setDoc(doc(getFirestoreAs(admin), collectionName, admin.id), { orgId: admin.orgId })));
});
