import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Notice } from '@/components/ui/notice';
import { isStaleItem, STALE_CARRY_COUNT } from '@/domain/one-on-ones/note';
import { formatCount } from '@/domain/text/format-count';
import { useRemovalToast } from '@/hooks/one-on-ones/use-removal-toast';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';

/** Offers to delete the items that have stayed open for STALE_CARRY_COUNT meetings. */
export function StaleItemsNotice({ editor }: { editor: AgendaEditor }): ReactElement | null {
  const showRemovalToast = useRemovalToast();
  const staleRows = useStore(
    editor.store,
    useShallow(({ rows, draft }) =>
      rows.filter((row) => isStaleItem(row) && !draft?.base?.carriedOutIds.includes(row.id)),
    ),
  );
  // Above the keyboard, the notice would take the space of the row being typed.
  const isTyping = useStore(editor.store, ({ focusedRowKey }) => focusedRowKey !== null);
  if (staleRows.length === 0 || isTyping) return null;

  const itemCount = staleRows.length;
  const actionCount = staleRows.filter(({ ownerId }) => ownerId !== null).length;
  const actionSuffix = actionCount > 0 ? `, including ${formatCount(actionCount, 'action')}` : '';

  return (
    <Notice
      icon="history"
      title="Still worth discussing?"
      message={`${formatCount(itemCount, 'item has', 'items have')} carried over ${STALE_CARRY_COUNT} times or more${actionSuffix}.`}
      action={{
        label: itemCount === 1 ? 'Drop it' : 'Drop them',
        onPress: () => showRemovalToast(editor.removeRows(staleRows.map(({ rowKey }) => rowKey)), itemCount),
      }}
    />
  );
}
