import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { hasServerVersion } from '@/domain/one-on-ones/note-draft';
import { MAX_PRIVATE_NOTE_LENGTH } from '@/domain/one-on-ones/private-note';
import type { NoteEditors } from '@/hooks/one-on-ones/use-note-editors';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { getNoteDraftKey } from '@/lib/one-on-ones/note-drafts';

const INDICATORS = {
  failed: { message: 'Not saved: this phone is out of space', icon: 'error-outline', tone: 'error' },
  saving: { message: 'Saving', icon: 'edit' },
  local: { message: 'Saved on this phone', icon: 'smartphone' },
  syncing: { message: 'Syncing', icon: 'sync' },
  unloaded: { message: 'Not on this phone yet', icon: 'cloud-off' },
  saved: { message: 'Saved', icon: 'cloud-done' },
} satisfies Record<string, ComponentProps<typeof Notice>>;

interface SaveIndicatorProps {
  editors: NoteEditors;
  isPrivateNoteShown: boolean;
}

export function SaveIndicator({ editors, isPrivateNoteShown }: SaveIndicatorProps): ReactElement {
  const { agendaEditor, privateNoteEditor } = editors;
  const isOnline = useIsOnline();
  const noteId = useStore(agendaEditor.store, ({ draft }) => draft?.noteId ?? '');
  const storedDraft = useStoredValue(getNoteDraftKey(noteId));
  const saveStates = [
    useStore(agendaEditor.store, ({ saveState }) => saveState),
    useStore(privateNoteEditor.store, ({ saveState }) => saveState),
  ];
  const isAgendaLoaded = useStore(agendaEditor.store, ({ draft }) => !!draft && hasServerVersion(draft));
  const isPrivateNoteLoaded = useStore(privateNoteEditor.store, ({ isLoaded }) => isLoaded);
  const isShownTextLoaded = isPrivateNoteShown ? isPrivateNoteLoaded : isAgendaLoaded;
  const isPrivateNoteUnsent = useStore(privateNoteEditor.store, ({ isUnsent }) => isUnsent);
  const isPrivateNoteTooLong = useStore(
    privateNoteEditor.store,
    ({ body }) => body.length > MAX_PRIVATE_NOTE_LENGTH,
  );

  function getIndicatorName(): keyof typeof INDICATORS {
    if (saveStates.includes('failed')) return 'failed';
    if (saveStates.includes('dirty')) return 'saving';
    if (!storedDraft && !isPrivateNoteUnsent) return isShownTextLoaded ? 'saved' : 'unloaded';
    return isOnline && !storedDraft?.refusal && !isPrivateNoteTooLong ? 'syncing' : 'local';
  }

  return <Notice inline {...INDICATORS[getIndicatorName()]} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { marginVertical: -2 },
});
