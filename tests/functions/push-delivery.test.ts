import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { PushTokenBehaviour } from '@/dev/backend/received-pushes';
import { replyToFeedbackContract } from '@/domain/feedback/feedback';
import { checkPushReceipts } from '@/functions/src/notifications/check-push-receipts';
import { deliverPushBatch } from '@/functions/src/notifications/deliver-push-batch';
import { sendNotifications } from '@/functions/src/notifications/send-notifications';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import {
  createDeviceFixture,
  createNotificationFixture,
  createPushToken,
  listNotifications,
  listPushes,
  waitForPush,
} from '@/tests/support/notification-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

// Jest's loader supports neither import() nor the SDK's import.meta, so Node's loads the real libraries.
jest.mock('@/functions/src/notifications/push-libraries', () => {
  const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
  return {
    importPushLibraries: async () => ({
      Expo: requireWithNode('expo-server-sdk').Expo,
      Pool: requireWithNode('undici').Pool,
    }),
  };
});

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

function notifyMembers(memberIds: string[], eventKey = createUniqueId()) {
  const fields = { orgId: team.organisation.id, actorId: null, targetId: 'cycle', eventKey };
  return sendNotifications(
    memberIds.map((recipientId) => ({ ...fields, kind: 'review_assigned', recipientId })),
  );
}

/** Stores a batch of one notification to `pushTokens`, which the emulator’s trigger then delivers. */
async function createBatch(pushTokens: string[], createdAt = Date.now()) {
  const notification = await createNotificationFixture(team.report);
  const devices = await Promise.all(pushTokens.map((token) => createDeviceFixture(team.report, token)));
  const deliveries = devices.map(({ id }) => ({ notificationId: notification.id, deviceDocumentId: id }));
  const { id } = await storeFixture('pushBatches', { id: createUniqueId(), deliveries, createdAt });
  return id;
}

async function waitForBatchRemoval(batchId: string) {
  await waitUntil(async () => (await readDocument(`pushBatches/${batchId}`)) === undefined);
}

/** The emulator does not deliver a failed event again, so tests do what the platform would. */
function redeliverBatch(batchId: string) {
  return deliverPushBatch({ params: { id: batchId } } as never);
}

describe('sending', () => {
  it('pushes feedback without its text or its sender', async () => {
    const { pushToken } = await createDeviceFixture(team.report);
    await createFeedbackFixture(team.colleague, team.report, { body: 'Confidential words' });

    const push = await waitForPush(pushToken);

    expect(JSON.stringify(push)).not.toMatch(new RegExp(`Confidential|Chloe|${team.colleague.id}`));
  });

  it('keeps the member ids of an eventKey out of the push', async () => {
    const { pushToken } = await createDeviceFixture(team.report);
    await notifyMembers([team.report.id], `${team.manager.id}_${team.report.id}`);

    expect(JSON.stringify(await waitForPush(pushToken))).not.toContain(team.manager.id);
  });

  it('pushes the inbox entry’s id to each of the recipient’s devices', async () => {
    const devices = [await createDeviceFixture(team.report), await createDeviceFixture(team.report)];

    await notifyMembers([team.report.id]);

    const [notification] = await listNotifications(team.report, 'review_assigned');
    const data = { notificationId: notification?.id, recipientId: team.report.id };
    const pushes = await Promise.all(devices.map(({ pushToken }) => waitForPush(pushToken)));
    expect(pushes).toMatchObject([{ data }, { data }]);
  });

  it('queues no push for an entry that already exists', async () => {
    await notifyMembers([team.report.id], 'event');
    const repeated = await createDeviceFixture(team.report);
    const control = await createDeviceFixture(team.colleague);

    await notifyMembers([team.report.id, team.colleague.id], 'event');

    await waitForPush(control.pushToken);
    expect(await listPushes(repeated.pushToken)).toEqual([]);
  });

  it('sends more messages than one request holds, each once', async () => {
    const { pushToken } = await createDeviceFixture(team.report);
    const fields = {
      orgId: team.organisation.id,
      recipientId: team.report.id,
      actorId: null,
      targetId: null,
    };

    await sendNotifications(
      Array.from({ length: 101 }, (_, index) => ({
        ...fields,
        kind: 'review_assigned',
        eventKey: `${index}`,
      })),
    );

    await waitUntil(async () => expect(await listPushes(pushToken)).toHaveLength(101));
  });

  it.each([
    ['reviews', 0],
    ['feedback', 1],
  ])('with %s muted, sends %i review pushes', async (category, expectedCount) => {
    await storeFixture('notificationPreferences', { id: team.report.id, mutedCategories: [category] });
    const pushToken = createPushToken();

    await waitForBatchRemoval(await createBatch([pushToken]));

    expect(await listPushes(pushToken)).toHaveLength(expectedCount);
  });

  it('reaches a member whose only preference is to turn off the morning e-mail', async () => {
    await storeFixture('notificationPreferences', { id: team.report.id, isDigestEnabled: false });
    const pushToken = createPushToken();

    await waitForBatchRemoval(await createBatch([pushToken]));

    expect(await listPushes(pushToken)).toHaveLength(1);
  });

  it('sends nothing when a delivered batch’s trigger arrives again', async () => {
    const pushToken = createPushToken();
    const batchId = await createBatch([pushToken]);
    await waitForBatchRemoval(batchId);

    await redeliverBatch(batchId);

    expect(await listPushes(pushToken)).toHaveLength(1);
  });

  it('skips a malformed token', async () => {
    const malformedToken = createUniqueId();

    await waitForBatchRemoval(await createBatch([malformedToken]));

    expect(await listPushes(malformedToken)).toEqual([]);
  });
});

