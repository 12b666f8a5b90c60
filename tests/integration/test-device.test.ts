import { doc, getDocFromServer, onSnapshot, runTransaction, serverTimestamp } from 'firebase/firestore';

import { loadSessionRecord } from '@/lib/session/session-record';
import { readDocument } from '@/tests/support/admin';
import { type MemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createTestDevice, type TestDevice } from '@/tests/support/test-device';
import { waitUntil } from '@/tests/support/wait-until';

// Every feature's offline tests depend on these faults taking effect.
describe('test device', () => {
  let device: TestDevice;
  let member: MemberFixture;

  beforeEach(async () => {
    member = (await createTeamFixture()).report;
    device = await createTestDevice();
    await signInAsMember(device, member);
  });

  function getMemberReference() {
    return doc(device.services.firestore, 'members', member.id);
  }

  function renameMember(name: string) {
    return runTransaction(
      device.services.firestore,
      async (transaction) => transaction.update(getMemberReference(), { name, updatedAt: serverTimestamp() }),
      { maxAttempts: 1 },
    );
  }

  it('fails a write while offline', async () => {
    device.goOffline();

    await expect(renameMember('Renamed')).rejects.toThrow();
    expect(await readDocument(`members/${member.id}`)).toMatchObject({ name: member.name });
  });

  it('cuts an open listener when it goes offline', async () => {
    let isFromCache: boolean | undefined;
    onSnapshot(getMemberReference(), { includeMetadataChanges: true }, ({ metadata }) => {
      isFromCache = metadata.fromCache;
    });
    await waitUntil(() => isFromCache === false);

    device.goOffline();

    await waitUntil(() => expect(isFromCache).toBe(true));
  });

  it('delivers a write after it reconnects', async () => {
    device.goOffline();
    await expect(renameMember('Offline')).rejects.toThrow();
    device.goOnline();

    await waitUntil(() => renameMember('Online'));

    expect(await readDocument(`members/${member.id}`)).toMatchObject({ name: 'Online' });
  });

  it('commits a write whose response is dropped', async () => {
    const droppedResponse = device.dropNextResponse('commit');

    await expect(renameMember('Renamed')).rejects.toThrow();

    await droppedResponse;
    expect(await readDocument(`members/${member.id}`)).toMatchObject({ name: 'Renamed' });
  });

  it('withholds a response until it is released', async () => {
    const releaseResponses = device.holdResponses();
    const onResponse = jest.fn();
    const write = renameMember('Renamed').then(onResponse);
    await waitUntil(async () => (await readDocument(`members/${member.id}`))?.name === 'Renamed');
    expect(onResponse).not.toHaveBeenCalled();

    releaseResponses();

    await write;
    expect(onResponse).toHaveBeenCalled();
  });

  it('passes on a refusal by the rules', async () => {
    await updateMemberFixture(member, { status: 'deactivated' });

    await expect(renameMember('Renamed')).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('stays signed in across a restart', async () => {
    await device.restart();

    expect((await getDocFromServer(getMemberReference())).get('name')).toBe(member.name);
    expect(await loadSessionRecord(device.services.keyValueStorage)).toMatchObject({ memberId: member.id });
  });
});
