import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { MAX_JOB_TITLE_LENGTH, MAX_MEMBER_NAME_LENGTH } from '@/domain/members/member';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { INVALID_NAMES, VALID_NAMES } from '@/tests/support/member-names';
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

type Caller = { id: string } | null;

let team: TeamFixture;

beforeAll(async () => {
  team = await createTeamFixture();
});

function getMemberReference(caller: Caller, member: { id: string }) {
  return doc(getFirestoreAs(caller), 'members', member.id);
}

function listDirectory(caller: Caller) {
  return getDocsFromServer(
    query(
      collection(getFirestoreAs(caller), 'members'),
      where('orgId', '==', team.organisation.id),
      where('updatedAt', '>', Timestamp.fromMillis(0)),
      orderBy('updatedAt'),
    ),
  );
}

function updateMemberAs(caller: Caller, member: { id: string }, changes: object) {
  return updateDoc(getMemberReference(caller, member), { updatedAt: serverTimestamp(), ...changes });
}

describe('reading', () => {
  it('lets a member read a colleague', async () => {
    await assertSucceeds(getDocFromServer(getMemberReference(team.colleague, team.report)));
  });

  it('lets a member list the directory', async () => {
    await assertSucceeds(listDirectory(team.colleague));
  });

  it('denies a list without the organisation filter', async () => {
    await assertFails(getDocsFromServer(collection(getFirestoreAs(team.admin), 'members')));
  });

  it.each(UNAUTHORISED_CALLERS)('hides a member from %s', async (_, createUnauthorisedCaller) => {
    await assertFails(
      getDocFromServer(getMemberReference(await createUnauthorisedCaller(team.organisation.id), team.report)),
    );
  });

  it.each(UNAUTHORISED_CALLERS)('hides the directory from %s', async (_, createUnauthorisedCaller) => {
    await assertFails(listDirectory(await createUnauthorisedCaller(team.organisation.id)));
  });

  it('lets a deactivated member read their own document', async () => {
    const member = await createMemberFixture({ orgId: team.organisation.id, status: 'deactivated' });

    await assertSucceeds(getDocFromServer(getMemberReference(member, member)));
  });
});

describe('writing', () => {
  it.each([
    ['name', MAX_MEMBER_NAME_LENGTH],
    ['jobTitle', MAX_JOB_TITLE_LENGTH],
  ])('lets a member set their %s up to its limit', async (field, maxLength) => {
    await assertSucceeds(updateMemberAs(team.report, team.report, { [field]: 'x'.repeat(maxLength) }));
    await assertFails(updateMemberAs(team.report, team.report, { [field]: 'x'.repeat(maxLength + 1) }));
  });

  it.each([
    ['a self-promotion', { role: 'admin' }],
    ['a change of manager', { managerId: null }],
    ['a change of status', { status: 'invited' }],
    ['a change of organisation', { orgId: 'other' }],
    ['a change of address', { email: 'other@example.test' }],
    ['a change of department', { department: 'Finance' }],
    ['a change of start date', { startDate: '2020-01-01' }],
    ['a pending manager', { pendingManagerId: 'other' }],
    ['a change of former managers', { formerManagerIds: ['other'] }],
    ['a client timestamp', { updatedAt: Timestamp.fromMillis(0) }],
  ])('denies %s on the caller’s own document', async (_, changes) => {
    await assertFails(updateMemberAs(team.report, team.report, changes));
  });

  it.each(VALID_NAMES)('accepts the name %s', async (name) => {
    await assertSucceeds(updateMemberAs(team.report, team.report, { name }));
  });

  it.each(INVALID_NAMES)('denies a name that %s', async (_, name) => {
    await assertFails(updateMemberAs(team.report, team.report, { name }));
  });

  it('lets a member whose stored name is invalid change another field', async () => {
    const member = await createMemberFixture({ orgId: team.organisation.id, name: 'Former member' });

    await assertSucceeds(updateMemberAs(member, member, { jobTitle: 'Designer' }));
  });

  it.each([{ name: 'Renamed' }, { role: 'manager' }])(
    'denies an admin %j on a colleague',
    async (changes) => {
      await assertFails(updateMemberAs(team.admin, team.colleague, changes));
    },
  );

  it.each([{ name: 'Renamed' }, { status: 'active' }])('denies a deactivated member %j', async (changes) => {
    const member = await createMemberFixture({ orgId: team.organisation.id, status: 'deactivated' });

    await assertFails(updateMemberAs(member, member, changes));
  });

  it('denies a caller without a member document creating one', async () => {
    const caller = { id: createUniqueId() };
    const { id: _id, ...fields } = team.admin;

    await assertFails(setDoc(getMemberReference(caller, caller), fields));
  });

  it('denies deleting the caller’s own document', async () => {
    await assertFails(deleteDoc(getMemberReference(team.admin, team.admin)));
  });

  it('denies an admin resetting the invitation quota', async () => {
    const orgId = team.organisation.id;
    const quota = await storeFixture('invitationQuotas', { id: `${orgId}_2027-01-01`, orgId, usedCount: 5 });

    await assertFails(
      updateDoc(doc(getFirestoreAs(team.admin), 'invitationQuotas', quota.id), { usedCount: 0 }),
    );
  });
});
