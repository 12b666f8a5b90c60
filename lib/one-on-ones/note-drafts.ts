import * as z from 'zod/mini';

import type { Note, NoteContent } from '@/domain/one-on-ones/note';
import {
  createNoteDraft,
  hasUnsentChanges,
  mergeNoteContent,
  noteDraftSchema,
  rebaseNoteDraft,
  type NoteDraft,
} from '@/domain/one-on-ones/note-draft';
import type { MemberContext } from '@/lib/session/member-context';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

import { readServerNote } from './server-copies';

const NAME_PREFIX = 'note/';

export function getNoteDraftKey(noteId: string): StorageKey<NoteDraft> {
  return { area: 'draft', name: `${NAME_PREFIX}${noteId}`, schema: noteDraftSchema };
}

/** Holds the id of the note into which `noteId` was merged, because both were created for one date. */
export function getNoteAliasKey(noteId: string): StorageKey<string> {
  return { area: 'setting', name: `note-alias/${noteId}`, schema: z.string() };
}

export function resolveNoteId(storage: MemberStorage, noteId: string): string {
  return storage.read(getNoteAliasKey(noteId)) ?? noteId;
}

/** Returns the drafts as they are stored, without rebasing them. */
export function listNoteDrafts(storage: MemberStorage): NoteDraft[] {
  return storage
    .listNames('draft')
    .filter((name) => name.startsWith(NAME_PREFIX))
    .sort()
    .flatMap((name) => storage.read(getNoteDraftKey(name.slice(NAME_PREFIX.length))) ?? []);
}

/** Returns the local view of the note: its newest server version with any unsent changes. */
export function readNoteDraft(context: MemberContext, noteId: string): NoteDraft | undefined {
  const draft = context.storage.read(getNoteDraftKey(noteId));
  const note = readServerNote(context, noteId);
  if (!draft) return note && createNoteDraft(noteId, note, note);
  return note && note.version > (draft.base?.version ?? 0) ? rebaseNoteDraft(draft, note) : draft;
}

/** Removes the entry of a draft that the server already has, because sign-out warns about every entry. */
export function writeNoteDraft({ storage }: MemberContext, draft: NoteDraft): Promise<void> {
  const key = getNoteDraftKey(draft.noteId);
  return hasUnsentChanges(draft) ? storage.write(key, draft) : storage.remove(key);
}

export interface NoteEdit {
  /** Null when `after` creates the note. */
  before: NoteContent | null;
  after: NoteContent;
  /** The base to use when the stored copy was removed, as after a session expiry. */
  lastKnownNote?: Note | null;
}

/** Applies the difference between `before` and `after` to the note, which may have changed since `before`. */
export function applyNoteEdit(
  context: MemberContext,
  noteId: string,
  { before, after, lastKnownNote = null }: NoteEdit,
): Promise<void> {
  const draft =
    readNoteDraft(context, noteId) ??
    createNoteDraft(noteId, lastKnownNote, lastKnownNote ?? before ?? after);
  const content = mergeNoteContent(before, after, draft.content);
  return writeNoteDraft(context, { ...draft, content, refusal: null });
}
