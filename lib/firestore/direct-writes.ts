import { FirebaseError } from 'firebase/app';
import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

import { isPermissionDenied } from '@/lib/errors/firebase-error-code';

export const WRITE_TIMEOUT_MS = 30_000;

/**
 * Commits now or rejects. `setDoc` and `updateDoc` instead wait in the SDK's own queue while offline,
 * and would later deliver a write that the user has discarded.
 */
export function commitWrite<Result>(
  firestore: Firestore,
  write: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 1 });
}

/** For a write that a screen awaits: a transaction has no timeout. The write may still commit afterwards. */
export function runWithWriteTimeout<Result>(write: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new FirebaseError('deadline-exceeded', `No response within ${WRITE_TIMEOUT_MS} ms`)),
      WRITE_TIMEOUT_MS,
    );
    write.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves to the fallback value when the rules deny `operation`. */
export async function catchPermissionDenied<Result>(
  operation: Promise<Result>,
  getFallback: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    return getFallback();
  }
}
