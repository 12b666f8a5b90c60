import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CollectionName } from '@/domain/collections/collection-registry';
import {
  cycleParticipantsSchema,
  cycleSchema,
  isCycleEditable,
  type Cycle,
  type CycleParticipants,
} from '@/domain/cycles/cycle';
import { RefusalError } from '@/domain/errors/refusal-error';

import { queryOrganisation, requireDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

export type CycleAddress = Pick<Cycle, 'id' | 'orgId'>;

export const ADMIN_ONLY = { roles: ['admin'] } as const;
export const MANAGERS_AND_ADMINS = { roles: ['manager', 'admin'] } as const;

export function getCycleReference(cycleId: string): DocumentReference {
  return firestore.collection('cycles').doc(cycleId);
}

export function getParticipantsReference(cycleId: string): DocumentReference {
  return firestore.collection('cycleParticipants').doc(cycleId);
}

export function requireCycle({ id, orgId }: CycleAddress, transaction?: Transaction): Promise<Cycle> {
  return requireDocument({ collection: 'cycles', id, orgId }, cycleSchema, transaction);
}

/** Reading the cycle in `transaction` orders the caller's writes before a concurrent close. */
export async function requireOpenCycle(address: CycleAddress, transaction: Transaction): Promise<Cycle> {
  const cycle = await requireCycle(address, transaction);
  if (cycle.status !== 'open') {
    throw new RefusalError('cycle_not_open', `Cycle ${cycle.id} has status ${cycle.status}; expected open`);
  }
  return cycle;
}

export function requireEditable(cycle: Cycle): void {
  if (!isCycleEditable(cycle)) {
    throw new RefusalError('cycle_already_launched', `The launch of cycle ${cycle.id} has started`);
  }
}

/** True while the cycle is launching or open, which is when its assignments can change. */
export function isCycleRunning({
  status,
  launchProgress,
}: Pick<Cycle, 'status' | 'launchProgress'>): boolean {
  return status === 'open' || (status === 'draft' && launchProgress !== undefined);
}

export function requireParticipants(
  { id, orgId }: CycleAddress,
  transaction?: Transaction,
): Promise<CycleParticipants> {
  return requireDocument(
    { collection: 'cycleParticipants', id, orgId },
    cycleParticipantsSchema,
    transaction,
  );
}

/** Always sets `updatedAt`, on which analytics and the progress page refresh. */
export function updateCycle(transaction: Transaction, cycleId: string, changes: DocumentData = {}): void {
  transaction.update(getCycleReference(cycleId), { ...changes, updatedAt: FieldValue.serverTimestamp() });
}

export function queryCycleDocuments(collection: CollectionName, cycle: CycleAddress): Query {
  return queryOrganisation(collection, cycle.orgId).where('cycleId', '==', cycle.id);
}
