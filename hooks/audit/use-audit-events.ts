import { useSession } from '@/context/session-context';
import type { AuditEvent } from '@/domain/audit/audit-event';
import { describeAuditEvent, isCycleEvent } from '@/domain/audit/describe-audit-event';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveDocument, useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createAuditEventsQuery, type AuditFilter } from '@/lib/audit/audit-queries';
import { createAdminCycleQuery } from '@/lib/cycles/cycle-queries';

export function useAuditEvents(filter: AuditFilter): LiveQueryResult<AuditEvent> {
  return useLiveQuery(createAuditEventsQuery(useSession(), filter));
}

/** Events hold ids only, so names come from the member directory and the cycle. */
export function useAuditEventDescription(event: AuditEvent): string {
  const session = useSession();
  const targetMember = useMember(event.targetId);
  const manager = useMember(event.value ?? '');
  const { document: cycle } = useLiveDocument(
    isCycleEvent(event) ? createAdminCycleQuery(session, event.targetId) : null,
  );

  return describeAuditEvent(event, {
    targetName: isCycleEvent(event) ? (cycle?.name ?? 'a review cycle') : targetMember.name,
    managerName: manager.name,
  });
}
