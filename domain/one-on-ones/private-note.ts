import * as z from 'zod/mini';

export const MAX_PRIVATE_NOTE_LENGTH = 50_000;

export const privateNoteSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  noteId: z.string(),
  authorId: z.string(),
  body: z.string(),
  version: z.number(),
});

export type PrivateNote = z.infer<typeof privateNoteSchema>;

export function getPrivateNoteId(noteId: string, authorId: string): string {
  return `${noteId}_${authorId}`;
}

/** When both sides changed, the new lines of `remote` follow `local`, so a cursor in `local` stays valid. */
export function mergePrivateNoteBodies(base: string, local: string, remote: string): string {
  if (local === base) return remote;

  const knownLines = new Set([...base.split('\n'), ...local.split('\n')]);
  const newLines = remote.split('\n').filter((line) => line.trim() !== '' && !knownLines.has(line));
  return [local, newLines.join('\n')].filter((text) => text !== '').join('\n\n');
}
