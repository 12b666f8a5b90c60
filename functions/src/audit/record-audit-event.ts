import { FieldValue, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';

import type { AuditEvent } from '@/domain/audit/audit-event';

import { firestore } from '../platform/firebase';

/** A transaction or a write batch. */
interface AtomicWriter {
  create(reference: DocumentReference, data: DocumentData): unknown;
}

/** Adds the event to `writer`, so that it commits together with the change that it describes. */
export function recordAuditEvent(writer: AtomicWriter, event: Omit<AuditEvent, 'id' | 'createdAt'>): void {
  writer.create(firestore.collection('auditEvents').doc(), {
    ...event,
    createdAt: FieldValue.serverTimestamp(),
  });
}
