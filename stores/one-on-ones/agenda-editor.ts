import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import {
  createNewItem,
  isBlankItem,
  isSameContent,
  MAX_AGENDA_ITEM_COUNT,
  type AgendaItem,
  type NoteContent,
} from '@/domain/one-on-ones/note';
import type { NoteDraft } from '@/domain/one-on-ones/note-draft';
import { getNoteDraftKey, readNoteDraft, resolveNoteId } from '@/lib/one-on-ones/note-drafts';

import {
  deferFocusedText,
  insertRow,
  mergeRows,
  restoreBlankTexts,
  toAgenda,
  type AgendaRow,
} from './agenda-rows';
import { editNote, type NoteSession } from './note-edits';

/** `dirty`: the editor holds text that is not stored yet. `failed`: the device refused to store it. */
export type SaveState = 'stored' | 'dirty' | 'failed';

export type UndoRemoval = () => Promise<void>;

interface AgendaEditorState {
  /** The note as the device has stored it. Undefined until the device knows the note. */
  draft: NoteDraft | undefined;
  rows: readonly AgendaRow[];
  focusedRowKey: string | null;
  saveState: SaveState;
}

/**
 * Holds the rows of one open note. Typing stays in memory until `save`; every other edit is saved at once.
 * Changes to the stored note, from either person, are merged into the rows as they arrive.
 */
export class AgendaEditor {
  readonly store = createStore<AgendaEditorState>(() => ({
    draft: undefined,
    rows: [],
    focusedRowKey: null,
    saveState: 'stored',
  }));
  /** The stored agenda that the rows derive from. */
  private baseAgenda: AgendaItem[] = [];
  /** The focused row as it was before the user typed in it. */
  private uneditedRow?: AgendaRow;
  private rowCount = 0;

  constructor(
    private readonly session: NoteSession,
    private readonly noteId: string,
    /** Called when the user has deleted an item by clearing its text. */
    private readonly onItemCleared?: (undoRemoval: UndoRemoval) => void,
  ) {
    this.mergeStoredNote();
    const draftKey = getNoteDraftKey(resolveNoteId(session.storage, noteId));
    if (session.storage.hasFailedWrite(draftKey)) this.store.setState({ saveState: 'failed' });
  }

  /** Follows the stored note until the returned function is called. */
  start(): () => void {
    this.mergeStoredNote();
    return this.session.storage.subscribe(() => this.mergeStoredNote());
  }

  /** Lets the user write in a note that the device has not loaded. Its items are merged in on arrival. */
  setFallbackDraft(draft: NoteDraft): void {
    if (!this.store.getState().draft) this.store.setState({ draft });
  }

  /** Never rejects: a storage failure sets `saveState`, and the next call tries again. */
  async save(changes: Partial<Omit<NoteContent, 'agenda'>> = {}): Promise<void> {
    this.mergeStoredNote();
    const { draft, rows, saveState } = this.store.getState();
    if (!draft) return;

    const before = { ...draft.content, agenda: this.baseAgenda };
    const after = { ...before, ...changes, agenda: toAgenda(restoreBlankTexts(rows, this.baseAgenda)) };
    this.store.setState({ saveState: 'stored' });
    if (saveState !== 'failed' && isSameContent(before, after)) return;

    this.baseAgenda = after.agenda;
    await editNote(this.session, this.noteId, { before, after, lastKnownNote: draft.base }).catch(
      (error: unknown) => {
        if (saveState !== 'failed') this.session.crashReporter.reportError(error);
        this.store.setState({ saveState: 'failed' });
      },
    );
  }

  /** Moves the focus to a row, or removes it. Blank rows that lose the focus are dropped. */
  focusRow(focusedRowKey: string | null): Promise<void> {
    const { rows, focusedRowKey: previousRowKey } = this.store.getState();
    if (focusedRowKey !== previousRowKey) {
      this.reportClearedRow(rows.find(({ rowKey }) => rowKey === previousRowKey));
      this.uneditedRow = rows.find(({ rowKey }) => rowKey === focusedRowKey);
    }
    this.store.setState({ focusedRowKey });
    return this.saveRows(rows.filter((row) => row.rowKey === focusedRowKey || !isBlankItem(row)));
  }

