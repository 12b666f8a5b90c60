import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { NotificationCategory } from '@/domain/notifications/notification-preferences';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/actions/use-action';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItem, useQueuedItem } from '@/hooks/outbox/use-outbox-items';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { savePreferencesOperation } from '@/lib/notifications/notification-operations';
import { createPreferencesQuery } from '@/lib/notifications/notification-queries';

// Every change has this id, so that changes made offline coalesce into one outbox item.
const OUTBOX_ITEM_ID = 'notification-preferences';

interface Preferences {
  status: LiveQueryStatus;
  mutedCategories: readonly NotificationCategory[];
  hasUnsentChange: boolean;
  setCategoryEnabled: (category: NotificationCategory, isEnabled: boolean) => void;
  refresh: () => Promise<void>;
}

export function useNotificationPreferences(): Preferences {
  const session = useSession();
  const { showToast } = useToast();
  const { status, document, refresh } = useLiveDocument(createPreferencesQuery(session));
  const optimisticItem = useOptimisticItem(savePreferencesOperation, OUTBOX_ITEM_ID);
  const hasUnsentChange = useQueuedItem(OUTBOX_ITEM_ID) !== undefined;
  const mutedCategories = (optimisticItem?.payload ?? document)?.mutedCategories ?? [];

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherCategories = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
    const payload = { mutedCategories: isEnabled ? otherCategories : [...otherCategories, category] };
    session.outbox
      .enqueue(savePreferencesOperation, payload, OUTBOX_ITEM_ID)
      .catch(() => showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }));
  }

  return { status, mutedCategories, hasUnsentChange, setCategoryEnabled, refresh };
}
