import { downloadDirectoryContract } from '@/domain/directory/directory-sync';
import { createRecognitionQuery } from '@/lib/recognition/recognition-queries';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createDirectoryBacklog } from '@/tests/support/directory-backlog';
import { launchHeadlessApp, launchHeadlessAppAsMember, observeLiveQuery } from '@/tests/support/headless-app';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createTestDevice } from '@/tests/support/test-device';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

const TEAM_SIZE = 4;

const getMembers = (session) => session.directory.store.getState().membersById;
const getName = (session, { id }) => getMembers(session).get(id)?.name;

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

/** Returns a closed device that has stored the directory. */
async function createSyncedDevice(member) {
  const { device } = await launchHeadlessAppAsMember(member);
  await waitUntil(() => [...device.storageEntries.keys()].some((key) => key.endsWith('directory-cursor')));
  await device.restart();
  return device;
}

it('applies a change that happened while the app was closed', async () => {
  const { device, session } = await launchHeadlessAppAsMember(team.report);
  await waitUntil(() => getName(session, team.manager) !== undefined);
  await device.restart();
  await updateMemberFixture(team.manager, { name: 'Maya Berg' });

  const { session: nextSession } = await launchHeadlessApp(device);

  await waitUntil(() => expect(getName(nextSession, team.manager)).toBe('Maya Berg'));
});

it('reads every member again when a stored row is unreadable', async () => {
  await storeFixture('members', { ...team.manager, updatedAt: 1000 });
  const device = await createSyncedDevice(team.report);
  const [key] = [...device.storageEntries].find(([, json]) => json.includes(team.manager.name));
  device.storageEntries.set(key, '[["trunc');

  const { session } = await launchHeadlessApp(device);

  await waitUntil(() => expect(getName(session, team.manager)).toBe(team.manager.name));
});

describe('a backlog above DOWNLOAD_THRESHOLD', () => {
  it('is published in one update, together with the recent changes', async () => {
    const backlog = await createDirectoryBacklog(team.colleague);

    const { session } = await launchHeadlessAppAsMember(team.report);
    const firstSize = await new Promise((resolve) =>
      session.directory.store.subscribe(({ membersById }) => resolve(membersById.size)),
    );

    expect(firstSize).toBe(backlog.length + TEAM_SIZE);
  });

  it('arrives whole when the download fails', async () => {
    const backlog = await createDirectoryBacklog(team.colleague);
    const device = await createTestDevice();
    await signInAsMember(device, team.report);
    const responseDrop = device.dropNextResponse(downloadDirectoryContract.name);

    const { session } = await launchHeadlessApp(device);
    await responseDrop;

    await waitUntil(() => expect(getMembers(session).size).toBe(backlog.length + TEAM_SIZE));
  });

  it('arrives while a query that the rules deny is subscribed', async () => {
    const backlog = await createDirectoryBacklog(team.colleague);
    const { session } = await launchHeadlessAppAsMember(team.report);

    observeLiveQuery(session, createRecognitionQuery(session, createUniqueId()));

    await waitUntil(() => expect(getMembers(session).size).toBe(backlog.length + TEAM_SIZE));
  });

  it('stays live after the download', async () => {
    const [member] = await createDirectoryBacklog(team.colleague);
    const { session } = await launchHeadlessAppAsMember(team.report);
    await waitUntil(() => getName(session, member) !== undefined);

    await updateMemberFixture(member, { name: 'Maya Berg' });

    await waitUntil(() => expect(getName(session, member)).toBe('Maya Berg'));
  });

  it('serves a requested member from storage before the rest', async () => {
    await createDirectoryBacklog(team.colleague);
    const device = await createSyncedDevice(team.report);

    const { session } = await launchHeadlessApp(device);
    session.directory.loadMembers([team.manager.id]);

    expect(getName(session, team.manager)).toBe(team.manager.name);
  });

  it('is restored whole without a connection', async () => {
    const backlog = await createDirectoryBacklog(team.colleague);
    const device = await createSyncedDevice(team.report);
    device.goOffline();

    const { session } = await launchHeadlessApp(device);
    await waitUntil(() => session.directory.store.getState().isComplete);

    expect(getMembers(session).size).toBe(backlog.length + TEAM_SIZE);
  });

  it('arrives whole when it is written while the app is open', async () => {
    const { session } = await launchHeadlessAppAsMember(team.report);
    await waitUntil(() => getMembers(session).size === TEAM_SIZE);

    const backlog = await createDirectoryBacklog(team.colleague, Date.now());

    await waitUntil(() => expect(getMembers(session).size).toBe(backlog.length + TEAM_SIZE));
  });
});

describe('downloadDirectory', () => {
  const downloadIds = async (caller, cursor) =>
    (await callFunction(caller, downloadDirectoryContract, { cursor })).rows.map(([id]) => id);

  it('returns only the members after the cursor', async () => {
    await storeFixture('members', { ...team.manager, updatedAt: 1000 });
    await storeFixture('members', { ...team.colleague, updatedAt: 1001 });

    expect(await downloadIds(team.report, 1000)).toEqual([team.colleague.id]);
  });

  it('omits the members of another organisation', async () => {
    await storeFixture('members', { ...team.manager, updatedAt: 1000 });
    await createMemberFixture({ orgId: createUniqueId(), updatedAt: 1000 });

    expect(await downloadIds(team.report, 0)).toEqual([team.manager.id]);
  });

  it('refuses a deactivated member', async () => {
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await expectRefusal(downloadIds(team.report, 0), 'member_inactive');
  });
});
