import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

import type { AuditEvent } from '@/domain/audit/audit-event';

import { firestore } from '../platform/firebase';

/** A transaction or a write batch. */
interface AtomicWriter {
  create(reference: DocumentReference, data: DocumentData): unknown;
}

type NewAuditEvent = Omit<AuditEvent, 'id' | 'createdAt'>;

/** Adds the event to `writer`, so that it commits together with the change that it describes. */
export function recordAuditEvent(writer: AtomicWriter, event: NewAuditEvent): void {
  writer.create(firestore.collection('auditEvents').doc(), {
    ...event,
    createdAt: FieldValue.serverTimestamp(),
  });
}

/** For a request whose repeat changes nothing that could identify it. It reads, so call it before any write. */
export async function recordAuditEventOnce(transaction: Transaction, event: NewAuditEvent): Promise<void> {
  const { action, targetId, actorId } = event;
  const reference = firestore.collection('auditEvents').doc(`${action}_${targetId}_${actorId}`);
  const { exists } = await transaction.get(reference);
  if (!exists) transaction.create(reference, { ...event, createdAt: FieldValue.serverTimestamp() });
}
