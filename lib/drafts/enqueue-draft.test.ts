import * as z from 'zod/mini';

import { MemberStorage } from '@/lib/storage/member-storage';
import { createMemoryStorage } from '@/tests/support/device/memory-storage';

import { enqueueFormDraft, findEnqueuedItemId, removeEnqueuedDrafts } from './enqueue-draft';
import { readFormDraft, writeFormDraft } from './form-draft';

const draftKey = { area: 'draft', name: 'feedback/', schema: z.object({ body: z.string() }) } as const;

let disk;

async function launchApp() {
  const launch = new AbortController();
  return {
    storage: await MemberStorage.open(createMemoryStorage(disk, launch.signal), 'ada'),
    createClientId: () => crypto.randomUUID(),
    crashReporter: { reportError: jest.fn() },
    kill: () => launch.abort(),
  };
}

/** Resolves to the id of the enqueued item. */
async function submitDraft(app, onEnqueue = () => undefined) {
  const itemId = findEnqueuedItemId(app.storage, draftKey.name) ?? app.createClientId();
  await enqueueFormDraft(app, { draftKey, itemId, enqueue: async () => onEnqueue() });
  return itemId;
}

async function killAfterEnqueue() {
  const killedApp = await launchApp();
  const itemId = await submitDraft(killedApp, killedApp.kill);
  return { itemId, app: await launchApp() };
}

beforeEach(() => {
  const entries = new Map([['peerlight/v1/members/ada/draft/feedback/', '{"body":"Well done"}']]);
  disk = { entries, isWriteFailing: false };
});

it('opens a draft that holds only the form’s values', async () => {
  const { storage } = await launchApp();

  await removeEnqueuedDrafts(storage, [{ id: 'other', refusal: null }]);

  expect(readFormDraft(storage, draftKey).values).toEqual({ body: 'Well done' });
});

it('removes the draft once its item is enqueued', async () => {
  await submitDraft(await launchApp());

  expect(disk.entries.size).toBe(0);
});

it('reuses the item’s id when a draft that outlived its submission is sent again', async () => {
  const { itemId, app } = await killAfterEnqueue();

  expect(await submitDraft(app)).toBe(itemId);
});

it('gives an edited draft a new id, because the earlier item may be delivered', async () => {
  const { itemId, app } = await killAfterEnqueue();
  await writeFormDraft(app.storage, draftKey, { values: { body: 'Something else' } });

  expect(await submitDraft(app)).not.toBe(itemId);
});

it('keeps the id of a failed submission out of the form’s values', async () => {
  const app = await launchApp();
  disk.isWriteFailing = true;

  await expect(submitDraft(app)).rejects.toThrow('disk is full');

  expect(readFormDraft(app.storage, draftKey).values).toEqual({ body: 'Well done' });
});

it.each([
  ['removes a draft whose item is pending', null, []],
  ['keeps an edit that has not replaced its refused item', 'recipient_unavailable', [draftKey.name]],
])('%s', async (_description, refusal, expectedNames) => {
  const { itemId, app } = await killAfterEnqueue();

  await removeEnqueuedDrafts(app.storage, [{ id: itemId, refusal }]);

  expect(app.storage.listNames('draft')).toEqual(expectedNames);
});
