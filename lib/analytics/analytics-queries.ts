import { doc, orderBy, where } from 'firebase/firestore';
import * as z from 'zod/mini';

import { analyticsSchema, type AnalyticsScope } from '@/domain/analytics/analytics';
import {
  getOrganisationRevisionId,
  getTeamRevisionId,
  revisionSchema,
  type Revision,
} from '@/domain/analytics/revision';
import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { timestampSchema } from '@/domain/validation/field-schemas';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import {
  createAdminCacheKey,
  createCacheStorageKey,
  createManagerCacheKey,
  type CacheKey,
} from '@/lib/live-queries/cache-keys';
import type { LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';
import type { StorageKey } from '@/lib/storage/member-storage';

const storedAnalyticsSchema = z.object({ analytics: analyticsSchema, fetchedAt: timestampSchema });
const cycleChangeSchema = z.pick(cycleSchema, { id: true, updatedAt: true });

export type StoredAnalytics = z.infer<typeof storedAnalyticsSchema>;

function createScopeCacheKey(scope: AnalyticsScope, name: string): CacheKey {
  return scope === 'team' ? createManagerCacheKey(name) : createAdminCacheKey(name);
}

export function createAnalyticsStorageKey(scope: AnalyticsScope): StorageKey<StoredAnalytics> {
  return createCacheStorageKey(createScopeCacheKey(scope, 'analytics'), storedAnalyticsSchema);
}

export function createRevisionQuery(
  { firestore, memberId, orgId }: MemberContext,
  scope: AnalyticsScope,
): LiveQuery<Revision> {
  const revisionId = scope === 'team' ? getTeamRevisionId(memberId) : getOrganisationRevisionId(orgId);
  return {
    cacheKey: createScopeCacheKey(scope, 'analytics-revision'),
    schema: revisionSchema,
    source: doc(firestore, 'analyticsRevisions', revisionId),
  };
}

/** For admins. Devices watch cycles directly, so that no trigger writes a revision per team. */
export function createLatestCycleChangeQuery(
  context: MemberContext,
): LiveQuery<Pick<Cycle, 'id' | 'updatedAt'>> {
  return {
    cacheKey: createAdminCacheKey('latest-cycle-change'),
    schema: cycleChangeSchema,
    source: queryOrganisation(
      context,
      'cycles',
      where('status', 'in', ['open', 'closed']),
      orderBy('updatedAt', 'desc'),
    ),
    pageSize: 1,
  };
}
