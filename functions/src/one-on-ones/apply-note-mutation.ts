import { RefusalError } from '@/domain/errors/refusal-error';
import type { SaveNoteInput } from '@/domain/one-on-ones/contracts';
import type { AgendaItem, Note } from '@/domain/one-on-ones/note';
import { isInPair, type Pair } from '@/domain/one-on-ones/pair';

import type { PairScope } from './pair-notes';

// Kept per member, so that no number of saves by one can hide the other's lost response.
const MAX_MUTATION_ID_COUNT = 20;

function requirePairMembers(agenda: readonly AgendaItem[], pair: Pair): void {
  const item = agenda.find(
    ({ authorId, ownerId }) => !isInPair(pair, authorId) || (ownerId !== null && !isInPair(pair, ownerId)),
  );
  if (item) {
    throw new RefusalError('invalid_input', `authorId or ownerId of item ${item.id} is not in ${pair.id}`);
  }
}

/** Returns `storedNote`, or a new note, with the content of `input`. `version` is not incremented yet. */
export function applyNoteMutation(
  storedNote: Note | null,
  { noteId, baseVersion, mutationId, content }: SaveNoteInput,
  { pair, orgId }: PairScope,
  callerId: string,
): Note {
  requirePairMembers(content.agenda, pair);

  const authorIdsByItemId = new Map(storedNote?.agenda.map(({ id, authorId }) => [id, authorId]));
  const isOnAgenda = (itemId: string): boolean => content.agenda.some(({ id }) => id === itemId);
  const callerMutationIds = [...(storedNote?.mutationIds[callerId] ?? []), mutationId];

  return {
    ...content,
    agenda: content.agenda.map((item) => ({
      ...item,
      authorId: authorIdsByItemId.get(item.id) ?? item.authorId,
    })),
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
