import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/actions/use-action';
import type { StorageKey } from '@/lib/storage/member-storage';

import { useStoredValue } from './use-stored-value';

interface StoredDraft<Value> {
  draft: Value | undefined;
  saveDraft(value: Value): void;
  removeDraft(): void;
}

/** The typed text of a short form that is sent by a callable and not through the outbox. */
export function useStoredDraft<Value>(draftKey: StorageKey<Value>): StoredDraft<Value> {
  const { storage, crashReporter } = useSession();
  const { showToast } = useToast();

  return {
    draft: useStoredValue(draftKey),
    saveDraft(value) {
      storage
        .write(draftKey, value)
        .catch(() => showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }));
    },
    removeDraft() {
      storage.remove(draftKey).catch(crashReporter.reportError);
    },
  };
}
