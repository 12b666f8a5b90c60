import * as z from 'zod/mini';

import type { OutboxItem } from '@/lib/outbox/outbox-operation';
import type { MemberContext } from '@/lib/session/member-context';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

import { readFormDraft, writeFormDraft } from './form-draft';

/** Submitting adds this field to a draft. The next edit stores the form's values alone, which drops it. */
const submittedDraftSchema = z.object({ itemId: z.string() });

interface DraftSubmission<Values> {
  draftKey: StorageKey<Values>;
  itemId: string;
  enqueue: () => Promise<unknown>;
}

/** Returns the id under which the draft `name` may already be in the outbox. */
export function findEnqueuedItemId(storage: MemberStorage, name: string): string | undefined {
  return storage.readUncached({ area: 'draft', name, schema: submittedDraftSchema })?.itemId;
}

/**
 * Replaces a form's draft with an outbox item. The device cannot do both in one write, so the draft
 * stores the item's id first: a draft that outlives its submission can only become the same item again.
 */
export async function enqueueFormDraft<Values extends object>(
  { storage, crashReporter }: MemberContext,
  { draftKey, itemId, enqueue }: DraftSubmission<Values>,
): Promise<void> {
  const draft = readFormDraft(storage, draftKey);
  if (draft) await writeFormDraft(storage, draftKey, { ...draft, itemId });

  await enqueue();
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
    const itemId = findEnqueuedItemId(storage, name);
    return pendingItems.some(({ id }) => id === itemId);
  });
  await Promise.all(enqueuedNames.map((name) => storage.remove({ area: 'draft', name })));
}
