import { FieldValue, type DocumentData, type Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import {
  applyCheckIn,
  applyEdit,
  assertEditApplies,
  createCheckIn,
  createGoal,
} from '@/domain/goals/apply-goal-change';
import { goalSchema, type Goal } from '@/domain/goals/goal';
import { changeCompanyGoalContract, type CheckInChange } from '@/domain/goals/goal-change';
import { toCheckInDocument, toGoalDocument } from '@/domain/goals/goal-documents';
import { parseDocument } from '@/domain/validation/parse-document';

import { recordAuditEvent } from '../audit/record-audit-event';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';

/** Everyone sees a company goal, and it supports no other. */
function toCompanyDocument(goal: Goal): DocumentData {
  const fields = toGoalDocument({ ...goal, visibility: 'everyone', parentId: null });
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

async function addCheckIn(
  transaction: Transaction,
  goal: Goal,
  id: string,
  change: CheckInChange,
): Promise<void> {
  const reference = firestore.collection('goalCheckIns').doc(id);
  if ((await transaction.get(reference)).exists) return;

  transaction
    .update(firestore.collection('goals').doc(goal.id), toCompanyDocument(applyCheckIn(goal, change)))
    .create(reference, {
      ...toCheckInDocument(createCheckIn(goal, id, change)),
      createdAt: FieldValue.serverTimestamp(),
    });
}

export const changeCompanyGoal = defineMemberCallable(
  changeCompanyGoalContract,
  { roles: ['admin'] },
  async ({ changeId, change }, caller) => {
    const { orgId } = caller;
    const reference = firestore.collection('goals').doc(change.goalId);
    const auditFields = { orgId, actorId: caller.id, targetId: change.goalId, value: null };

    await runAdminTransaction(caller, async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (change.kind === 'create' && !snapshot.exists) {
        const goal = createGoal({ orgId, ownerId: null }, change);
        transaction.create(reference, {
          ...toCompanyDocument(goal),
          createdAt: FieldValue.serverTimestamp(),
        });
        return recordAuditEvent(transaction, { ...auditFields, action: 'company_goal_created' });
      }
      if (snapshot.get('orgId') !== orgId || snapshot.get('ownerId') !== null) {
        throw new RefusalError('not_found', `${change.goalId} is not a company goal of ${orgId}`);
      }

      const goal = parseDocument(snapshot, goalSchema);
      if (change.kind === 'check_in') return addCheckIn(transaction, goal, changeId, change);
      if (change.kind === 'create' || goal.editIds.includes(changeId)) return;

      assertEditApplies(goal, change);
      transaction.update(reference, toCompanyDocument(applyEdit(goal, changeId, change)));
      recordAuditEvent(transaction, { ...auditFields, action: 'company_goal_edited' });
    });
    return null;
  },
);
