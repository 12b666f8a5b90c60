import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type ReactNativeAsyncStorage } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  type FirestoreSettings,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';
import type { FirebaseClients } from '@/lib/services/app-services';

import { testBackendAddresses, testFirebaseOptions } from '../test-backend';
import { createAuthPersistence } from './auth-persistence';
import type { NetworkControls, ServiceName } from './network-controls';
import { startProxy } from './proxy';

// Under Jest, listeners are reliable over fetch streams and not over xhr2. Node's gRPC build ignores this.
const FIRESTORE_SETTINGS: FirestoreSettings & { useFetchStreams: boolean } = {
  useFetchStreams: true,
  experimentalAutoDetectLongPolling: false,
};

// The SDK logs every failed connection, which offline tests provoke on purpose.
setLogLevel('silent');

/** Creates a Firebase app whose every connection passes through a proxy that obeys `network`. */
export async function connectFirebaseClients(
  appName: string,
  authStorage: ReactNativeAsyncStorage,
  network: NetworkControls,
): Promise<{ clients: FirebaseClients; disconnect(): Promise<void> }> {
  const startServiceProxy = (service: ServiceName) =>
    startProxy({ service, port: testBackendAddresses.ports[service], network });
  const authProxy = await startServiceProxy('auth');
  const firestoreProxy = await startServiceProxy('firestore');
  const functionsProxy = await startServiceProxy('functions');

  const app = initializeApp(testFirebaseOptions, appName);
  const auth = initializeAuth(app, { persistence: createAuthPersistence(authStorage) });
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${authProxy.port}`, { disableWarnings: true });
  const firestore = initializeFirestore(app, FIRESTORE_SETTINGS);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, firestoreProxy.port);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, functionsProxy.port);

  return {
    clients: { auth, firestore, functions },
    async disconnect() {
      for (const proxy of [authProxy, firestoreProxy, functionsProxy]) proxy.close();
      await deleteApp(app);
    },
  };
}
