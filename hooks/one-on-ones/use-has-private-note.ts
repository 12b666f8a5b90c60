import { useSyncExternalStore } from 'react';

import { useSession } from '@/context/session-context';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createPrivateNoteQuery } from '@/lib/one-on-ones/one-on-one-queries';
import { readPrivateNoteDraft } from '@/lib/one-on-ones/private-note-drafts';

export function useHasPrivateNote(noteId: string): boolean {
  const session = useSession();
  // The listener keeps the stored copy current, which readPrivateNoteDraft combines with unsent text.
  useLiveDocument(createPrivateNoteQuery(session, noteId));
  return useSyncExternalStore(
    session.storage.subscribe,
    () => readPrivateNoteDraft(session, noteId).body.trim() !== '',
  );
}
