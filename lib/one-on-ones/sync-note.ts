import { RefusalError } from '@/domain/errors/refusal-error';
import { saveNoteContract, type SaveNoteResult } from '@/domain/one-on-ones/contracts';
import { createNoteContent, findExceededLimit, type Note, type NoteContent } from '@/domain/one-on-ones/note';
import { hasUnsentChanges, rebaseNoteDraft, type NoteDraft } from '@/domain/one-on-ones/note-draft';
import { createSchedule } from '@/domain/one-on-ones/schedule';
import { callFunction } from '@/lib/callables/call-function';
import type { MemberContext } from '@/lib/session/member-context';

import {
  applyNoteEdit,
  getNoteAliasKey,
  getNoteDraftKey,
  readNoteDraft,
  writeNoteDraft,
} from './note-drafts';
import { applyPrivateNoteEdit, getPrivateNoteDraftKey, readPrivateNoteDraft } from './private-note-drafts';
import { recordServerNote } from './server-copies';

/** Returns the ancestor for which a merge gives `note` the time and the repeat of `content`, if it has neither. */
function getScheduleAncestor(content: NoteContent, note: Note): NoteContent {
  const hasSchedule = note.time !== null || note.repeat !== 'none';
  return {
    ...createNoteContent(hasSchedule ? content : createSchedule(note.meetingDate)),
    isSkipped: note.isSkipped,
  };
}

/** Moves a draft whose date another note holds into that note. Copies are stored before originals are removed. */
async function mergeDraftIntoNote(context: MemberContext, draft: NoteDraft, note: Note): Promise<void> {
  const { storage } = context;
  const { noteId, base, content } = draft;
  // A tombstone exists on the server and keeps its own private notes. A new note is replaced altogether.
  const isNewNote = base === null;
  const privateBody = isNewNote ? readPrivateNoteDraft(context, noteId).body : '';

  // Started together, so that no edit can reach the old id between the copy and the alias.
  await Promise.all([
    applyNoteEdit(context, note.id, {
      before: isNewNote ? getScheduleAncestor(content, note) : null,
      after: content,
    }),
    privateBody && applyPrivateNoteEdit(context, note.id, { before: '', after: privateBody }),
    isNewNote && storage.write(getNoteAliasKey(noteId), note.id),
  ]);
  if (isNewNote) await storage.remove(getPrivateNoteDraftKey(noteId));
  await storage.remove(getNoteDraftKey(noteId));
}

async function applySaveResult(
  context: MemberContext,
  noteId: string,
  mutationId: string,
  { outcome, note }: SaveNoteResult,
): Promise<void> {
  // The user may have edited meanwhile, and the listener may have delivered this or a later version.
  const draft = readNoteDraft(context, noteId);
  recordServerNote(context, note);
  if (draft?.inFlight?.mutationId !== mutationId) return;
  if (outcome !== 'date_taken') return writeNoteDraft(context, rebaseNoteDraft(draft, note));

  const isDateUnchanged = draft.content.meetingDate === note.meetingDate && !draft.content.isDeleted;
  const isMove = draft.base !== null && !draft.base.isDeleted;
  if (isDateUnchanged && !isMove) return mergeDraftIntoNote(context, draft, note);

  await writeNoteDraft(context, { ...draft, inFlight: null });
  if (isDateUnchanged)
    throw new RefusalError('meeting_date_taken', `Note ${note.id} has the date of ${noteId}`);
}

async function sendDraft(context: MemberContext, draft: NoteDraft): Promise<void> {
  const { noteId, base, content, withdrawnItems } = draft;
  const inFlight = draft.inFlight ?? { mutationId: context.createClientId(), content };
  const exceededLimit = findExceededLimit(inFlight.content.agenda);
  if (exceededLimit) throw new RefusalError(exceededLimit, `The agenda of note ${noteId} exceeds a limit`);

  // Stored first: after a restart, only this mutationId distinguishes the device's own save from another's.
  await writeNoteDraft(context, { ...draft, inFlight });
  const input = { noteId, baseVersion: base?.version ?? 0, withdrawnItems, ...inFlight };
  const result = await callFunction(context, saveNoteContract, input);
  await applySaveResult(context, noteId, inFlight.mutationId, result);
}

/** Resolves when the server has the draft or has refused it. A refusal is recorded on the draft. */
export async function syncNote(context: MemberContext, noteId: string): Promise<void> {
  try {
    while (context.storage.read(getNoteDraftKey(noteId))) {
      const draft = readNoteDraft(context, noteId);
      if (draft) await (hasUnsentChanges(draft) ? sendDraft(context, draft) : writeNoteDraft(context, draft));
    }
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    const draft = readNoteDraft(context, noteId);
    if (draft) await writeNoteDraft(context, { ...draft, refusal: error.reasonCode });
  }
}
