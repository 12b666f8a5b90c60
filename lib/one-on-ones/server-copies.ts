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

export function readServerPrivateNote(context: MemberContext, noteId: string): PrivateNote | undefined {
  const liveQuery = createPrivateNoteQuery(context, noteId);
  const keys = [getListenerKey(liveQuery), getResponseKey(liveQuery)];
  return readNewestCopy(context, keys, getPrivateNoteId(noteId, context.memberId));
}

export function recordServerNote(context: MemberContext, note: Note): void {
  const key = getResponseKey(createNoteQuery(context, note.id));
  context.storage.write(key, [note]).catch(context.crashReporter.reportError);
}

export function recordServerPrivateNote(context: MemberContext, privateNote: PrivateNote): void {
  const key = getResponseKey(createPrivateNoteQuery(context, privateNote.noteId));
  context.storage.write(key, [privateNote]).catch(context.crashReporter.reportError);
}
