import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createConsoleCrashReporter } from '@/dev/stand-ins/console-crash-reporter';
import { createAuthStorage } from '@/lib/session/auth-storage';

import type { PlatformAdapter } from './platform-adapter';

export function createPlatformAdapter(): PlatformAdapter {
  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined) {
    throw new Error('expoConfig.hostUri is undefined; the dev entry must be served by "npm run dev".');
  }
  return {
    bundleAuthority: hostUri,
    authPersistence: getReactNativePersistence(createAuthStorage(AsyncStorage, createConsoleCrashReporter())),
    serviceOverrides: {},
  };
}
