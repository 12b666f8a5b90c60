import type { Transaction } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Cycle } from '@/domain/cycles/cycle';
import type { ReportingLine } from '@/domain/cycles/plan-assignments';

import { readReportingLines } from '../directory/read-reporting-lines';
import { queryOrganisation } from '../platform/documents';

// Below the limit of 30 values for `in`: Firestore also limits a query to 100 filters in disjunctive normal form.
export const IDS_PER_QUERY = 20;

export async function listReportIds(
  orgId: string,
  managerIds: readonly string[],
  transaction?: Transaction,
): Promise<string[]> {
  const snapshots = await Promise.all(
    splitIntoBatches(managerIds, IDS_PER_QUERY).map((ids) => {
      const query = queryOrganisation('members', orgId).where('managerId', 'in', ids).select();
      return transaction ? transaction.get(query) : query.get();
    }),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ id }) => id));
}

/** Reads the subjects, their managers, `otherIds` and, in a cycle with upward reviews, the subjects' reports. */
export async function readSubjectLines(
  { orgId, settings }: Cycle,
  { subjectIds, otherIds = [] }: { subjectIds: readonly string[]; otherIds?: readonly string[] },
  transaction?: Transaction,
): Promise<Map<string, ReportingLine>> {
  const [subjects, reportIds] = await Promise.all([
    readReportingLines(orgId, subjectIds, transaction),
    settings.hasUpwardReviews ? listReportIds(orgId, subjectIds, transaction) : [],
  ]);
  const managerIds = [...subjects.values()].flatMap(({ managerId }) => managerId ?? []);
  const unreadIds = [...managerIds, ...reportIds, ...otherIds].filter((id) => !subjects.has(id));
  return new Map([...subjects, ...(await readReportingLines(orgId, unreadIds, transaction))]);
}
