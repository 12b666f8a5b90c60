import type { Transaction } from 'firebase-admin/firestore';

import { planAssignments, type AssignmentPlan } from '@/domain/cycles/plan-assignments';

import { readReportingLines } from '../directory/read-reporting-lines';

/** Plans the self and manager assignments of `memberIds` from the current reporting lines. */
export async function readAssignmentPlan(
  orgId: string,
  memberIds: readonly string[],
  transaction?: Transaction,
): Promise<AssignmentPlan> {
  const members = await readReportingLines(orgId, memberIds, transaction);
  const unreadManagerIds = [...members.values()].flatMap(({ managerId }) =>
    managerId === null || members.has(managerId) ? [] : managerId,
  );
  const managers = await readReportingLines(orgId, unreadManagerIds, transaction);
  return planAssignments(memberIds, new Map([...members, ...managers]));
}
