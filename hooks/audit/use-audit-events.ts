import { useSession } from '@/context/session-context';
import type { AuditEvent } from '@/domain/audit/audit-event';
import { describeAuditEvent, isCycleEvent, isSurveyEvent } from '@/domain/audit/describe-audit-event';
import { useMember } from '@/hooks/directory/use-directory';
import { useLiveDocument, useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import { createAuditEventsQuery, type AuditFilter } from '@/lib/audit/audit-queries';
import { createAdminCycleQuery } from '@/lib/cycles/cycle-queries';
import { createSurveyQuery } from '@/lib/surveys/survey-queries';

export function useAuditEvents(filter: AuditFilter): LiveQueryResult<AuditEvent> {
  return useLiveQuery(createAuditEventsQuery(useSession(), filter));
}

/** Events hold ids only, so names come from the member directory, the cycle and the survey. */
export function useAuditEventDescription(event: AuditEvent): string {
  const session = useSession();
  const targetMember = useMember(event.targetId);
  const manager = useMember(event.value ?? '');
  const { document: cycle } = useLiveDocument(
    isCycleEvent(event) ? createAdminCycleQuery(session, event.targetId) : null,
  );
  const { document: survey } = useLiveDocument(
    isSurveyEvent(event) ? createSurveyQuery(session, event.targetId) : null,
  );

  function getTargetName(): string {
    if (isCycleEvent(event)) return cycle?.name ?? 'a review cycle';
    return isSurveyEvent(event) ? (survey?.name ?? 'a survey') : targetMember.name;
  }

  return describeAuditEvent(event, {
    targetName: getTargetName(),
    managerName: manager.name,
  });
}
