import { getOpenItems, type Note } from '@/domain/one-on-ones/note';

/** A confirmed action whose text other clients also add, with other owners. Nobody closes it. */
export interface ActionClaim {
  noteId: string;
  text: string;
  ownerId: string;
  clientName: string;
}

/** Describes each of `claims` that is no longer open with its owner. */
export function findLostActions(claims: readonly ActionClaim[], notes: readonly Note[]): string[] {
  return claims.flatMap(({ noteId, text, ownerId, clientName }) => {
    const openItems = notes.filter(({ id }) => id === noteId).flatMap(getOpenItems);
    const isOpen = openItems.some((item) => item.text === text && item.ownerId === ownerId);
    return isOpen ? [] : `Lost action: "${text}" of ${clientName} is not open for ${ownerId}`;
  });
}