  /** Appends a blank, focused row and returns its key, or null when the agenda is full. */
  addRow(): string | null {
    if (toAgenda(this.getRows()).length >= MAX_AGENDA_ITEM_COUNT) return null;

    const { memberId, createClientId } = this.session;
    const rowKey = this.createRowKey();
    this.store.setState({
      rows: [...this.getRows(), { ...createNewItem(createClientId(), '', memberId), rowKey }],
    });
    void this.focusRow(rowKey);
    return rowKey;
  }

  /** Appends a finished item, such as a prompt, unless the agenda has it already. */
  async appendItem(text: string): Promise<void> {
    const rowKey = this.getRows().some((row) => row.text === text) ? null : this.addRow();
    if (rowKey === null) return;
    this.setText(rowKey, text);
    await this.focusRow(null);
  }

  setText(rowKey: string, text: string): void {
    const itemId = this.getRows().find((row) => row.rowKey === rowKey)?.id;
    const storedItem = this.baseAgenda.find(({ id }) => id === itemId);
    const editorId = storedItem?.text === text ? storedItem.editorId : this.session.memberId;
    this.store.setState(({ rows, saveState }) => ({
      rows: rows.map((row) => (row.rowKey === rowKey ? { ...row, text, editorId } : row)),
      saveState: saveState === 'failed' ? 'failed' : 'dirty',
    }));
  }

  updateRow(rowKey: string, changes: Partial<Pick<AgendaItem, 'done' | 'ownerId'>>): Promise<void> {
    return this.saveRows(this.getRows().map((row) => (row.rowKey === rowKey ? { ...row, ...changes } : row)));
  }

  /** A negative `offset` moves the row up. */
  async moveRow(rowKey: string, offset: number): Promise<void> {
    const rows = this.getRows();
    const index = rows.findIndex((row) => row.rowKey === rowKey);
    const row = rows[index];
    if (row) await this.saveRows(insertRow(rows, row, Math.max(0, index + offset)));
  }

  removeRows(rowKeys: readonly string[]): UndoRemoval {
    const rows = this.getRows();
    const removedRows = rows.filter(({ rowKey }) => rowKeys.includes(rowKey));
    void this.saveRows(rows.filter((row) => !removedRows.includes(row)));
    return () => this.restoreRows(removedRows.map((row) => ({ row, index: rows.indexOf(row) })));
  }

  private reportClearedRow(row: AgendaRow | undefined): void {
    if (!row || !isBlankItem(row) || !this.uneditedRow || isBlankItem(this.uneditedRow)) return;

    const { text, editorId } = this.uneditedRow;
    const removal = { row: { ...row, text, editorId }, index: this.getRows().indexOf(row) };
    this.onItemCleared?.(() => this.restoreRows([removal]));
  }

  /** `removals` is in ascending order of `index`. */
  private restoreRows(removals: readonly { row: AgendaRow; index: number }[]): Promise<void> {
    this.mergeStoredNote();
    let rows = this.getRows();
    for (const { row, index } of removals) {
      // The other person's concurrent edit may have restored the item already.
      if (!rows.some(({ id }) => id === row.id)) rows = insertRow(rows, row, index);
    }
    return this.saveRows(rows);
  }

  private getRows(): readonly AgendaRow[] {
    return this.store.getState().rows;
  }

  private createRowKey(): string {
    return `row-${this.rowCount++}`;
  }

  private saveRows(rows: readonly AgendaRow[]): Promise<void> {
    this.store.setState({ rows });
    return this.save();
  }

  private mergeStoredNote(): void {
    const { rows, focusedRowKey, draft: previousDraft } = this.store.getState();
    const draft = readNoteDraft(this.session, resolveNoteId(this.session.storage, this.noteId));
    if (!draft) return;

    const focusedRow = rows.find(({ rowKey }) => rowKey === focusedRowKey);
    const storedAgenda = deferFocusedText(this.baseAgenda, focusedRow, draft.content.agenda);
    const isUnchanged = replaceEqualDeep(this.baseAgenda, storedAgenda) === this.baseAgenda;
    const mergedRows = isUnchanged
      ? rows
      : mergeRows(this.baseAgenda, rows, storedAgenda, () => this.createRowKey());

    this.baseAgenda = storedAgenda;
    this.store.setState({ rows: mergedRows, draft: replaceEqualDeep(previousDraft, draft) });
  }
}
