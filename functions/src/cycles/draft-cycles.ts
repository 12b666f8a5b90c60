import { FieldValue } from 'firebase-admin/firestore';

import { cycleSchema, isCycleEditable, type Cycle } from '@/domain/cycles/cycle';
import { deleteCycleContract, saveCycleContract } from '@/domain/cycles/cycle-contracts';
import { RefusalError } from '@/domain/errors/refusal-error';

import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';
import {
  ADMIN_ONLY,
  getCycleReference,
  getParticipantsReference,
  requireCycle,
  updateCycle,
} from './cycle-documents';

function requireEditable(cycle: Cycle): void {
  if (!isCycleEditable(cycle)) {
    throw new RefusalError('cycle_already_launched', `The launch of cycle ${cycle.id} has started`);
  }
}

export const saveCycle = defineMemberCallable(
  saveCycleContract,
  ADMIN_ONLY,
  ({ cycleId, participantIds, ...fields }, { orgId }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getCycleReference(cycleId);
      if ((await transaction.get(reference)).exists) {
        requireEditable(await requireCycle({ id: cycleId, orgId }, transaction));
        updateCycle(transaction, cycleId, fields);
      } else {
        const now = FieldValue.serverTimestamp();
        transaction.create(reference, { ...fields, orgId, status: 'draft', createdAt: now, updatedAt: now });
      }
      transaction.set(getParticipantsReference(cycleId), {
        orgId,
        participantIds: [...new Set(participantIds)],
        removedIds: [],
      });
      return null;
    }),
);

export const deleteCycle = defineMemberCallable(deleteCycleContract, ADMIN_ONLY, ({ cycleId }, { orgId }) =>
  firestore.runTransaction(async (transaction) => {
    const cycle = await findDocument({ collection: 'cycles', id: cycleId, orgId }, cycleSchema, transaction);
    if (!cycle) return null;

    requireEditable(cycle);
    transaction.delete(getCycleReference(cycleId));
    transaction.delete(getParticipantsReference(cycleId));
    return null;
  }),
);
