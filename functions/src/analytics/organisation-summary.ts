import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { calculateDepartmentCoverage, isCoverageDue } from '@/domain/analytics/meeting-coverage';
import type { MemberStatistics } from '@/domain/analytics/member-statistics';
import { organisationSummarySchema, type OrganisationSummary } from '@/domain/analytics/organisation-summary';

import { countCycleCompletion } from '../cycles/cycle-completion';
import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { LaunchedCycle } from './launched-cycles';

interface SummarySources {
  orgId: string;
  today: string;
  cycles: readonly LaunchedCycle[];
  statisticsByMemberId: ReadonlyMap<string, MemberStatistics>;
}

export function getSummaryReference(orgId: string): DocumentReference {
  return firestore.collection('analyticsSummaries').doc(orgId);
}

function findSummary(orgId: string, transaction?: Transaction): Promise<OrganisationSummary | null> {
  const address = { collection: 'analyticsSummaries', id: orgId, orgId };
  return findDocument(address, organisationSummarySchema, transaction);
}

/** A cycle's completion never changes once its close has counted the pooled reviews. */
function isFinal({ status, resultsStage }: LaunchedCycle): boolean {
  return status === 'closed' && resultsStage !== 'preparing';
}

/** Returns the stored summary, after adding newly closed cycles and counting coverage if it is due. */
export async function refreshSummary({
  orgId,
  today,
  cycles,
  statisticsByMemberId,
}: SummarySources): Promise<OrganisationSummary> {
  const stored = await findSummary(orgId);
  const newCycles = cycles.filter((cycle) => isFinal(cycle) && !stored?.closedCompletionByCycleId[cycle.id]);
  if (stored && newCycles.length === 0 && !isCoverageDue(stored, today)) return stored;

  const newCompletions = Object.fromEntries(
    await Promise.all(newCycles.map(async ({ id }) => [id, await countCycleCompletion({ id, orgId })])),
  );
  // Concurrent requests must publish the same coverage, or an admin could move a member between them.
  return firestore.runTransaction(async (transaction) => {
    const current = await findSummary(orgId, transaction);
    const { coverageDate, coverage } =
      current && !isCoverageDue(current, today)
        ? current
        : { coverageDate: today, coverage: calculateDepartmentCoverage(statisticsByMemberId, today) };
    const closedCompletionByCycleId = { ...current?.closedCompletionByCycleId, ...newCompletions };
    const summary = { coverageDate, coverage, closedCompletionByCycleId };
    transaction.set(getSummaryReference(orgId), { orgId, ...summary });
    return summary;
  });
}
