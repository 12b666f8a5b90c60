import type { DirectoryMember } from '@/domain/directory/directory-member';

/** For data that is readable only while the member manages `reportId`. */
export function createReportCacheKey(reportId: string, name: string): string {
  return `report/${reportId}/${name}`;
}

/** For data that is readable only while the member is an admin. */
export function createAdminCacheKey(name: string): string {
  return `admin/${name}`;
}

/** For data that is readable only while the member is a manager or an admin. */
export function createManagerCacheKey(name: string): string {
  return `manager/${name}`;
}

export function isCacheKeyAccessible(
  cacheKey: string,
  member: DirectoryMember,
  membersById: ReadonlyMap<string, DirectoryMember>,
): boolean {
  const [scope, reportId = ''] = cacheKey.split('/');
  if (scope === 'report') return membersById.get(reportId)?.managerId === member.id;
  if (scope === 'admin') return member.role === 'admin';
  if (scope === 'manager') return member.role !== 'employee';
  return true;
}
