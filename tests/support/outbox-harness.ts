import * as z from 'zod/mini';

import { MemberStorage } from '@/lib/storage/member-storage';
import { Outbox } from '@/stores/outbox';

import { createMemoryStorage } from './device/memory-storage';

export const NETWORK_ERROR = { code: 'unavailable' };

/** An outbox with one mock operation and no backend. It needs Jest's fake timers. */
export function createOutboxHarness() {
  const disk = { entries: new Map(), isWriteFailing: false };
  const send = jest.fn().mockResolvedValue(undefined);
  const reportError = jest.fn();
  const operation = {
    kind: 'test',
    payloadSchema: z.string(),
    describe: () => null,
    // The payload "goal:first" depends on the key "goal".
    getDependencyKey: ({ id, payload }) => (payload.includes(':') ? payload.split(':')[0] : id),
    send,
  };

  async function openOutbox() {
    const storage = await MemberStorage.open(createMemoryStorage(disk, new AbortController().signal), 'ada');
    const context = {
      memberId: 'ada',
      storage,
      auth: { authStateReady: async () => undefined, currentUser: { uid: 'ada' } },
      createClientId: () => crypto.randomUUID(),
      crashReporter: { reportError },
    };
    return new Outbox(context, [operation]);
  }

  return {
    disk,
    send,
    reportError,
    operation,
    openOutbox,
    getSentPayloads: () => send.mock.calls.map(([, item]) => item.payload),
  };
}

export async function resumeOutbox(outbox: Outbox, elapsedMs = 0) {
  outbox.resume();
  await jest.advanceTimersByTimeAsync(elapsedMs);
}
