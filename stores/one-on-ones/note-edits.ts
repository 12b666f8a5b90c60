import { RefusalError } from '@/domain/errors/refusal-error';
import { createUnloadedNote, type MeetingSummary } from '@/domain/one-on-ones/create-note';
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

export async function scheduleMeeting(
  session: NoteSession,
  pairId: string,
  schedule: Schedule,
): Promise<MeetingSummary> {
  const noteId = createNoteId(pairId, session.createClientId());
  await editNote(session, noteId, { before: null, after: createNoteContent(schedule) });
  recordMissingPrivateNote(session, noteId);
  return { ...schedule, noteId, isSkipped: false };
}

/** Edits a meeting without opening its editor. It works without a stored copy of the note. */
export async function updateMeeting(
  session: NoteSession,
  meeting: MeetingSummary,
  getChanges: (content: NoteContent) => Partial<NoteContent>,
): Promise<void> {
  const noteId = resolveNoteId(session.storage, meeting.noteId);
  const lastKnownNote = createUnloadedNote({ ...meeting, noteId }, session.orgId);
  const before = readNoteDraft(session, noteId)?.content ?? lastKnownNote;
  await editNote(session, noteId, { before, after: { ...before, ...getChanges(before) }, lastKnownNote });
}

/** Adds nothing when the agenda already has `text` or `itemId`. */
export function appendAgendaItem(
  session: NoteSession,
  meeting: MeetingSummary,
  text: string,
  itemId: string = session.createClientId(),
): Promise<void> {
  return updateMeeting(session, meeting, ({ agenda }) => {
    if (agenda.some((item) => item.id === itemId || (item.text === text && !item.done))) return {};
    if (agenda.length >= MAX_AGENDA_ITEM_COUNT) {
      throw new RefusalError('agenda_too_long', `Note ${meeting.noteId} has ${agenda.length} agenda items`);
    }
    return { agenda: [...agenda, createNewItem(itemId, text, session.memberId)] };
  });
}

export function discardNoteDraft({ storage }: NoteSession, noteId: string): Promise<void> {
  return storage.remove(getNoteDraftKey(resolveNoteId(storage, noteId)));
}
