import { doc, serverTimestamp } from 'firebase/firestore';

import {
  getPrivateNoteId,
  MAX_PRIVATE_NOTE_LENGTH,
  privateNoteSchema,
  type PrivateNote,
} from '@/domain/one-on-ones/private-note';
import { parseDocument } from '@/domain/validation/parse-document';
import { commitWrite } from '@/lib/firestore/direct-writes';
import type { MemberContext } from '@/lib/session/member-context';

import {
  hasUnsentBody,
  readPrivateNoteDraft,
  rebasePrivateNoteDraft,
  writePrivateNoteDraft,
} from './private-note-drafts';
import { recordServerPrivateNote } from './server-copies';

/** Writes `body` unless the server's version differs from `baseVersion`. Returns the server's note. */
function compareAndSetBody(
  { firestore, orgId, memberId }: MemberContext,
  noteId: string,
  baseVersion: number,
  body: string,
): Promise<PrivateNote> {
  const reference = doc(firestore, 'privateNotes', getPrivateNoteId(noteId, memberId));
  return commitWrite(firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedNote = snapshot.exists() ? parseDocument(snapshot, privateNoteSchema) : null;
    if (storedNote && storedNote.version !== baseVersion) return storedNote;

    const fields = { orgId, noteId, authorId: memberId, body, version: (storedNote?.version ?? 0) + 1 };
    transaction.set(reference, { ...fields, updatedAt: serverTimestamp() });
    return { ...fields, id: reference.id };
  });
}

/** Resolves when the server has the draft. A body over the limit stays on the device until it is shortened. */
export async function syncPrivateNote(context: MemberContext, noteId: string): Promise<void> {
  for (;;) {
    const draft = readPrivateNoteDraft(context, noteId);
    const body = draft.inFlightBody ?? draft.body;
    if (!hasUnsentBody(draft) || body.length > MAX_PRIVATE_NOTE_LENGTH) {
      return writePrivateNoteDraft(context, draft);
    }

    await writePrivateNoteDraft(context, { ...draft, inFlightBody: body });
    const note = await compareAndSetBody(context, noteId, draft.base.version, body);

    // The user may have typed meanwhile, and the listener may have delivered this or a later version.
    const currentDraft = readPrivateNoteDraft(context, noteId);
    const isRebased = currentDraft.inFlightBody === null;
    recordServerPrivateNote(context, note);
    await writePrivateNoteDraft(
      context,
      isRebased ? currentDraft : rebasePrivateNoteDraft(currentDraft, note),
    );
  }
}
