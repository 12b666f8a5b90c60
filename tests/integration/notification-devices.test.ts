import { createLocalPushService } from '@/dev/stand-ins/local-push-service';
import { registerDevice } from '@/lib/notifications/device-registration';
import {
  markAllNotificationsReadOperation,
  markNotificationReadOperation,
} from '@/lib/notifications/notification-operations';
import { SessionController } from '@/stores/session-controller';
import { listDocuments } from '@/tests/support/admin';
import { launchHeadlessApp, launchHeadlessAppAsMember } from '@/tests/support/headless-app';
import { createMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { createNotificationFixture, createPushToken } from '@/tests/support/notification-fixtures';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { createTestDevice } from '@/tests/support/test-device';
import { waitUntil } from '@/tests/support/wait-until';

const REGISTRATION = { platform: 'android', hasPermission: true };

let member: MemberFixture;

beforeEach(async () => {
  member = await createMemberFixture({ orgId: (await createOrganisationFixture()).id });
});

function listDevices() {
  return listDocuments('devices', { memberId: member.id });
}

async function launchRegisteredApp() {
  const pushService = createLocalPushService(createPushToken(), 'granted');
  const device = await createTestDevice({ pushService });
  await signInAsMember(device, member);
  const app = await launchHeadlessApp(device);
  await registerDevice(app.session, REGISTRATION);
  expect(await listDevices()).toHaveLength(1);
  return { ...app, pushService };
}

describe('device registration', () => {
  it('writes nothing again within the hour', async () => {
    const { session } = await launchRegisteredApp();
    const devices = await listDevices();

    await registerDevice(session, REGISTRATION);

    expect(await listDevices()).toEqual(devices);
  });

  it('clears the token as soon as permission is withdrawn', async () => {
    const { session, pushService } = await launchRegisteredApp();
    jest.spyOn(pushService, 'getPushToken').mockResolvedValue(null);

    await registerDevice(session, { ...REGISTRATION, hasPermission: false });

    expect(await listDevices()).toMatchObject([{ pushToken: null }]);
  });
});

describe('sign-out', () => {
  it('removes the device record', async () => {
    const { controller } = await launchRegisteredApp();

    await controller.signOut();

    await waitUntil(async () => expect(await listDevices()).toEqual([]));
  });

  it('completes and unregisters from push while the server does not respond', async () => {
    const { controller, device, pushService } = await launchRegisteredApp();
    const unregister = jest.spyOn(pushService, 'unregister');
    device.holdResponses();

    await controller.signOut();

    expect(unregister).toHaveBeenCalled();
  });

  it('removes the record of an offline sign-out on reconnecting', async () => {
    const { controller, device } = await launchRegisteredApp();
    device.goOffline();
    await controller.signOut();

    device.goOnline();

    await waitUntil(async () => expect(await listDevices()).toEqual([]));
  });

  it('removes the record of an offline sign-out at the next launch', async () => {
    const { controller, device } = await launchRegisteredApp();
    device.goOffline();
    await controller.signOut();
    await device.restart();
    device.goOnline();

    await new SessionController(device.services).start();

    await waitUntil(async () => expect(await listDevices()).toEqual([]));
  });
});

describe('read marks', () => {
  it('marks more entries read than one page holds', async () => {
    await Promise.all(Array.from({ length: 201 }, () => createNotificationFixture(member)));
    const { session } = await launchHeadlessAppAsMember(member);

    await session.outbox.enqueue(markAllNotificationsReadOperation, { latestCreatedAt: Date.now() });

    await waitUntil(async () =>
      expect(await listDocuments('notifications', { recipientId: member.id, readAt: null })).toEqual([]),
    );
  });

  it('does not block the outbox when the entry was deleted', async () => {
    const { session } = await launchHeadlessAppAsMember(member);

    await session.outbox.enqueue(markNotificationReadOperation, { notificationId: 'removed' });

    await waitUntil(() => expect(session.outbox.store.getState().items).toEqual([]));
  });
});
