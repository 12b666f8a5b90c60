import { useSession } from '@/context/session-context';
import type { Note } from '@/domain/one-on-ones/note';
import { useLiveDocument, type LiveDocumentResult } from '@/hooks/live-queries/use-live-query';
import { createNoteQuery, createPrivateNoteQuery } from '@/lib/one-on-ones/one-on-one-queries';

/** Keeps the stored copies of a note and of the member's private note current; editors read those copies. */
export function useNoteListeners(noteId: string | undefined): LiveDocumentResult<Note> {
  const session = useSession();
  useLiveDocument(noteId ? createPrivateNoteQuery(session, noteId) : null);
  return useLiveDocument(noteId ? createNoteQuery(session, noteId) : null);
}
