import * as z from 'zod/mini';

import type { MemberContext } from '@/lib/session/member-context';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

import type { OutboxItem } from './outbox-operation';

/** Submitting adds this field to a draft. The next edit stores the form's values alone, which drops it. */
const submittedDraftSchema = z.object({ itemId: z.string() });

export interface DraftSubmission<Values> {
  draftKey: StorageKey<Values>;
  /** The id that the item must have. By default it is the id of an earlier submission, or a new one. */
  itemId?: string;
  enqueue: (itemId: string) => Promise<unknown>;
}

function findSubmittedItemId(storage: MemberStorage, name: string): string | undefined {
  return storage.readUncached({ area: 'draft', name, schema: submittedDraftSchema })?.itemId;
}

/** Returns the form's values, without the `itemId` of an earlier submission. */
export function readFormDraft<Values>(
  storage: MemberStorage,
  draftKey: StorageKey<Values>,
): Values | undefined {
  return storage.readUncached(draftKey);
}

/**
 * Replaces a form's draft with an outbox item. The device cannot do both in one write, so the draft
 * stores the item's id first: a draft that outlives its submission can only become the same item again.
 */
export async function submitFormDraft<Values extends object>(
  { storage, createClientId, crashReporter }: MemberContext,
  { draftKey, itemId: requiredItemId, enqueue }: DraftSubmission<Values>,
): Promise<void> {
  const itemId = requiredItemId ?? findSubmittedItemId(storage, draftKey.name) ?? createClientId();
  const values = readFormDraft(storage, draftKey);
  if (values) await storage.write(draftKey, { ...values, itemId });

  await enqueue(itemId);
  storage.remove(draftKey).catch(crashReporter.reportError);
}

/** Completes each submission that a kill interrupted after its item was stored. */
export async function removeEnqueuedDrafts(
  storage: MemberStorage,
  items: readonly OutboxItem[],
): Promise<void> {
  // The draft of a refused item holds an edit that has not replaced that item yet.
  const pendingItems = items.filter(({ refusal }) => refusal === null);
  // This runs at every launch, and the search below parses each draft.
  if (pendingItems.length === 0) return;

  const enqueuedNames = storage.listNames('draft').filter((name) => {
    const itemId = findSubmittedItemId(storage, name);
    return pendingItems.some(({ id }) => id === itemId);
  });
  await Promise.all(enqueuedNames.map((name) => storage.remove({ area: 'draft', name })));
}
