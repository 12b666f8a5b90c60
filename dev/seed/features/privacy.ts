import { CYCLE_IDS } from '@/dev/seed/demo-cycles';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { getPastDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import type { AuditEvent } from '@/domain/audit/audit-event';

type AuditRow = readonly [
  ageInDays: number,
  actorId: string,
  action: AuditEvent['action'],
  targetId: string,
  value: string | null,
];

const REQUESTER_ID = 'kenji-watanabe';

const AUDIT_ROWS: readonly AuditRow[] = [
  [2, REQUESTER_ID, 'member_data_exported', REQUESTER_ID, null],
  [9, MEMBER_IDS.admin, 'cycle_launched', CYCLE_IDS.open, null],
  [12, MEMBER_IDS.admin, 'status_changed', MEMBER_IDS.deactivated, 'deactivated'],
  [16, MEMBER_IDS.admin, 'cycle_launched', CYCLE_IDS.overdue, null],
  [21, MEMBER_IDS.admin, 'manager_changed', MEMBER_IDS.longName, MEMBER_IDS.manager],
  [34, MEMBER_IDS.admin, 'manager_changed', MEMBER_IDS.peer, MEMBER_IDS.manager],
  [60, MEMBER_IDS.admin, 'role_changed', MEMBER_IDS.manager, 'manager'],
  [90, MEMBER_IDS.admin, 'cycle_closed', CYCLE_IDS.closed, null],
  [105, MEMBER_IDS.admin, 'cycle_launched', CYCLE_IDS.closed, null],
];

export async function seedFeature({ firestore, orgId }: SeededCompany): Promise<void> {
  const auditEvents = AUDIT_ROWS.map(([ageInDays, actorId, action, targetId, value], index) => ({
    id: `audit-${index + 1}`,
    orgId,
    actorId,
    action,
    targetId,
    value,
    createdAt: getPastDate(ageInDays),
  }));
  await writeDocuments(firestore, 'auditEvents', auditEvents);
  await writeDocuments(firestore, 'deletionRequests', [
    {
      id: REQUESTER_ID,
      orgId,
      memberId: REQUESTER_ID,
      status: 'pending',
      requestedAt: getPastDate(2),
      completedAt: null,
    },
  ]);
}
