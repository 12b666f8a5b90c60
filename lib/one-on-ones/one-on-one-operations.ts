import * as z from 'zod/mini';

import type { NoteDraft } from '@/domain/one-on-ones/note-draft';
import { parsePair } from '@/domain/one-on-ones/pair';
import type { OutboxOperation } from '@/lib/outbox/outbox-operation';
import type { MemberStorage } from '@/lib/storage/member-storage';

import { getNoteDraftKey, listNoteDrafts } from './note-drafts';
import { listPrivateDraftNoteIds } from './private-note-drafts';
import { syncNote } from './sync-note';
import { syncPrivateNote } from './sync-private-note';

/** Existing notes go first, because moving or deleting one may free the date of a new one. */
function findNextDraft(
  storage: MemberStorage,
  pairId: string,
  refusedIds: ReadonlySet<string>,
): NoteDraft | undefined {
  const drafts = listNoteDrafts(storage).filter(
    ({ noteId }) => parsePair(noteId).id === pairId && !refusedIds.has(noteId),
  );
  return drafts.find(({ base }) => base !== null) ?? drafts[0];
}

/** Sends every draft of one pair. The payload holds no text, so any number of autosaves is one item. */
export const syncPairOperation: OutboxOperation<{ pairId: string }> = {
  kind: 'sync_one_on_one',
  payloadSchema: z.object({ pairId: z.string() }),
  describe: () => ({ label: 'Your 1:1 update', isSyncMarker: true }),
  async send(context, { payload: { pairId } }) {
    const { storage } = context;
    const refusedIds = new Set<string>();

    // Listed again after each note, because a merge creates a draft of the note that it merges into.
    let draft = findNextDraft(storage, pairId, refusedIds);
    while (draft) {
      await syncNote(context, draft.noteId);
      if (storage.read(getNoteDraftKey(draft.noteId))?.refusal) refusedIds.add(draft.noteId);
      draft = findNextDraft(storage, pairId, refusedIds);
    }
    for (const noteId of listPrivateDraftNoteIds(storage)) {
      if (parsePair(noteId).id === pairId) await syncPrivateNote(context, noteId);
    }
  },
};

export function getSyncItemId(pairId: string): string {
  return `one-on-one_${pairId}`;
}
