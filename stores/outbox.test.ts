import { RefusalError } from '@/domain/errors/refusal-error';
import { getEditDraftName } from '@/lib/outbox/edit-draft';
import { createOutboxHarness, NETWORK_ERROR, resumeOutbox } from '@/tests/support/outbox-harness';

let disk, send, operation, openOutbox, getSentPayloads;

function deferNextSend() {
  let resolveSend;
  send.mockReturnValueOnce(new Promise((resolve) => (resolveSend = resolve)));
  return resolveSend;
}

beforeEach(() => {
  jest.useFakeTimers();
  ({ disk, send, operation, openOutbox, getSentPayloads } = createOutboxHarness());
});
afterEach(() => jest.useRealTimers());

it('sends items in order after a restart', async () => {
  const outbox = await openOutbox();
  await outbox.enqueue(operation, 'first', 'z');
  await outbox.enqueue(operation, 'second', 'a');

  await resumeOutbox(await openOutbox());

  expect(getSentPayloads()).toEqual(['first', 'second']);
});

it('rejects an item that the device cannot store', async () => {
  const outbox = await openOutbox();
  disk.isWriteFailing = true;

  await expect(outbox.enqueue(operation, 'text')).rejects.toThrow();
  expect(outbox.store.getState().items).toEqual([]);
});

it('retries at least every 30 seconds without dropping the item', async () => {
  send.mockRejectedValue(NETWORK_ERROR);
  const outbox = await openOutbox();
  await outbox.enqueue(operation, 'text');
  await resumeOutbox(outbox, 3_600_000);

  send.mockClear();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getSentPayloads()).toEqual(['text']);
});

it('keeps a refused item with its reason and sends the next one', async () => {
  send.mockRejectedValueOnce(new RefusalError('recipient_unavailable', 'refused'));
  const outbox = await openOutbox();
  await outbox.enqueue(operation, 'refused');
  await outbox.enqueue(operation, 'next');

  await resumeOutbox(outbox);

  expect((await openOutbox()).store.getState().items).toMatchObject([
    { payload: 'refused', refusal: 'recipient_unavailable' },
  ]);
});

it('keeps an item pending when its sender is refused as inactive', async () => {
  send.mockRejectedValueOnce(new RefusalError('member_inactive', 'refused'));
  const outbox = await openOutbox();
  await outbox.enqueue(operation, 'text');

  await resumeOutbox(outbox);

  expect((await openOutbox()).store.getState().items).toMatchObject([{ payload: 'text', refusal: null }]);
});

it('sends a replacement that was queued during the send of its predecessor', async () => {
  const resolveSend = deferNextSend();
  const outbox = await openOutbox();
  await outbox.enqueue(operation, 'old', 'note');
  await resumeOutbox(outbox);

  await outbox.enqueue(operation, 'new', 'note');
  resolveSend();
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentPayloads()).toEqual(['old', 'new']);
});

it('never sends a discarded item', async () => {
  const outbox = await openOutbox();
  await outbox.discard(await outbox.enqueue(operation, 'text'));

  await resumeOutbox(outbox);

  expect(send).not.toHaveBeenCalled();
});

it('keeps an item that the device could not remove, so that its discard can be repeated', async () => {
  const outbox = await openOutbox();
  const id = await outbox.enqueue(operation, 'text');
  jest.spyOn(disk.entries, 'delete').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  await expect(outbox.discard(id)).rejects.toThrow('disk is full');

  await outbox.discard(id);

  expect((await openOutbox()).store.getState().items).toEqual([]);
});

it('does not send an item while it is being discarded', async () => {
  const outbox = await openOutbox();
  const discard = outbox.discard(await outbox.enqueue(operation, 'text'));

  await resumeOutbox(outbox);
  await discard;

  expect(send).not.toHaveBeenCalled();
});

it('does not retry a refused item whose edit is unfinished', async () => {
  send.mockRejectedValueOnce(new RefusalError('send_limit_reached', 'refused'));
  const firstOutbox = await openOutbox();
  const id = await firstOutbox.enqueue(operation, 'original');
  await resumeOutbox(firstOutbox);
  disk.entries.set(`peerlight/v1/members/ada/draft/${getEditDraftName(id)}`, '"edited"');
  const outbox = await openOutbox();

  await outbox.retry(id);

  expect(outbox.store.getState().items).toMatchObject([{ refusal: 'send_limit_reached' }]);
});

it('reports that an item was delivered before it could be discarded', async () => {
  const resolveSend = deferNextSend();
  const outbox = await openOutbox();
  const id = await outbox.enqueue(operation, 'text');
  await resumeOutbox(outbox);

  const discard = outbox.discard(id);
  resolveSend();

  expect(await discard).toBe(false);
});

it('loads the other items when one stored entry is unreadable', async () => {
  await (await openOutbox()).enqueue(operation, 'intact');
  disk.entries.set('peerlight/v1/members/ada/outbox/broken', '{"id":');

  await resumeOutbox(await openOutbox());

  expect(getSentPayloads()).toEqual(['intact']);
});
