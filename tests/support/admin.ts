import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { registerTeardown } from './teardown';
import { testBackendAddresses } from './test-backend';

if (process.env.FIRESTORE_EMULATOR_HOST === undefined) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this file with "npm test -- PATH".');
}

// A named app leaves the default one to function modules that a test imports.
const adminApp = initializeApp({ projectId: testBackendAddresses.projectId }, 'test-admin');

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

// The client switches from gRPC to REST when `window` exists, as it does under the React Native presets.
adminFirestore.settings({ fallback: false });

registerTeardown('file', async () => {
  await adminFirestore.terminate();
  await deleteApp(adminApp);
});

/** Returns a document's data, bypassing the rules, or `undefined` if it does not exist. */
export async function readDocument(documentPath: string) {
  return (await adminFirestore.doc(documentPath).get()).data();
}

/** Returns the documents whose fields equal `filters`, each with its id, bypassing the rules. */
export async function listDocuments(collectionName: string, filters: Record<string, unknown>) {
  let query: FirebaseFirestore.Query = adminFirestore.collection(collectionName);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
  const snapshot = await query.get();
  return snapshot.docs.map((document): FirebaseFirestore.DocumentData => ({
    id: document.id,
    ...document.data(),
  }));
}
