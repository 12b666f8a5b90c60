import { MAX_SENT_ITEM_COUNT, SEND_WINDOW_MS } from '@/domain/feedback/send-quota';
import { requestFeedbackOperation } from '@/lib/feedback-requests/feedback-request-operations';
import { sendFeedbackOperation } from '@/lib/feedback/feedback-operations';
import { sendRecognitionOperation } from '@/lib/recognition/recognition-operations';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { createSendQuotaFixture } from '@/tests/support/feedback-fixtures';
import { launchHeadlessAppAsMember } from '@/tests/support/headless-app';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team, device, outbox;
beforeEach(async () => {
  team = await createTeamFixture();
  ({
    device,
    session: { outbox },
  } = await launchHeadlessAppAsMember(team.colleague));
});

const getItems = () => outbox.store.getState().items;
const waitUntilSettled = () => waitUntil(() => getItems().every(({ refusal }) => refusal !== null));

describe.each([
  [
    'feedback',
    sendFeedbackOperation,
    (id) => ({ toId: id, body: 'Text', tone: 'praise', visibility: 'recipient', requestId: null }),
  ],
  [
    'recognition',
    sendRecognitionOperation,
    (id) => ({ recipientIds: [id], message: 'Text', valueTag: null }),
  ],
  ['feedbackRequests', requestFeedbackOperation, (id) => ({ responderIds: [id], topic: 'Text' })],
])('%s', (collectionName, operation, createPayload) => {
  const enqueueItem = () => outbox.enqueue(operation, createPayload(team.report.id));
  const listDeliveredItems = () => listDocuments(collectionName, { orgId: team.organisation.id });

  it('is delivered up to the limit, and then kept with the reason', async () => {
    await createSendQuotaFixture(team.colleague, { itemCount: MAX_SENT_ITEM_COUNT - 1 });

    await enqueueItem();
    await enqueueItem();
    await waitUntilSettled();

    expect(await listDeliveredItems()).toHaveLength(1);
    expect(getItems()).toMatchObject([
      { payload: createPayload(team.report.id), refusal: 'send_limit_reached' },
    ]);
  });

  it('is delivered by a retry in the next window', async () => {
    await createSendQuotaFixture(team.colleague);
    const id = await enqueueItem();
    await waitUntilSettled();
    await createSendQuotaFixture(team.colleague, { windowStartedAt: Date.now() - SEND_WINDOW_MS - 1000 });

    await outbox.retry(id);
    await waitUntilSettled();

    expect(await listDeliveredItems()).toHaveLength(1);
  });

  it('counts once when its response is lost', async () => {
    void device.dropNextResponse(
      ({ service, operation: name }) => service === 'functions' || name === 'commit',
    );

    await enqueueItem();
    await waitUntil(() => getItems().length === 0);

    expect(await readDocument(`sendQuotas/${team.colleague.id}`)).toMatchObject({ itemCount: 1 });
  });
});
