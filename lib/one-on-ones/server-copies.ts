import * as z from 'zod/mini';

import type { Note } from '@/domain/one-on-ones/note';
import { parsePair } from '@/domain/one-on-ones/pair';
import { getPrivateNoteId, type PrivateNote } from '@/domain/one-on-ones/private-note';
import { createCacheStorageKey } from '@/lib/live-queries/cache-keys';
import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';
import type { StorageKey } from '@/lib/storage/member-storage';

import { createNoteQuery, createPairNotesQuery, createPrivateNoteQuery } from './one-on-one-queries';

type Versioned = Identified & { version: number };

function getListenerKey<Item extends Versioned>({ cacheKey, schema }: LiveQuery<Item>): StorageKey<Item[]> {
  return createCacheStorageKey(cacheKey, z.array(schema));
}

// A listener can lag behind a save's response, so responses have their own entries.
function getResponseKey<Item extends Versioned>(liveQuery: LiveQuery<Item>): StorageKey<Item[]> {
  const listenerKey = getListenerKey(liveQuery);
  return { ...listenerKey, name: `${listenerKey.name}/response` };
}

function readNewestCopy<Item extends Versioned>(
  { storage }: MemberContext,
  keys: readonly StorageKey<Item[]>[],
  id: string,
): Item | undefined {
  const copies = keys.flatMap((key) => storage.read(key)?.filter((item) => item.id === id) ?? []);
  return copies.sort((first, second) => second.version - first.version)[0];
}

/** Returns the newest server version of a note that this device has stored. */
export function readServerNote(context: MemberContext, noteId: string): Note | undefined {
  const noteQuery = createNoteQuery(context, noteId);
  const listKey = getListenerKey(createPairNotesQuery(context, parsePair(noteId)));
  return readNewestCopy(context, [getListenerKey(noteQuery), getResponseKey(noteQuery), listKey], noteId);
}

function getPrivateNoteKeys(context: MemberContext, noteId: string): StorageKey<PrivateNote[]>[] {
  const liveQuery = createPrivateNoteQuery(context, noteId);
  return [getListenerKey(liveQuery), getResponseKey(liveQuery)];
}

export function readServerPrivateNote(context: MemberContext, noteId: string): PrivateNote | undefined {
  return readNewestCopy(
    context,
    getPrivateNoteKeys(context, noteId),
    getPrivateNoteId(noteId, context.memberId),
  );
}

/** Returns whether this device has stored the private note, or the fact that there is none. */
export function isPrivateNoteLoaded(context: MemberContext, noteId: string): boolean {
  return getPrivateNoteKeys(context, noteId).some((key) => context.storage.read(key) !== undefined);
}

export function recordServerNote(context: MemberContext, note: Note): void {
  const key = getResponseKey(createNoteQuery(context, note.id));
  context.storage.write(key, [note]).catch(context.crashReporter.reportError);
}

export function recordServerPrivateNote(context: MemberContext, privateNote: PrivateNote): void {
  const key = getResponseKey(createPrivateNoteQuery(context, privateNote.noteId));
  context.storage.write(key, [privateNote]).catch(context.crashReporter.reportError);
}

/** Records that `noteId`, which this device has just created, has no private note on the server. */
export function recordMissingPrivateNote(context: MemberContext, noteId: string): void {
  const key = getResponseKey(createPrivateNoteQuery(context, noteId));
  context.storage.write(key, []).catch(context.crashReporter.reportError);
}
