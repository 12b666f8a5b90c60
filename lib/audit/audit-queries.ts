import { orderBy, where } from 'firebase/firestore';

import { auditEventSchema, type AuditEvent } from '@/domain/audit/audit-event';
import { AUDIT_ACTIONS_BY_CATEGORY, type AuditCategory } from '@/domain/audit/describe-audit-event';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createAdminCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

export type AuditFilter = AuditCategory | 'all';

export function createAuditEventsQuery(context: MemberContext, filter: AuditFilter): LiveQuery<AuditEvent> {
  const constraints = filter === 'all' ? [] : [where('action', 'in', AUDIT_ACTIONS_BY_CATEGORY[filter])];
  return {
    cacheKey: createAdminCacheKey(`audit/${filter}`),
    schema: auditEventSchema,
    source: queryOrganisation(context, 'auditEvents', ...constraints, orderBy('createdAt', 'desc')),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}
