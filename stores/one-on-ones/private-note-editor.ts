import { createStore } from 'zustand/vanilla';

import { mergePrivateNoteBodies } from '@/domain/one-on-ones/private-note';
import { resolveNoteId } from '@/lib/one-on-ones/note-drafts';
import {
  getPrivateNoteDraftKey,
  hasUnsentBody,
  readPrivateNoteDraft,
  type PrivateNoteDraft,
} from '@/lib/one-on-ones/private-note-drafts';
import { isPrivateNoteLoaded } from '@/lib/one-on-ones/server-copies';

import type { SaveState } from './agenda-editor';
import { editPrivateNote, type NoteSession } from './note-edits';

interface PrivateNoteEditorState {
  body: string;
  /** False while the server may hold text that `body` lacks, because the device has never read it. */
  isLoaded: boolean;
  /** True while the device has stored a body that the server lacks. */
  isUnsent: boolean;
  saveState: SaveState;
}

/** Holds the member's private note on one open note. Typing stays in memory until `save`. */
export class PrivateNoteEditor {
  readonly store = createStore<PrivateNoteEditorState>(() => ({
    body: '',
    isLoaded: false,
    isUnsent: false,
    saveState: 'stored',
  }));
  /** The stored body that `body` derives from. */
  private baseBody = '';
  private lastDraft?: PrivateNoteDraft;

  constructor(
    private readonly session: NoteSession,
    private readonly noteId: string,
  ) {
    this.mergeStoredBody();
    const draftKey = getPrivateNoteDraftKey(resolveNoteId(session.storage, noteId));
    if (session.storage.hasFailedWrite(draftKey)) this.store.setState({ saveState: 'failed' });
  }

  /** Follows the stored private note until the returned function is called. */
  start(): () => void {
    this.mergeStoredBody();
    return this.session.storage.subscribe(() => this.mergeStoredBody());
  }

  setBody(body: string): void {
    this.store.setState(({ saveState }) => ({
      body,
      saveState: saveState === 'failed' ? 'failed' : 'dirty',
    }));
  }

  /** Never rejects: a storage failure sets `saveState`, and the next call tries again. */
  async save(): Promise<void> {
    const { body, saveState } = this.store.getState();
    if (saveState === 'stored') return;

    const edit = { before: this.baseBody, after: body, lastKnownBase: this.getLastKnownBase() };
    this.baseBody = body;
    this.store.setState({ saveState: 'stored' });
    await editPrivateNote(this.session, this.noteId, edit).catch((error: unknown) => {
      if (saveState !== 'failed') this.session.crashReporter.reportError(error);
      this.store.setState({ saveState: 'failed' });
    });
  }

  private getLastKnownBase(): PrivateNoteDraft['base'] | undefined {
    const isSameNote = this.lastDraft?.noteId === resolveNoteId(this.session.storage, this.noteId);
    return isSameNote ? this.lastDraft?.base : undefined;
  }

  private mergeStoredBody(): void {
    const noteId = resolveNoteId(this.session.storage, this.noteId);
    const draft = readPrivateNoteDraft(this.session, noteId, this.getLastKnownBase());
    const body = mergePrivateNoteBodies(this.baseBody, this.store.getState().body, draft.body);
    this.baseBody = draft.body;
    this.lastDraft = draft;
    const isLoaded = draft.base.version > 0 || isPrivateNoteLoaded(this.session, noteId);
    this.store.setState({ body, isLoaded, isUnsent: hasUnsentBody(draft) });
  }
}
