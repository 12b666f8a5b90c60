import type { Query } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { calculateCoverage, type CoveragePair } from '@/domain/analytics/meeting-coverage';
import type { DepartmentFigures } from '@/domain/analytics/organisation-summary';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import { memberSchema } from '@/domain/members/member';
import { hasRecentMeeting } from '@/domain/one-on-ones/meeting';
import { createPair } from '@/domain/one-on-ones/pair';

import { readRemovedIds } from '../cycles/cycle-completion';
import { queryCycleDocuments, type CycleAddress } from '../cycles/cycle-documents';
import { listDocuments, queryOrganisation, streamDocuments } from '../platform/documents';
import { listRecognisedIds, readMemberEvents } from './member-events';
import type { TimeRange } from './time-range';

const MEMBERS_PER_READ = 500;
/** Keeps the summary far below Firestore's document size. The largest departments are kept. */
const MAX_DEPARTMENT_COUNT = 500;

const comparedMemberSchema = z.pick(memberSchema, {
  id: true,
  status: true,
  role: true,
  managerId: true,
  department: true,
});

type ComparedMember = z.infer<typeof comparedMemberSchema>;
type DepartmentName = DepartmentFigures['name'];

interface ComparisonRequest {
  orgId: string;
  today: string;
  /** The 30-day window. */
  range: TimeRange;
  cycle: CycleAddress | null;
  /** Departments whose coverage was computed earlier today, or null to compute it. */
  coverageSource: readonly DepartmentFigures[] | null;
}

export function listComparedMembers(orgId: string): Promise<ComparedMember[]> {
  const query = queryOrganisation('members', orgId).select('status', 'role', 'managerId', 'department');
  return listDocuments(query, comparedMemberSchema);
}

function groupByDepartment(members: readonly ComparedMember[]): Map<DepartmentName, ComparedMember[]> {
  const groups = new Map<DepartmentName, ComparedMember[]>();
  for (const member of members) {
    const group = groups.get(member.department) ?? [];
    group.push(member);
    groups.set(member.department, group);
  }
  return groups;
}

async function readIds(query: Query): Promise<Set<string>> {
  return new Set((await query.select().get()).docs.map(({ id }) => id));
}

async function readRecognisedIds(members: readonly ComparedMember[], range: TimeRange): Promise<Set<string>> {
  const ids: string[] = [];
  for (const batch of splitIntoBatches(members, MEMBERS_PER_READ)) {
    const memberIds = batch.map(({ id }) => id);
    ids.push(...listRecognisedIds(await readMemberEvents(memberIds, range), range));
  }
  return new Set(ids);
}

/** Returns the statuses of the named reviews about each member. Pooled reviews are in another collection. */
async function readReviewStatuses(cycle: CycleAddress | null): Promise<Map<string, string[]>> {
  const statusesBySubjectId = new Map<string, string[]>();
  if (!cycle) return statusesBySubjectId;

  const assignments = queryCycleDocuments('assignments', cycle).select('subjectId', 'status');
  for await (const assignment of streamDocuments(assignments)) {
    const { subjectId, status } = assignment.data();
    statusesBySubjectId.set(subjectId, [...(statusesBySubjectId.get(subjectId) ?? []), status]);
  }
  for (const id of await readRemovedIds(cycle)) statusesBySubjectId.delete(id);
  return statusesBySubjectId;
}

async function readCoverage(
  activeMembers: readonly ComparedMember[],
  { orgId, today, coverageSource }: ComparisonRequest,
): Promise<Map<DepartmentName, number | null>> {
  // If coverage followed an edit at once, moving one member would show whether they had had a 1:1.
  if (coverageSource) return new Map(coverageSource.map((item) => [item.name, item.coveragePercentage]));

  const metPairIds = new Set<string>();
  for await (const pair of streamDocuments(queryOrganisation('oneOnOnes', orgId).select('meetings'))) {
    if (hasRecentMeeting(pair.get('meetings'), today)) metPairIds.add(pair.id);
  }
  const activeIds = new Set(activeMembers.map(({ id }) => id));
  const adminIds = activeMembers.filter(({ role }) => role === 'admin').map(({ id }) => id);

  function toPairs({ id, managerId }: ComparedMember): CoveragePair[] {
    if (managerId === null || !activeIds.has(managerId)) return [];
    return [{ reportId: id, managerId, hasMet: metPairIds.has(createPair(managerId, id).id) }];
  }
  return new Map(
    [...groupByDepartment(activeMembers)].map(([name, group]) => [
      name,
      calculateCoverage(group.flatMap(toPairs), adminIds),
    ]),
  );
}

/** Counts each member in the department that they are in now. Largest department first. */
export async function compareDepartments(
  members: readonly ComparedMember[],
  request: ComparisonRequest,
): Promise<DepartmentFigures[]> {
  const { orgId, range, cycle } = request;
  const activeMembers = members.filter(({ status }) => status === 'active');
  const [recentlyActiveIds, recognisedIds, statusesBySubjectId, coverageByName] = await Promise.all([
    readIds(
      queryOrganisation('memberActivity', orgId).where('lastActiveAt', '>=', new Date(range.startTime)),
    ),
    readRecognisedIds(activeMembers, range),
    readReviewStatuses(cycle),
    readCoverage(activeMembers, request),
  ]);

  return [...groupByDepartment(members)]
    .map(([name, group]) => {
      const activeIds = group.filter(({ status }) => status === 'active').map(({ id }) => id);
      const statuses = group.flatMap(({ id }) => statusesBySubjectId.get(id) ?? []);
      return {
        name,
        activeMemberCount: activeIds.length,
        recentlyActiveCount: activeIds.filter((id) => recentlyActiveIds.has(id)).length,
        recognisedCount: activeIds.filter((id) => recognisedIds.has(id)).length,
        coveragePercentage: coverageByName.get(name) ?? null,
        submittedReviewCount: statuses.filter((status) => status === 'submitted').length,
        reviewCount: statuses.length,
      };
    })
    .filter(({ activeMemberCount, reviewCount }) => activeMemberCount > 0 || reviewCount > 0)
    .sort((first, second) => second.activeMemberCount - first.activeMemberCount)
    .slice(0, MAX_DEPARTMENT_COUNT);
}
