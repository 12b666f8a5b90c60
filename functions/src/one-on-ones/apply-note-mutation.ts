import { RefusalError } from '@/domain/errors/refusal-error';
import type { SaveNoteInput } from '@/domain/one-on-ones/contracts';
import { createEmptyNote } from '@/domain/one-on-ones/create-note';
import type { AgendaItem, Note } from '@/domain/one-on-ones/note';
import { isInPair, type Pair } from '@/domain/one-on-ones/pair';

import type { PairScope } from './pair-state';

// Kept per member, so that no number of saves by one can hide the other's lost response.
const MAX_MUTATION_ID_COUNT = 20;

function requirePairMembers(agenda: readonly AgendaItem[], pair: Pair): void {
  const item = agenda.find(({ authorId, editorId, ownerId }) =>
    [authorId, editorId, ownerId].some((memberId) => memberId !== null && !isInPair(pair, memberId)),
  );
  if (item) {
    throw new RefusalError(
      'invalid_input',
      `authorId, editorId or ownerId of item ${item.id} is not in ${pair.id}`,
    );
  }
}

/** Sets the fields of an existing item that the caller does not control. */
function applyItemEdit(storedItem: AgendaItem | undefined, item: AgendaItem, callerId: string): AgendaItem {
  if (!storedItem) return item;
  const editorId = item.text === storedItem.text ? storedItem.editorId : callerId;
  return { ...item, authorId: storedItem.authorId, editorId, carryCount: storedItem.carryCount };
}

/** Returns `storedNote`, or a new note, with the content of `input`. `version` is not incremented yet. */
export function applyNoteMutation(
  storedNote: Note | null,
  { noteId, baseVersion, mutationId, content }: SaveNoteInput,
  { pair, orgId }: PairScope,
  callerId: string,
): Note {
  requirePairMembers(content.agenda, pair);

  const note = storedNote ?? createEmptyNote(noteId, orgId, content);
  const storedItemsById = new Map(note.agenda.map((item) => [item.id, item]));
  const callerMutationIds = [...(note.mutationIds[callerId] ?? []), mutationId];

  // carriedOutIds keeps the id of a deleted item, so that undoing the deletion does not carry it over again.
  return {
    ...note,
    ...content,
    agenda: content.agenda.map((item) => applyItemEdit(storedItemsById.get(item.id), item, callerId)),
    carriedInIds: note.carriedInIds.filter((itemId) => content.agenda.some(({ id }) => id === itemId)),
    mutationIds: { ...note.mutationIds, [callerId]: callerMutationIds.slice(-MAX_MUTATION_ID_COUNT) },
    version: baseVersion,
  };
}
