import { useEffect, useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { createUnloadedNote } from '@/domain/one-on-ones/create-note';
import { createNoteDraft } from '@/domain/one-on-ones/note-draft';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/actions/use-action';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { useAutosave } from '@/hooks/storage/use-autosave';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { getNoteAliasKey } from '@/lib/one-on-ones/note-drafts';
import { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';
import { PrivateNoteEditor } from '@/stores/one-on-ones/private-note-editor';

import { useNoteListeners } from './use-note-listeners';
import { useRemovalToast } from './use-removal-toast';

export interface NoteEditors {
  agendaEditor: AgendaEditor;
  privateNoteEditor: PrivateNoteEditor;
}

interface NoteEditorsResult {
  editors: NoteEditors;
  status: LiveQueryStatus;
  refresh(): Promise<void>;
}

/** Opens a note for editing, with live updates and autosave. `noteId` must not change while mounted. */
export function useNoteEditors(noteId: string, pair: PairOverview): NoteEditorsResult {
  const session = useSession();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const showRemovalToast = useRemovalToast();
  const { status, refresh } = useNoteListeners(useStoredValue(getNoteAliasKey(noteId)) ?? noteId);
  const [editors] = useState(() => ({
    agendaEditor: new AgendaEditor(session, noteId, showRemovalToast),
    privateNoteEditor: new PrivateNoteEditor(session, noteId),
  }));
  const { agendaEditor, privateNoteEditor } = editors;

  useEffect(() => agendaEditor.start(), [agendaEditor]);
  useEffect(() => privateNoteEditor.start(), [privateNoteEditor]);

  const meeting = pair.meetings.find((candidate) => candidate.noteId === noteId);
  const needsFallback = pair.isCurrent && (!isOnline || status === 'unavailable');
  useEffect(() => {
    if (!meeting || !needsFallback) return;
    const note = createUnloadedNote(meeting, session.orgId);
    agendaEditor.setFallbackDraft(createNoteDraft(note.id, note, note));
  }, [agendaEditor, meeting, needsFallback, session.orgId]);

  // A toast, because the last save runs after the screen has closed.
  useAutosave(async () => {
    await Promise.all([agendaEditor.save(), privateNoteEditor.save()]);
    const states = [agendaEditor.store.getState(), privateNoteEditor.store.getState()];
    if (states.some(({ saveState }) => saveState === 'failed')) {
      showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' });
    }
  });

  return { editors, status, refresh };
}
