import { removeDeviceContract } from '@/domain/notifications/device';
import { removeSupersededDevices } from '@/functions/src/notifications/device-functions';
import { notifyManagerChange } from '@/functions/src/members/notify-manager-change';
import {
  notifyFeedbackRecipient,
  notifyRecognitionRecipients,
} from '@/functions/src/notifications/event-triggers';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import {
  createDeviceFixture,
  listNotifications,
  waitForNotification,
} from '@/tests/support/notification-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

async function createCreationEvent(documentPath: string) {
  return { data: await adminFirestore.doc(documentPath).get() } as never;
}

async function createUpdateEvent(memberId: string, changes: object) {
  const reference = adminFirestore.doc(`members/${memberId}`);
  const before = await reference.get();
  await reference.update(changes);
  return { id: createUniqueId(), data: { before, after: await reference.get() } } as never;
}

describe('feedback', () => {
  it('notifies the recipient and no one else', async () => {
    const { id } = await createFeedbackFixture(team.colleague, team.report, {
      visibility: 'recipient_manager',
    });

    await waitForNotification(team.report, 'feedback_received');

    expect(await listDocuments('notifications', { orgId: team.organisation.id })).toMatchObject([
      { recipientId: team.report.id, actorId: team.colleague.id, targetId: id, readAt: null },
    ]);
  });

  it('makes one inbox entry when the trigger is delivered twice', async () => {
    const { id } = await createFeedbackFixture(team.colleague, team.report);
    const event = await createCreationEvent(`feedback/${id}`);

    await Promise.all([notifyFeedbackRecipient(event), notifyFeedbackRecipient(event)]);

    expect(await listNotifications(team.report, 'feedback_received')).toHaveLength(1);
  });

  it('keeps an entry read when the trigger is delivered again', async () => {
    const { id } = await createFeedbackFixture(team.colleague, team.report);
    const notification = await waitForNotification(team.report, 'feedback_received');
    await adminFirestore.doc(`notifications/${notification.id}`).update({ readAt: new Date() });

    await notifyFeedbackRecipient(await createCreationEvent(`feedback/${id}`));

    expect((await readDocument(`notifications/${notification.id}`))?.readAt).not.toBeNull();
  });

  it('stores nothing for a recipient who was deleted before the trigger ran', async () => {
    const recipient = await createMemberFixture({ orgId: team.organisation.id, status: 'deleted' });
    const { id } = await createFeedbackFixture(team.colleague, recipient);

    await notifyFeedbackRecipient(await createCreationEvent(`feedback/${id}`));

    expect(await listNotifications(recipient, 'feedback_received')).toEqual([]);
  });
});

describe('recognition', () => {
  it('notifies each recipient', async () => {
    const { id } = await createRecognitionFixture(team.admin, [team.report, team.colleague]);

    const notifications = await Promise.all(
      [team.report, team.colleague].map((member) => waitForNotification(member, 'recognition_received')),
    );

    expect(notifications).toMatchObject([{ targetId: id }, { targetId: id }]);
  });

  it('leaves no entry when the recognition was deleted before the trigger ran', async () => {
    const { id } = await createRecognitionFixture(team.admin, [team.report]);
    const after = await adminFirestore.doc(`recognition/${id}`).get();
    const event = { data: { before: { exists: false }, after } } as never;
    await waitForNotification(team.report, 'recognition_received');
    await adminFirestore.doc(`recognition/${id}`).delete();

    await notifyRecognitionRecipients(event);

    expect(await listNotifications(team.report, 'recognition_received')).toEqual([]);
  });
});

describe('a member update', () => {
  it('notifies a member of their new manager', async () => {
    await updateMemberFixture(team.report, { managerId: team.admin.id });

    expect(await waitForNotification(team.report, 'manager_changed')).toMatchObject({
      targetId: team.admin.id,
    });
  });

  it('notifies no one when managerId is unchanged', async () => {
    await notifyManagerChange(await createUpdateEvent(team.report.id, { name: 'Ravi P' }));

    expect(await listNotifications(team.report, 'manager_changed')).toEqual([]);
  });

  it('does not notify a member whose deletion clears managerId', async () => {
    const event = await createUpdateEvent(team.report.id, { status: 'deleted', managerId: null });

    await notifyManagerChange(event);

    expect(await listNotifications(team.report, 'manager_changed')).toEqual([]);
  });
});

describe('devices', () => {
  it('removes another member’s record of a newly registered token', async () => {
    const { pushToken } = await createDeviceFixture(team.report);

    await createDeviceFixture(team.colleague, pushToken);

    await waitUntil(async () =>
      expect(await listDocuments('devices', { pushToken })).toMatchObject([{ memberId: team.colleague.id }]),
    );
  });

  it('keeps the newer record when the older record’s trigger arrives last', async () => {
    const { id, pushToken } = await createDeviceFixture(team.report);
    const before = await adminFirestore.doc('devices/missing').get();
    const after = await adminFirestore.doc(`devices/${id}`).get();
    await createDeviceFixture(team.colleague, pushToken);

    await removeSupersededDevices({ data: { before, after } } as never);

    expect(await listDocuments('devices', { pushToken })).toMatchObject([{ memberId: team.colleague.id }]);
  });

  it('removes only the named device, also when the call is repeated', async () => {
    const removedDevice = await createDeviceFixture(team.report);
    const otherDevice = await createDeviceFixture(team.report);

    await callFunction(null, removeDeviceContract, { deviceDocumentId: removedDevice.id });
    await callFunction(null, removeDeviceContract, { deviceDocumentId: removedDevice.id });

    expect(await listDocuments('devices', { memberId: team.report.id })).toMatchObject([
      { id: otherDevice.id },
    ]);
  });

  it('refuses a deviceDocumentId that is a path', () =>
    expectRefusal(callFunction(null, removeDeviceContract, { deviceDocumentId: 'a/b/c' }), 'invalid_input'));
});
