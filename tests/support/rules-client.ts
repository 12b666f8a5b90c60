import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, type Firestore, getFirestore, setLogLevel } from 'firebase/firestore';

import { registerTeardown } from './teardown';
import { testBackendAddresses, testFirebaseOptions } from './test-backend';

const firestoreByAppName = new Map<string, Firestore>();

// The SDK logs every denied write, which these tests provoke on purpose.
setLogLevel('silent');

/** Returns a client Firestore that the rules see as `member`, or as signed out for `null`. */
export function getFirestoreAs(member: { id: string } | null): Firestore {
  const appName = `rules-${member?.id ?? 'signed-out'}`;
  const existingFirestore = firestoreByAppName.get(appName);
  if (existingFirestore) return existingFirestore;

  const app = initializeApp(testFirebaseOptions, appName);
  const firestore = getFirestore(app);
  const { host, ports } = testBackendAddresses;
  connectFirestoreEmulator(
    firestore,
    host,
    ports.firestore,
    member ? { mockUserToken: { sub: member.id } } : {},
  );
  firestoreByAppName.set(appName, firestore);
  registerTeardown('file', () => deleteApp(app));
  return firestore;
}
