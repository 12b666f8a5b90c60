import type { AgendaItem } from './note';

type ForkSource = Pick<AgendaItem, 'id' | 'text' | 'ownerId'>;

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  return hash.toString(36);
}

/** Returns the id that an item shares with all of its forks. */
export function getRootId(id: string): string {
  const [rootId = id] = id.split('.');
  return rootId;
}

/** The id of the fork that holds the local version of a conflicting item. Every device derives the same one. */
export function getForkId({ id, text, ownerId }: ForkSource): string {
  return `${getRootId(id)}.${hashText(`${id}/${text}/${ownerId ?? ''}`)}`;
}

export function getUnusedForkId(item: ForkSource, usedIds: ReadonlySet<string>): string {
  let forkId = getForkId(item);
  while (usedIds.has(forkId)) forkId = getForkId({ ...item, id: forkId });
  return forkId;
}

/** Returns whether `agenda` holds a fork of `item`, or its original, with another text. */
export function hasConflictingVersion(item: AgendaItem, agenda: readonly AgendaItem[]): boolean {
  const rootId = getRootId(item.id);
  return agenda.some(({ id, text }) => id !== item.id && text !== item.text && getRootId(id) === rootId);
}
