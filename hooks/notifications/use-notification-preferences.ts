import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { NotificationCategory } from '@/domain/notifications/notification-preferences';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/actions/use-action';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { useOptimisticItem, useQueuedItem } from '@/hooks/outbox/use-outbox-items';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import {
  saveDigestSettingOperation,
  savePreferencesOperation,
} from '@/lib/notifications/notification-operations';
import { createPreferencesQuery } from '@/lib/notifications/notification-queries';

// Every change to a setting has its id, so that changes made offline coalesce into one outbox item.
const CATEGORIES_ITEM_ID = 'notification-preferences';
const DIGEST_ITEM_ID = 'digest-setting';

interface Preferences {
  status: LiveQueryStatus;
  mutedCategories: readonly NotificationCategory[];
  isDigestEnabled: boolean;
  hasUnsentChange: boolean;
  setCategoryEnabled: (category: NotificationCategory, isEnabled: boolean) => void;
  setDigestEnabled: (isEnabled: boolean) => void;
  refresh: () => Promise<void>;
}

export function useNotificationPreferences(): Preferences {
  const session = useSession();
  const { showToast } = useToast();
  const { status, document, refresh } = useLiveDocument(createPreferencesQuery(session));
  const categoriesItem = useOptimisticItem(savePreferencesOperation, CATEGORIES_ITEM_ID);
  const digestItem = useOptimisticItem(saveDigestSettingOperation, DIGEST_ITEM_ID);
  const queuedItems = [useQueuedItem(CATEGORIES_ITEM_ID), useQueuedItem(DIGEST_ITEM_ID)];
  const mutedCategories = (categoriesItem?.payload ?? document)?.mutedCategories ?? [];

  function showStorageFailure(): void {
    showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' });
  }

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherCategories = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
    const payload = { mutedCategories: isEnabled ? otherCategories : [...otherCategories, category] };
    session.outbox.enqueue(savePreferencesOperation, payload, CATEGORIES_ITEM_ID).catch(showStorageFailure);
  }

  function setDigestEnabled(isDigestEnabled: boolean): void {
    session.outbox
      .enqueue(saveDigestSettingOperation, { isDigestEnabled }, DIGEST_ITEM_ID)
      .catch(showStorageFailure);
  }

  return {
    status,
    mutedCategories,
    isDigestEnabled: (digestItem?.payload ?? document)?.isDigestEnabled ?? true,
    hasUnsentChange: queuedItems.some((item) => item !== undefined),
    setCategoryEnabled,
    setDigestEnabled,
    refresh,
  };
}
