import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { calculateCoverage, type CoveragePair } from '@/domain/analytics/meeting-coverage';
import type { OrganisationSummary } from '@/domain/analytics/organisation-summary';
import { hasRecentMeeting } from '@/domain/one-on-ones/meeting';
import { createPair } from '@/domain/one-on-ones/pair';

import { queryOrganisation, streamDocuments } from '../platform/documents';

export async function computeDepartmentCoverage(
  orgId: string,
  members: readonly DocumentSnapshot[],
  today: string,
): Promise<OrganisationSummary['coverage']> {
  const metPairIds = new Set<string>();
  for await (const pair of streamDocuments(queryOrganisation('oneOnOnes', orgId).select('meetings'))) {
    if (hasRecentMeeting(pair.get('meetings'), today)) metPairIds.add(pair.id);
  }
  const activeMembers = members.filter((member) => member.get('status') === 'active');
  const activeIds = new Set(activeMembers.map(({ id }) => id));
  const adminIds = activeMembers.filter((member) => member.get('role') === 'admin').map(({ id }) => id);

  const pairsByDepartment = new Map<string | null, CoveragePair[]>();
  for (const member of activeMembers) {
    const { managerId, department = null } = member.data() ?? {};
    if (!activeIds.has(managerId)) continue;
    const pairs = pairsByDepartment.get(department) ?? [];
    pairs.push({
      reportId: member.id,
      managerId,
      hasMet: metPairIds.has(createPair(managerId, member.id).id),
    });
    pairsByDepartment.set(department, pairs);
  }
  return [...pairsByDepartment].flatMap(([department, pairs]) => {
    const percentage = calculateCoverage(pairs, adminIds);
    return percentage === null ? [] : { department, percentage };
  });
}
