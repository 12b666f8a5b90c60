import * as z from 'zod/mini';

import { mergePrivateNoteBodies, type PrivateNote } from '@/domain/one-on-ones/private-note';
import { toWellFormed } from '@/domain/text/to-well-formed';
import type { MemberContext } from '@/lib/session/member-context';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

import { readServerPrivateNote } from './server-copies';

const NAME_PREFIX = 'private-note/';

const bodySchema = z.string().check(z.overwrite(toWellFormed));

const privateNoteDraftSchema = z.object({
  noteId: z.string(),
  /** The server version that `body` derives from; version 0 when this device has seen none. */
  base: z.object({ version: z.number(), body: z.string() }),
  body: bodySchema,
  /** The body of a save whose outcome is unknown. */
  inFlightBody: z.nullable(bodySchema),
});

export type PrivateNoteDraft = z.infer<typeof privateNoteDraftSchema>;

export interface PrivateNoteEdit {
  before: string;
  after: string;
  /** The base to use when the stored copy was removed, as after a session expiry. */
  lastKnownBase?: PrivateNoteDraft['base'];
}

const EMPTY_BASE = { version: 0, body: '' };

export function getPrivateNoteDraftKey(noteId: string): StorageKey<PrivateNoteDraft> {
  return { area: 'draft', name: `${NAME_PREFIX}${noteId}`, schema: privateNoteDraftSchema };
}

export function listPrivateDraftNoteIds(storage: MemberStorage): string[] {
  return storage
    .listNames('draft')
    .filter((name) => name.startsWith(NAME_PREFIX))
    .map((name) => name.slice(NAME_PREFIX.length));
}

export function rebasePrivateNoteDraft(
  draft: PrivateNoteDraft,
  { version, body }: Pick<PrivateNote, 'version' | 'body'>,
): PrivateNoteDraft {
  const ancestor = body === draft.inFlightBody ? body : draft.base.body;
  return {
    noteId: draft.noteId,
    base: { version, body },
    body: mergePrivateNoteBodies(ancestor, draft.body, body),
    inFlightBody: null,
  };
}

/** Returns the local view of the private note: its newest server version with any unsent changes. */
export function readPrivateNoteDraft(
  context: MemberContext,
  noteId: string,
  lastKnownBase = EMPTY_BASE,
): PrivateNoteDraft {
  const cleanDraft = { noteId, base: lastKnownBase, body: lastKnownBase.body, inFlightBody: null };
  const draft = context.storage.read(getPrivateNoteDraftKey(noteId)) ?? cleanDraft;
  const note = readServerPrivateNote(context, noteId);
  return note && note.version > draft.base.version ? rebasePrivateNoteDraft(draft, note) : draft;
}

export function hasUnsentBody({ base, body, inFlightBody }: PrivateNoteDraft): boolean {
  return inFlightBody !== null || body !== base.body;
}

export function writePrivateNoteDraft({ storage }: MemberContext, draft: PrivateNoteDraft): Promise<void> {
  const key = getPrivateNoteDraftKey(draft.noteId);
  return hasUnsentBody(draft) ? storage.write(key, draft) : storage.remove(key);
}

/** Applies the difference between `before` and `after` to the private note. */
export function applyPrivateNoteEdit(
  context: MemberContext,
  noteId: string,
  { before, after, lastKnownBase }: PrivateNoteEdit,
): Promise<void> {
  const draft = readPrivateNoteDraft(context, noteId, lastKnownBase);
  return writePrivateNoteDraft(context, {
    ...draft,
    body: mergePrivateNoteBodies(before, after, draft.body),
  });
}
