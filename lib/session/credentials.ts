import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';

const REFUSED_TOKEN_CODES = new Set([
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
]);

/** Returns the uid, which is the member id. */
export async function signInWithToken(auth: Auth, customToken: string): Promise<string> {
  return (await signInWithCustomToken(auth, customToken)).user.uid;
}

export function clearCredentials(auth: Auth): Promise<void> {
  return signOut(auth);
}

export async function isSignedInAs(auth: Auth, memberId: string): Promise<boolean> {
  await auth.authStateReady();
  return auth.currentUser?.uid === memberId;
}

export function subscribeToCredentialLoss(auth: Auth, memberId: string, onLoss: () => void): () => void {
  return onAuthStateChanged(auth, (user) => {
    if (user?.uid !== memberId) onLoss();
  });
}

/** Forces a token refresh, and signs out when Firebase Auth refuses the refresh token. */
export async function refreshCredentials(auth: Auth): Promise<void> {
  try {
    await auth.currentUser?.getIdToken(true);
  } catch (error) {
    if (!REFUSED_TOKEN_CODES.has(getFirebaseErrorCode(error) ?? '')) throw error;
    await signOut(auth);
  }
}
