import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createSentryCrashReporter } from '@/lib/crash-reports/sentry-crash-reporter';
import { createExpoPushService } from '@/lib/notifications/expo-push-service';
import { createFirestorePhotoStore } from '@/lib/profile/firestore-photo-store';
import { createAuthStorage } from '@/lib/session/auth-storage';

import { parseAppConfiguration } from './app-configuration';
import type { AppServices } from './app-services';
import { createDeviceServices } from './device-services';

const FIRESTORE_URL = 'https://firestore.googleapis.com/';

export function createProductionServices(): AppServices {
  const configuration = parseAppConfiguration(Constants.expoConfig?.extra);
  const crashReporter = createSentryCrashReporter(configuration.SENTRY_DSN);
  const app = initializeApp({
    apiKey: configuration.FIREBASE_API_KEY,
    projectId: configuration.FIREBASE_PROJECT_ID,
  });
  const persistence = getReactNativePersistence(createAuthStorage(AsyncStorage, crashReporter));
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);

  return {
    ...createDeviceServices(FIRESTORE_URL),
    auth,
    firestore,
    functions: getFunctions(app, configuration.FUNCTIONS_REGION),
    crashReporter,
    photoStore: createFirestorePhotoStore(firestore),
    pushService: createExpoPushService(),
    privacyPolicyUrl: configuration.PRIVACY_POLICY_URL,
  };
}
