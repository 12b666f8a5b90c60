import { getForkId } from '@/domain/one-on-ones/item-forks';
import { mergeAgendaItems } from '@/domain/one-on-ones/merge-agenda-items';
import { isBlankItem, toAgendaItem, type AgendaItem } from '@/domain/one-on-ones/note';

/** `rowKey` stays the same when a merge changes the item's id, so that its input keeps the focus. */
export interface AgendaRow extends AgendaItem {
  rowKey: string;
}

/** A blank row exists only in the editor. */
export function toAgenda(rows: readonly AgendaRow[]): AgendaItem[] {
  return rows.filter((row) => !isBlankItem(row)).map(toAgendaItem);
}

/** Gives each blank row its text in `stored`: clearing a text deletes the item only when the row is left. */
export function restoreBlankTexts(rows: readonly AgendaRow[], stored: readonly AgendaItem[]): AgendaRow[] {
  return rows.map((row) => {
    const item = isBlankItem(row) ? stored.find(({ id }) => id === row.id) : undefined;
    return item ? { ...row, text: item.text, editorId: item.editorId } : row;
  });
}

export function mergeRows(
  base: readonly AgendaItem[],
  rows: readonly AgendaRow[],
  stored: readonly AgendaItem[],
  createRowKey: () => string,
): AgendaRow[] {
  return mergeAgendaItems(base, rows, stored).map((item) =>
    'rowKey' in item ? item : { ...item, rowKey: createRowKey() },
  );
}

/**
 * Returns `stored` without the other person's change to the text of the focused row, which would move the
 * cursor. The change appears when the row loses the focus, or as a second version once the user types.
 */
export function deferFocusedText(
  base: readonly AgendaItem[],
  focusedRow: AgendaRow | undefined,
  stored: AgendaItem[],
): AgendaItem[] {
  if (!focusedRow) return stored;

  const { id, text, editorId } = focusedRow;
  const isUnedited = base.some((item) => item.id === id && item.text === text);
  const isForked = stored.some((item) => item.id === getForkId(focusedRow));
  return isUnedited && !isForked
    ? stored.map((item) => (item.id === id ? { ...item, text, editorId } : item))
    : stored;
}

export function insertRow(rows: readonly AgendaRow[], row: AgendaRow, index: number): AgendaRow[] {
  const otherRows = rows.filter(({ rowKey }) => rowKey !== row.rowKey);
  return [...otherRows.slice(0, index), row, ...otherRows.slice(index)];
}
