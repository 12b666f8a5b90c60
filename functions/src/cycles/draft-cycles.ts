import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { deleteCycleContract, saveCycleContract, type CycleEdit } from '@/domain/cycles/cycle-contracts';
import { toCycleInput, type CycleInput } from '@/domain/cycles/cycle-input';
import { mergeCycleInputs } from '@/domain/cycles/merge-cycle-inputs';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { RefusalError } from '@/domain/errors/refusal-error';

import { getOrganisation } from '../organisations/get-organisation';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { findDocument } from '../platform/documents';
import {
  ADMIN_ONLY,
  getCycleReference,
  getParticipantsReference,
  requireCycle,
  requireEditable,
  requireParticipants,
  updateCycle,
} from './cycle-documents';

async function mergeEdit(
  transaction: Transaction,
  cycle: Cycle,
  { values, baseValues, overwritesConflicts }: CycleEdit,
): Promise<CycleInput> {
  if (!baseValues) return values;

  const saved = toCycleInput(cycle, await requireParticipants(cycle, transaction));
  const { input, conflictingFields } = mergeCycleInputs({ base: baseValues, edited: values, saved });
  if (conflictingFields.length > 0 && !overwritesConflicts) {
    throw new RefusalError('cycle_edit_conflict', `${conflictingFields.join(', ')} changed since baseValues`);
  }
  return input;
}

/** A start date that moves to today or earlier would launch a scheduled cycle at once, unconfirmed. */
async function isScheduleCancelled(cycle: Cycle, startDate: string): Promise<boolean> {
  if (cycle.scheduledById === undefined || startDate === cycle.startDate) return false;
  return startDate <= getCalendarDate(Date.now(), (await getOrganisation(cycle.orgId)).timeZone);
}

export const saveCycle = defineMemberCallable(saveCycleContract, ADMIN_ONLY, (edit, caller) =>
  runAdminTransaction(caller, async (transaction) => {
    const { orgId } = caller;
    const reference = getCycleReference(edit.cycleId);
    const isNew = !edit.baseValues && !(await transaction.get(reference)).exists;
    const cycle = isNew ? null : await requireCycle({ id: edit.cycleId, orgId }, transaction);
    if (cycle) requireEditable(cycle);
    const { participantIds, ...fields } = cycle ? await mergeEdit(transaction, cycle, edit) : edit.values;

    if (cycle) {
      const isCancelled = await isScheduleCancelled(cycle, fields.startDate);
      updateCycle(transaction, cycle.id, {
        ...fields,
        ...(isCancelled && { scheduledById: FieldValue.delete() }),
      });
    } else {
      const now = FieldValue.serverTimestamp();
      transaction.create(reference, { ...fields, orgId, status: 'draft', createdAt: now, updatedAt: now });
    }
    transaction.set(getParticipantsReference(edit.cycleId), {
      orgId,
      participantIds: [...new Set(participantIds)],
      removedIds: [],
    });
    return null;
  }),
);

export const deleteCycle = defineMemberCallable(deleteCycleContract, ADMIN_ONLY, ({ cycleId }, caller) =>
  runAdminTransaction(caller, async (transaction) => {
    const address = { collection: 'cycles', id: cycleId, orgId: caller.orgId };
    const cycle = await findDocument(address, cycleSchema, transaction);
    if (!cycle) return null;

    requireEditable(cycle);
    transaction.delete(getCycleReference(cycleId));
    transaction.delete(getParticipantsReference(cycleId));
    return null;
  }),
);
