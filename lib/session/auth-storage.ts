import type { ReactNativeAsyncStorage } from 'firebase/auth';

import type { CrashReporter } from '@/lib/crash-reports/crash-reporter';
import type { KeyValueStorage } from '@/lib/services/app-services';

/**
 * The storage for Firebase Auth, whose writes never reject. Auth rewrites its user at every launch and
 * signs out if that fails, although the stored refresh token is still valid.
 */
export function createAuthStorage(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): ReactNativeAsyncStorage {
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(crashReporter.reportError),
    removeItem: (key) => storage.multiRemove([key]),
  };
}
