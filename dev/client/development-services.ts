import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createConsoleCrashReporter } from '@/dev/stand-ins/console-crash-reporter';
import { createLocalPushService } from '@/dev/stand-ins/local-push-service';
import { createFirestorePhotoStore } from '@/lib/profile/firestore-photo-store';
import type { AppServices, FirebaseClients } from '@/lib/services/app-services';
import { createDeviceServices } from '@/lib/services/device-services';

import { type BackendLocation, getBackendLocation } from './backend-location';
import type { PlatformAdapter } from './platform-adapter';

function connectToEmulators(
  { projectId, host, ports }: BackendLocation,
  persistence: Persistence,
): FirebaseClients {
  // The Auth SDK requires an apiKey, and the emulator accepts any value.
  const app = initializeApp({ projectId, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);

  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}

export function createDevelopmentServices(platform: PlatformAdapter): AppServices {
  const backend = getBackendLocation(platform.bundleAuthority);
  const clients = connectToEmulators(backend, platform.authPersistence);
  return {
    ...clients,
    ...createDeviceServices(`http://${backend.host}:${backend.ports.firestore}/`),
    crashReporter: createConsoleCrashReporter(),
    photoStore: createFirestorePhotoStore(clients.firestore, platform.photoCache),
    pushService: createLocalPushService(),
    privacyPolicyUrl: 'https://example.com/privacy',
    ...platform.serviceOverrides,
  };
}
