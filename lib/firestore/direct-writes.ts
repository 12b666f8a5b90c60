import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

import { isPermissionDenied } from '@/lib/errors/firebase-error-code';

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
