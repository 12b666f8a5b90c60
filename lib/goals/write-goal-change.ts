import { doc, serverTimestamp, type DocumentData, type Transaction } from 'firebase/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import {
  applyCheckIn,
  applyEdit,
  assertEditApplies,
  createCheckIn,
  createGoal,
} from '@/domain/goals/apply-goal-change';
import { goalSchema, type Goal } from '@/domain/goals/goal';
import type { GoalChange } from '@/domain/goals/goal-change';
import { toCheckInDocument, toGoalDocument } from '@/domain/goals/goal-documents';
import { parseDocument } from '@/domain/validation/parse-document';
import { UnexplainedDenialError } from '@/lib/errors/unexplained-denial-error';
import { catchPermissionDenied, commitWrite } from '@/lib/firestore/direct-writes';
import type { MemberContext } from '@/lib/session/member-context';
import { requireActiveMember } from '@/lib/session/require-active-member';

async function writeChange(
  { firestore, orgId, memberId }: MemberContext,
  transaction: Transaction,
  changeId: string,
  change: GoalChange,
): Promise<void> {
  const reference = doc(firestore, 'goals', change.goalId);
  const toDocument = (goal: Goal): DocumentData => ({
    ...toGoalDocument(goal),
    updatedAt: serverTimestamp(),
  });

  if (change.kind === 'create') {
    const goal = createGoal({ orgId, ownerId: memberId }, change);
    transaction.set(reference, { ...toDocument(goal), createdAt: serverTimestamp() });
    return;
  }

  const goal = parseDocument(await transaction.get(reference), goalSchema);
  if (change.kind === 'edit') {
    if (goal.editIds.includes(changeId)) return;
    assertEditApplies(goal, change);
    transaction.update(reference, toDocument(applyEdit(goal, changeId, change)));
    return;
  }

  const checkInReference = doc(firestore, 'goalCheckIns', changeId);
  if ((await transaction.get(checkInReference)).exists()) return;
  transaction.update(reference, toDocument(applyCheckIn(goal, change))).set(checkInReference, {
    ...toCheckInDocument(createCheckIn(goal, changeId, change)),
    createdAt: serverTimestamp(),
  });
}

/** Resolves to null for a goal that is missing or hidden. A transaction reads past the SDK's listeners. */
function findGoal({ firestore }: MemberContext, goalId: string): Promise<Goal | null> {
  const read = commitWrite(firestore, async (transaction) =>
    parseDocument(await transaction.get(doc(firestore, 'goals', goalId)), goalSchema),
  );
  return catchPermissionDenied(read, () => null);
}

/** The rules give no reason for a denial. When none is found, the cause was transient and the outbox retries. */
async function resolveDenial(context: MemberContext, changeId: string, change: GoalChange): Promise<void> {
  await requireActiveMember(context);
  const goal = await findGoal(context, change.goalId);
  // The rules deny a repeated creation, because it would change `createdAt`.
  if (change.kind === 'create' && goal) return;
  if (change.kind !== 'create' && !goal)
    throw new RefusalError('not_found', `Goal ${change.goalId} is missing`);

  const baseParentId = change.kind === 'edit' ? change.baseFields.parentId : null;
  if (change.kind === 'check_in' || !change.fields.parentId || change.fields.parentId === baseParentId) {
    throw new UnexplainedDenialError(
      `The rules denied ${change.kind} of goal ${change.goalId} for no known cause`,
    );
  }

  const parent = await findGoal(context, change.fields.parentId);
  if (parent?.visibility === 'everyone') {
    throw new RefusalError('goal_parent_invalid', `Parent ${parent.id} makes a loop or too long a chain`);
  }
  // The parent became private before delivery. The link would have disappeared after an earlier one, too.
  await writeGoalChange(context, changeId, { ...change, fields: { ...change.fields, parentId: null } });
}

/** Changes one of the member's own goals. A repeat with the same `changeId` changes nothing. */
export function writeGoalChange(context: MemberContext, changeId: string, change: GoalChange): Promise<void> {
  return catchPermissionDenied(
    commitWrite(context.firestore, (transaction) => writeChange(context, transaction, changeId, change)),
    () => resolveDenial(context, changeId, change),
  );
}
