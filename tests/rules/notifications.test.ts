import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { NOTIFICATION_CATEGORIES } from '@/domain/notifications/notification-preferences';
import { createMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { createDeviceFixture, createNotificationFixture } from '@/tests/support/notification-fixtures';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

type Caller = MemberFixture | null;

let owner: MemberFixture;
let admin: MemberFixture;
let deactivated: MemberFixture;
let otherCallers: Record<string, Caller>;

const OTHER_CALLER_NAMES = ['a signed-out caller', 'the manager', 'an admin', 'another organisation’s admin'];

beforeAll(async () => {
  const [team, otherTeam] = await Promise.all([createTeamFixture(), createTeamFixture()]);
  owner = team.report;
  admin = team.admin;
  deactivated = await createMemberFixture({ orgId: owner.orgId, role: 'admin', status: 'deactivated' });
  otherCallers = {
    'a signed-out caller': null,
    'the manager': team.manager,
    'an admin': admin,
    'another organisation’s admin': otherTeam.admin,
  };
});

function getCaller(name: string): Caller {
  return otherCallers[name] ?? null;
}

function getReference(caller: Caller, collectionName: string, id: string) {
  return doc(getFirestoreAs(caller), collectionName, id);
}

function listDocumentsAs(caller: Caller, collectionName: string, field: string, value: string) {
  const source = collection(getFirestoreAs(caller), collectionName);
  return getDocsFromServer(query(source, where('orgId', '==', owner.orgId), where(field, '==', value)));
}

describe('notifications', () => {
  async function updateNotification(caller: Caller, recipient: MemberFixture, changes: object = {}) {
    const { id } = await createNotificationFixture(recipient);
    return updateDoc(getReference(caller, 'notifications', id), { readAt: serverTimestamp(), ...changes });
  }

  it('lets the recipient list them', () =>
    assertSucceeds(listDocumentsAs(owner, 'notifications', 'recipientId', owner.id)));

  it.each(OTHER_CALLER_NAMES)('denies a list to %s', (name) =>
    assertFails(listDocumentsAs(getCaller(name), 'notifications', 'recipientId', owner.id)),
  );

  it.each(OTHER_CALLER_NAMES)('denies a read by id to %s', async (name) => {
    const { id } = await createNotificationFixture(owner);

    await assertFails(getDocFromServer(getReference(getCaller(name), 'notifications', id)));
  });

  it('denies a list to a deactivated recipient', () =>
    assertFails(listDocumentsAs(deactivated, 'notifications', 'recipientId', deactivated.id)));

  it('denies the actor a list of the notifications that they caused', () =>
    assertFails(listDocumentsAs(owner, 'notifications', 'actorId', owner.id)));

  it('lets the recipient set readAt', () => assertSucceeds(updateNotification(owner, owner)));

  it.each(OTHER_CALLER_NAMES)('denies setting readAt to %s', (name) =>
    assertFails(updateNotification(getCaller(name), owner)),
  );

  it('denies setting readAt to a deactivated recipient', () =>
    assertFails(updateNotification(deactivated, deactivated)));

  it.each([{ readAt: new Date(0) }, { kind: 'manager_changed' }])('rejects the change %j', (changes) =>
    assertFails(updateNotification(owner, owner, changes)),
  );

  it('rejects a notification that a client creates', async () => {
    const { id, ...fields } = await createNotificationFixture(owner);

    await assertFails(setDoc(getReference(owner, 'notifications', `${id}copy`), fields));
  });
});

describe('devices', () => {
  function writeDevice(caller: Caller, member: MemberFixture, overrides: object = {}) {
    const deviceId = createUniqueId();
    return setDoc(getReference(caller, 'devices', `${member.id}_${deviceId}`), {
      orgId: member.orgId,
      memberId: member.id,
      deviceId,
      platform: 'android',
      pushToken: null,
      lastSeen: serverTimestamp(),
      ...overrides,
    });
  }

  it('lets a member register their device', () => assertSucceeds(writeDevice(owner, owner)));

  it.each(OTHER_CALLER_NAMES)('denies a write to %s', (name) =>
    assertFails(writeDevice(getCaller(name), owner)),
  );

  it('denies a write to a deactivated member', () => assertFails(writeDevice(deactivated, deactivated)));

  it.each([
    ['an unknown platform', { platform: 'web' }],
    ['a client-chosen lastSeen', { lastSeen: new Date(0) }],
    ['a deviceId that differs from the document id', { deviceId: 'other' }],
    ['a token of 201 characters', { pushToken: 'x'.repeat(201) }],
    ['another orgId', { orgId: 'other' }],
    ['an extra field', { model: 'Pixel' }],
  ])('rejects %s', (_, overrides) => assertFails(writeDevice(owner, owner, overrides)));

  it('lets a member list their devices', () =>
    assertSucceeds(listDocumentsAs(owner, 'devices', 'memberId', owner.id)));

  it.each(OTHER_CALLER_NAMES)('denies a list to %s', (name) =>
    assertFails(listDocumentsAs(getCaller(name), 'devices', 'memberId', owner.id)),
  );

  it.each(OTHER_CALLER_NAMES)('denies a deletion to %s', async (name) => {
    const { id } = await createDeviceFixture(owner);

    await assertFails(deleteDoc(getReference(getCaller(name), 'devices', id)));
  });
});

describe('notificationPreferences', () => {
  function writePreferences(caller: Caller, member: MemberFixture, mutedCategories: readonly string[] = []) {
    const preferences = { orgId: member.orgId, mutedCategories, updatedAt: serverTimestamp() };
    return setDoc(getReference(caller, 'notificationPreferences', member.id), preferences);
  }

  it('lets a member read their preferences before the document exists', () =>
    assertSucceeds(getDocFromServer(getReference(admin, 'notificationPreferences', admin.id))));

  it('lets a member mute every category', () =>
    assertSucceeds(writePreferences(owner, owner, NOTIFICATION_CATEGORIES)));

  function writeDigestSetting(isDigestEnabled: unknown) {
    const preferences = { orgId: owner.orgId, isDigestEnabled, updatedAt: serverTimestamp() };
    return setDoc(getReference(owner, 'notificationPreferences', owner.id), preferences);
  }

  it('lets a member turn off the digest', () => assertSucceeds(writeDigestSetting(false)));

  it('rejects a digest setting that is not a boolean', () => assertFails(writeDigestSetting('no')));

  it('rejects an unknown category', () => assertFails(writePreferences(owner, owner, ['marketing'])));

  it('denies a write to a deactivated member', () => assertFails(writePreferences(deactivated, deactivated)));

  it.each(OTHER_CALLER_NAMES)('denies a write to %s', (name) =>
    assertFails(writePreferences(getCaller(name), owner)),
  );

  it.each(OTHER_CALLER_NAMES)('denies a read to %s', (name) =>
    assertFails(getDocFromServer(getReference(getCaller(name), 'notificationPreferences', owner.id))),
  );
});

describe('cycleReminders', () => {
  it('lets an admin list them', () =>
    assertSucceeds(listDocumentsAs(admin, 'cycleReminders', 'cycleId', 'c')));

  it.each(OTHER_CALLER_NAMES.filter((name) => name !== 'an admin'))('denies a list to %s', (name) =>
    assertFails(listDocumentsAs(getCaller(name), 'cycleReminders', 'cycleId', 'c')),
  );

  it('denies a list to a deactivated admin', () =>
    assertFails(listDocumentsAs(deactivated, 'cycleReminders', 'cycleId', 'c')));

  it('denies an admin the deletion that would lift the daily limit', async () => {
    const { id } = await storeFixture('cycleReminders', { id: createUniqueId(), orgId: admin.orgId });

    await assertFails(deleteDoc(getReference(admin, 'cycleReminders', id)));
  });
});

describe.each(['pushBatches', 'pushTickets'])('%s', (collectionName) => {
  it('denies a list', () => assertFails(listDocumentsAs(admin, collectionName, 'memberId', admin.id)));

  it('denies a write', () =>
    assertFails(setDoc(getReference(admin, collectionName, createUniqueId()), { orgId: admin.orgId })));
});
