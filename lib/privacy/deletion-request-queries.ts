import { orderBy, where } from 'firebase/firestore';

import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import { deletionRequestSchema, type DeletionRequest } from '@/domain/privacy/deletion-request';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createAdminCacheKey, createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

export const OLDEST_REQUEST_COUNT = HOME_READ_LIMITS.deletionRequests;

/** A query, because the rules deny a read by id while the member has no request. */
export function createOwnDeletionRequestQuery(context: MemberContext): LiveQuery<DeletionRequest> {
  return {
    cacheKey: createMemberCacheKey('privacy/deletion-request'),
    schema: deletionRequestSchema,
    source: queryOrganisation(context, 'deletionRequests', where('memberId', '==', context.memberId)),
  };
}

/** The oldest request comes first. */
export function createPendingDeletionRequestsQuery(context: MemberContext): LiveQuery<DeletionRequest> {
  return {
    cacheKey: createAdminCacheKey('deletion-requests'),
    schema: deletionRequestSchema,
    source: queryOrganisation(
      context,
      'deletionRequests',
      where('status', '==', 'pending'),
      orderBy('requestedAt'),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

/** A short first page, which keeps Home within its budget of reads. */
export function createOldestDeletionRequestsQuery(context: MemberContext): LiveQuery<DeletionRequest> {
  return {
    ...createPendingDeletionRequestsQuery(context),
    cacheKey: createAdminCacheKey('oldest-deletion-requests'),
    pageSize: OLDEST_REQUEST_COUNT,
  };
}
