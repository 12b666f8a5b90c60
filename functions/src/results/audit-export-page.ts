import { millisecondsInMinute } from 'date-fns/constants';

import { auditEventSchema } from '@/domain/audit/audit-event';
import type { ExportFileKind } from '@/domain/cycles/cycle-export';

import { recordAuditEvent } from '../audit/record-audit-event';
import { listDocuments, queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';

const DEDUPLICATION_WINDOW_MS = 10 * millisecondsInMinute;

interface ExportPage {
  orgId: string;
  actorId: string;
  cycleId: string;
  kind: ExportFileKind;
  isFirstPage: boolean;
}

async function hasRecentEvent({ orgId, actorId, cycleId, kind }: ExportPage): Promise<boolean> {
  const query = queryOrganisation('auditEvents', orgId)
    .where('action', '==', 'cycle_exported')
    .where('actorId', '==', actorId)
    .where('targetId', '==', cycleId)
    .where('value', '==', kind);
  const events = await listDocuments(query, auditEventSchema);
  return events.some(({ createdAt }) => Date.now() - createdAt < DEDUPLICATION_WINDOW_MS);
}

/** The caller chooses the cursor, so a later page is audited too, unless a recent event covers it. */
export async function auditExportPage(page: ExportPage): Promise<void> {
  const { orgId, actorId, cycleId, kind, isFirstPage } = page;
  if (!isFirstPage && (await hasRecentEvent(page))) return;

  const batch = firestore.batch();
  recordAuditEvent(batch, { orgId, actorId, action: 'cycle_exported', targetId: cycleId, value: kind });
  await batch.commit();
}
