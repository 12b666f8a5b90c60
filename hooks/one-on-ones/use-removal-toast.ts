import { useToast } from '@/context/toast-context';
import { formatCount } from '@/domain/text/format-count';
import type { UndoRemoval } from '@/stores/one-on-ones/agenda-editor';

/** Returns the function that confirms the deletion of agenda items and offers Undo. */
export function useRemovalToast(): (undoRemoval: UndoRemoval, itemCount?: number) => void {
  const { showToast } = useToast();
  return (undoRemoval, itemCount = 1) =>
    showToast({
      message: itemCount === 1 ? 'Item deleted' : `${formatCount(itemCount, 'item')} deleted`,
      action: { label: 'Undo', onPress: () => void undoRemoval() },
    });
}
