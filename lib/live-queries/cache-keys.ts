import type * as z from 'zod/mini';

import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { StorageKey } from '@/lib/storage/member-storage';

/** Names a copy of server data, and the role without which the device must drop it. */
export type CacheKey =
  | { requiredRole: 'member' | 'manager' | 'admin'; name: string }
  | { requiredRole: 'report_manager'; reportId: string; name: string };

type Reader = Pick<DirectoryMember, 'id' | 'role'>;
type MembersById = ReadonlyMap<string, Pick<DirectoryMember, 'managerId'>>;

/** For data whose access depends on neither the member's role nor a reporting line. */
export function createMemberCacheKey(name: string): CacheKey {
  return { requiredRole: 'member', name };
}

/** For data that is readable only while the member is a manager or an admin. */
export function createManagerCacheKey(name: string): CacheKey {
  return { requiredRole: 'manager', name };
}

/** For data that is readable only while the member is an admin. */
export function createAdminCacheKey(name: string): CacheKey {
  return { requiredRole: 'admin', name };
}

/** For data that is readable only while the member manages `reportId`. */
export function createReportCacheKey(reportId: string, name: string): CacheKey {
  return { requiredRole: 'report_manager', reportId, name };
}

export function formatCacheKey(cacheKey: CacheKey): string {
  return cacheKey.requiredRole === 'report_manager'
    ? `${cacheKey.requiredRole}/${cacheKey.reportId}/${cacheKey.name}`
    : `${cacheKey.requiredRole}/${cacheKey.name}`;
}

/** Entries of the `cache` area that were not named by this function are removed as inaccessible. */
export function createCacheStorageKey<Value>(
  cacheKey: CacheKey,
  schema: z.ZodMiniType<Value>,
): StorageKey<Value> {
  return { area: 'cache', name: formatCacheKey(cacheKey), schema };
}

/** Denies an `entryName` that `formatCacheKey` did not produce. */
export function isCacheEntryAccessible(entryName: string, reader: Reader, membersById: MembersById): boolean {
  const [requiredRole, reportId = ''] = entryName.split('/');
  const accessByRole: Record<CacheKey['requiredRole'], boolean> = {
    member: true,
    manager: reader.role === 'manager' || reader.role === 'admin',
    admin: reader.role === 'admin',
    report_manager: membersById.get(reportId)?.managerId === reader.id,
  };
  return Object.entries(accessByRole).some(([role, hasAccess]) => role === requiredRole && hasAccess);
}
