import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import type { PlatformAdapter } from './platform-adapter';

export function createPlatformAdapter(): PlatformAdapter {
  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined) {
    throw new Error('expoConfig.hostUri is undefined; the dev entry must be served by "npm run dev".');
  }
  return {
    bundleAuthority: hostUri,
    authPersistence: getReactNativePersistence(AsyncStorage),
    serviceOverrides: {},
  };
}
