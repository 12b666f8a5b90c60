import { RefusalError } from '@/domain/errors/refusal-error';
import type { SaveNoteInput } from '@/domain/one-on-ones/contracts';
import type { AgendaItem, Note } from '@/domain/one-on-ones/note';
import { isInPair, type Pair } from '@/domain/one-on-ones/pair';

import type { PairScope } from './pair-notes';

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

  const storedItemsById = new Map(storedNote?.agenda.map((item) => [item.id, item]));
  const isOnAgenda = (itemId: string): boolean => content.agenda.some(({ id }) => id === itemId);
  const callerMutationIds = [...(storedNote?.mutationIds[callerId] ?? []), mutationId];

  return {
    ...content,
    agenda: content.agenda.map((item) => applyItemEdit(storedItemsById.get(item.id), item, callerId)),
    id: noteId,
    orgId,
    oneOnOneId: pair.id,
    managerId: pair.managerId,
    reportId: pair.reportId,
    carriedInIds: storedNote?.carriedInIds.filter(isOnAgenda) ?? [],
    // The id of a deleted item stays, so that undoing the deletion does not carry it over again.
    carriedOutIds: storedNote?.carriedOutIds ?? [],
    mutationIds: { ...storedNote?.mutationIds, [callerId]: callerMutationIds.slice(-MAX_MUTATION_ID_COUNT) },
    version: baseVersion,
    updatedAt: Date.now(),
  };
}
