import { RefusalError } from '@/domain/errors/refusal-error';
import { UnexplainedDenialError } from '@/lib/errors/unexplained-denial-error';
import { createOutboxHarness, NETWORK_ERROR, resumeOutbox } from '@/tests/support/outbox-harness';

const REFUSAL = new RefusalError('not_permitted', 'refused');

let disk, send, reportError, operation, openOutbox, getSentPayloads, outbox;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ disk, send, reportError, operation, openOutbox, getSentPayloads } = createOutboxHarness());
  outbox = await openOutbox();
});
afterEach(() => jest.useRealTimers());

const getAttemptStatus = (id) => outbox.store.getState().attemptStatusById[id];

function storeEntry(overrides) {
  const item = {
    id: 'old',
    kind: 'test',
    payload: 'text',
    createdAt: 1,
    sequence: 1,
    refusal: null,
    ...overrides,
  };
  disk.entries.set('peerlight/v1/members/ada/outbox/old', JSON.stringify(item));
}

describe('send order', () => {
  it('sends an independent item while an earlier one keeps failing', async () => {
    send.mockRejectedValueOnce(NETWORK_ERROR);
    await outbox.enqueue(operation, 'failing');
    await outbox.enqueue(operation, 'next');

    await resumeOutbox(outbox);

    expect(outbox.store.getState().deliveredItems).toMatchObject([{ payload: 'next' }]);
  });

  it('sends an independent item while an earlier request hangs', async () => {
    send.mockReturnValueOnce(new Promise(() => undefined));
    await outbox.enqueue(operation, 'hanging');
    await outbox.enqueue(operation, 'next');

    await resumeOutbox(outbox, 10_000);

    expect(getSentPayloads()).toEqual(['hanging', 'next']);
  });

  it('keeps the order of items with one dependency key across a failure', async () => {
    send.mockRejectedValueOnce(NETWORK_ERROR);
    await outbox.enqueue(operation, 'goal:first');
    await outbox.enqueue(operation, 'goal:second');

    await resumeOutbox(outbox, 1000);

    expect(getSentPayloads()).toEqual(['goal:first', 'goal:first', 'goal:second']);
  });

  it('holds a change until the refused item that creates its document is delivered', async () => {
    send.mockRejectedValueOnce(REFUSAL);
    await outbox.enqueue(operation, 'create', 'goal');
    await outbox.enqueue(operation, 'goal:check-in');
    await resumeOutbox(outbox);

    await outbox.retry('goal');
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentPayloads()).toEqual(['create', 'create', 'goal:check-in']);
  });

  it('sends a change that follows a refused change of the same document', async () => {
    send.mockRejectedValueOnce(REFUSAL);
    await outbox.enqueue(operation, 'goal:first');
    await outbox.enqueue(operation, 'goal:second');

    await resumeOutbox(outbox);

    expect(getSentPayloads()).toEqual(['goal:first', 'goal:second']);
  });
});

describe('attempt status', () => {
  it('is absent before the first attempt', async () => {
    expect(getAttemptStatus(await outbox.enqueue(operation, 'text'))).toBeUndefined();
  });

  it.each([
    [0, 'attempted'],
    [5000, 'stalled'],
  ])('after %i ms of failures is %s', async (elapsedMs, expectedStatus) => {
    send.mockRejectedValue(NETWORK_ERROR);
    const id = await outbox.enqueue(operation, 'text');

    await resumeOutbox(outbox, elapsedMs);

    expect(getAttemptStatus(id)).toBe(expectedStatus);
  });

  it('is attempted for an item that an earlier launch may have sent', async () => {
    const id = await outbox.enqueue(operation, 'text');

    outbox = await openOutbox();

    expect(getAttemptStatus(id)).toBe('attempted');
  });
});

describe('another release’s items', () => {
  it('rejects an operation that is not registered', async () => {
    await expect(outbox.enqueue({ ...operation, kind: 'unlisted' }, 'text')).rejects.toThrow('not listed');
  });

  it.each([
    ['an unknown kind', { kind: 'send_goal', payload: { title: 'Ship it' } }],
    ['a payload that fails its schema', { payload: { toId: 'Ravi1', body: 'Ship it', tone: 'praise' } }],
  ])('keeps the text of an item with %s, and never sends it', async (_description, overrides) => {
    storeEntry(overrides);
    outbox = await openOutbox();

    await resumeOutbox(outbox);

    expect(outbox.store.getState()).toMatchObject({
      unreadableItems: [{ id: 'old', text: 'Ship it' }],
      deliveredItems: [],
    });
  });

  it('removes an unreadable item when it is discarded', async () => {
    storeEntry({ kind: 'send_goal' });

    await (await openOutbox()).discard('old');

    expect(disk.entries.size).toBe(0);
  });

  it('keeps an item that was refused for an unknown reason', async () => {
    storeEntry({ refusal: 'goal_archived' });

    expect((await openOutbox()).store.getState().items).toMatchObject([{ refusal: 'unknown_reason' }]);
  });
});

describe('an unexplained denial', () => {
  const denial = new UnexplainedDenialError('denied');

  it('is not reported as a fault when the retry succeeds', async () => {
    send.mockRejectedValueOnce(denial);
    await outbox.enqueue(operation, 'text');

    await resumeOutbox(outbox, 1000);

    expect(reportError).not.toHaveBeenCalled();
  });

  it('is reported as a fault when it persists', async () => {
    send.mockRejectedValue(denial);
    await outbox.enqueue(operation, 'text');

    await resumeOutbox(outbox, 2000);

    expect(reportError).toHaveBeenCalledWith(denial);
  });
});
