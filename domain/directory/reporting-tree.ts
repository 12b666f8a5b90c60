import { sortManagersFirst } from '@/domain/members/reporting-lines';

import type { DirectoryMember } from './directory-member';

type TreeMember = Pick<DirectoryMember, 'id' | 'managerId'>;

export interface ReportingTree<Member> {
  membersById: ReadonlyMap<string, Member>;
  /** The key `null` holds the roots: the members whose manager is not in the tree. */
  reportsByManagerId: ReadonlyMap<string | null, readonly Member[]>;
}

function getManagerId(membersById: ReadonlyMap<string, TreeMember>, memberId: string): string | null {
  const managerId = membersById.get(memberId)?.managerId;
  return managerId && membersById.has(managerId) ? managerId : null;
}

export function buildReportingTree<Member extends TreeMember>(
  members: readonly Member[],
): ReportingTree<Member> {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const reportsByManagerId = new Map<string | null, Member[]>();
  for (const member of members) {
    const managerId = getManagerId(membersById, member.id);
    const reports = reportsByManagerId.get(managerId) ?? [];
    reports.push(member);
    reportsByManagerId.set(managerId, reports);
  }
  return { membersById, reportsByManagerId };
}

export function countReports(tree: ReportingTree<TreeMember>, memberId: string): number {
  return tree.reportsByManagerId.get(memberId)?.length ?? 0;
}

/** Lists the direct reports of `managerId`, or the roots for `null`. Those who manage someone come first. */
export function listReports<Member extends TreeMember>(
  tree: ReportingTree<Member>,
  managerId: string | null,
): Member[] {
  const reports = tree.reportsByManagerId.get(managerId) ?? [];
  const isManager = ({ id }: Member): boolean => countReports(tree, id) > 0;
  return [...reports.filter(isManager), ...reports.filter((report) => !isManager(report))];
}

/** Lists the members from a root down to `memberId`. Empty when `memberId` is not in the tree. */
export function listManagerChain<Member extends TreeMember>(
  { membersById }: ReportingTree<Member>,
  memberId: string | null,
): Member[] {
  const chainIds = sortManagersFirst(memberId ? [memberId] : [], (id) => getManagerId(membersById, id));
  return chainIds.flatMap((id) => membersById.get(id) ?? []);
}

/** Returns the manager of the nearest team: `memberId` if they have reports, otherwise their own manager. */
export function findTeamManagerId(tree: ReportingTree<TreeMember>, memberId: string): string | null {
  return countReports(tree, memberId) > 0 ? memberId : getManagerId(tree.membersById, memberId);
}
