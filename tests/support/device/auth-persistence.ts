import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

/** The equivalent of `getReactNativePersistence`, which the SDK's Node build does not export. */
export function createAuthPersistence(storage: ReactNativeAsyncStorage): Persistence {
  return class {
    static type = 'LOCAL' as const;
    type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async (key: string) => JSON.parse((await storage.getItem(key)) ?? 'null');
    _set = (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value));
    _remove = (key: string) => storage.removeItem(key);
    _addListener() {}
    _removeListener() {}
  };
}