describe('failures', () => {
  it('sends a batch again after status 503', async () => {
    const pushToken = createPushToken('unavailable');
    const batchId = await createBatch([pushToken]);

    await waitUntil(() => redeliverBatch(batchId));

    expect(await listPushes(pushToken)).not.toEqual([]);
  });

  it('retries only the throttled message of a batch', async () => {
    const [validToken, throttledToken] = [createPushToken(), createPushToken('throttled')];
    const batchId = await createBatch([validToken, throttledToken]);
    await waitUntil(async () => (await readDocument(`pushBatches/${batchId}`))?.deliveries.length === 1);

    await redeliverBatch(batchId);

    expect([await listPushes(validToken), await listPushes(throttledToken)]).toMatchObject([[{}], [{}]]);
  });

  it('drops a batch that Expo refuses with status 400', async () => {
    const pushToken = createPushToken('invalid');

    await waitForBatchRemoval(await createBatch([pushToken]));

    expect(await listPushes(pushToken)).toEqual([]);
  });

  it('delivers the rest of a batch that holds a token of another Expo project', async () => {
    const pushToken = createPushToken();

    await createBatch([createPushToken('foreign'), pushToken]);

    await waitUntil(async () => expect(await listPushes(pushToken)).toHaveLength(1));
  });

  it('drops a batch after six hours', async () => {
    const pushToken = createPushToken();

    await waitForBatchRemoval(await createBatch([pushToken], Date.now() - 7 * millisecondsInHour));

    expect(await listPushes(pushToken)).toEqual([]);
  });

  it('removes a token whose ticket reports DeviceNotRegistered', async () => {
    await waitForBatchRemoval(await createBatch([createPushToken('unregistered')]));

    expect(await listDocuments('devices', { memberId: team.report.id })).toMatchObject([{ pushToken: null }]);
  });
});

describe('receipts', () => {
  async function checkReceiptForTicket(pushToken: string, ageInMinutes: number) {
    await waitForBatchRemoval(await createBatch([pushToken]));
    const [ticket] = await listDocuments('pushTickets', { pushToken });
    const createdAt = new Date(Date.now() - ageInMinutes * millisecondsInMinute);
    await adminFirestore.doc(`pushTickets/${ticket?.id}`).update({ createdAt });
    await checkPushReceipts.run(Date.now());
  }

  it.each([
    ['removes a token whose receipt reports DeviceNotRegistered', 'uninstalled', 0],
    ['keeps a token whose receipt is ok', 'valid', 1],
  ] as const)('%s', async (_, behaviour, expectedDeviceCount) => {
    const pushToken = createPushToken(behaviour);

    await checkReceiptForTicket(pushToken, 16);

    expect(await listDocuments('devices', { pushToken })).toHaveLength(expectedDeviceCount);
  });

  it.each([
    ['deletes a ticket once its receipt is read', 'valid', 16, 0],
    ['keeps a ticket for its first 15 minutes', 'valid', 10, 1],
    ['keeps a ticket whose receipt is not available yet', 'delayed', 16, 1],
    ['deletes a ticket without a receipt after a day', 'delayed', 25 * 60, 0],
  ] as const)('%s', async (_, behaviour, ageInMinutes, expectedTicketCount) => {
    const pushToken = createPushToken(behaviour);

    await checkReceiptForTicket(pushToken, ageInMinutes);

    expect(await listDocuments('pushTickets', { pushToken })).toHaveLength(expectedTicketCount);
  });
});

// Last in the file: an unresponsive request occupies the emulator's worker until its timeout.
describe('the write behind a push', () => {
  it.each<PushTokenBehaviour>(['unavailable', 'unresponsive'])(
    'completes the write while the push service is %s',
    async (behaviour) => {
      const feedback = await createFeedbackFixture(team.colleague, team.report);
      await createDeviceFixture(team.colleague, createPushToken(behaviour));

      await callFunction(team.report, replyToFeedbackContract, { feedbackId: feedback.id, body: 'Thanks' });

      expect(await listNotifications(team.colleague, 'feedback_replied')).toHaveLength(1);
    },
  );
});
