import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../platform/firebase';

// The active count is an aggregation over `lastActiveAt`, which cannot join on a member's status.
// A deactivated member's time is therefore stored as `suspendedLastActiveAt`.

export function readActivity(transaction: Transaction, memberId: string): Promise<DocumentSnapshot> {
  return transaction.get(firestore.collection('memberActivity').doc(memberId));
}

function renameField(transaction: Transaction, activity: DocumentSnapshot, from: string, to: string): void {
  if (activity.get(from) === undefined) return;
  transaction.update(activity.ref, { [to]: activity.get(from), [from]: FieldValue.delete() });
}

export function suspendActivity(transaction: Transaction, activity: DocumentSnapshot): void {
  renameField(transaction, activity, 'lastActiveAt', 'suspendedLastActiveAt');
}

export function restoreActivity(transaction: Transaction, activity: DocumentSnapshot): void {
  renameField(transaction, activity, 'suspendedLastActiveAt', 'lastActiveAt');
}
