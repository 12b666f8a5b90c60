import { RefusalError } from '@/domain/errors/refusal-error';
import type { Meeting } from '@/domain/one-on-ones/meeting';
import {
  createNewItem,
  createNoteContent,
  MAX_AGENDA_ITEM_COUNT,
  type NoteContent,
} from '@/domain/one-on-ones/note';
import { createNoteId, parsePair } from '@/domain/one-on-ones/pair';
import type { Schedule } from '@/domain/one-on-ones/schedule';
import {
  applyNoteEdit,
  getNoteDraftKey,
  listNoteDrafts,
  readNoteDraft,
  resolveNoteId,
  type NoteEdit,
} from '@/lib/one-on-ones/note-drafts';
import { getSyncItemId, syncPairOperation } from '@/lib/one-on-ones/one-on-one-operations';
import {
  applyPrivateNoteEdit,
  listPrivateDraftNoteIds,
  type PrivateNoteEdit,
} from '@/lib/one-on-ones/private-note-drafts';
import { recordMissingPrivateNote } from '@/lib/one-on-ones/server-copies';
import type { MemberContext } from '@/lib/session/member-context';
import type { Outbox } from '@/stores/outbox';

export type NoteSession = MemberContext & { outbox: Outbox };

/** `id` is a pair id or a note id. */
export async function requestPairSync({ outbox }: NoteSession, id: string): Promise<void> {
  const pairId = parsePair(id).id;
  await outbox.enqueue(syncPairOperation, { pairId }, getSyncItemId(pairId));
}

/** A draft has no outbox item if it was refused, or if the app was killed between the two writes. */
export async function resumeNoteSync(session: NoteSession): Promise<void> {
  const { storage } = session;
  const noteIds = [
    ...listNoteDrafts(storage).map(({ noteId }) => noteId),
    ...listPrivateDraftNoteIds(storage),
  ];
  const pairIds = new Set(noteIds.map((noteId) => parsePair(noteId).id));
  await Promise.all([...pairIds].map((pairId) => requestPairSync(session, pairId)));
}

/** Resolves once `edit` is stored on the device and queued. */
export async function editNote(session: NoteSession, noteId: string, edit: NoteEdit): Promise<void> {
  await applyNoteEdit(session, resolveNoteId(session.storage, noteId), edit);
  await requestPairSync(session, noteId);
}

export async function editPrivateNote(
  session: NoteSession,
  noteId: string,
  edit: PrivateNoteEdit,
): Promise<void> {
  await applyPrivateNoteEdit(session, resolveNoteId(session.storage, noteId), edit);
  await requestPairSync(session, noteId);
}

/** Resolves to the id of the new note. */
export async function scheduleMeeting(
  session: NoteSession,
  pairId: string,
  schedule: Schedule,
): Promise<string> {
  const noteId = createNoteId(pairId, session.createClientId());
  await editNote(session, noteId, { before: null, after: createNoteContent(schedule) });
  recordMissingPrivateNote(session, noteId);
  return noteId;
}

/** Changes a note that the device has stored, without opening its editor. */
export async function updateMeeting(
  session: NoteSession,
  noteId: string,
  changes: Partial<Omit<NoteContent, 'agenda'>>,
): Promise<void> {
  const before = readNoteDraft(session, resolveNoteId(session.storage, noteId))?.content;
  if (!before) throw new RefusalError('meeting_not_loaded', `The device has no copy of note ${noteId}`);
  await editNote(session, noteId, { before, after: { ...before, ...changes } });
}

/** Works without a stored copy of the note, and adds nothing when the agenda already has `text` or `itemId`. */
export async function appendAgendaItem(
  session: NoteSession,
  meeting: Schedule & Pick<Meeting, 'noteId'>,
  text: string,
  itemId: string = session.createClientId(),
): Promise<void> {
  const { noteId } = meeting;
  const draft = readNoteDraft(session, resolveNoteId(session.storage, noteId));
  const before = draft?.content ?? createNoteContent(meeting);
  if (before.agenda.some((item) => item.id === itemId || (item.text === text && !item.done))) {
    return editNote(session, noteId, { before, after: before });
  }
  if (before.agenda.length >= MAX_AGENDA_ITEM_COUNT) {
    throw new RefusalError('agenda_too_long', `Note ${noteId} has ${before.agenda.length} agenda items`);
  }
  const item = createNewItem(itemId, text, session.memberId);
  await editNote(session, noteId, { before, after: { ...before, agenda: [...before.agenda, item] } });
}

export function discardNoteDraft({ storage }: NoteSession, noteId: string): Promise<void> {
  return storage.remove(getNoteDraftKey(resolveNoteId(storage, noteId)));
}
