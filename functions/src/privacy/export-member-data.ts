import { exportMemberDataContract, type MemberExport } from '@/domain/privacy/member-export';

import { recordAuditEvent } from '../audit/record-audit-event';
import { getOrganisation } from '../organisations/get-organisation';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { collectMemberRecords } from './collect-member-records';
import { readRecords } from './export-records';

const MEMBER_ID_FIELDS = [
  'actorId',
  'fromId',
  'invitedById',
  'managerId',
  'recipientIds',
  'reportId',
  'requesterId',
  'responderId',
  'reviewerId',
  'subjectId',
  'toId',
];

async function resolveMemberNames(records: MemberExport['records']): Promise<Record<string, string>> {
  const memberIds = Object.values(records)
    .flat()
    .flatMap((record) => MEMBER_ID_FIELDS.flatMap((field) => record[field]))
    .filter((memberId) => typeof memberId === 'string');
  const members = await readRecords('members', memberIds);
  return Object.fromEntries(members.map(({ id, name }) => [id, String(name)]));
}

export const exportMemberData = defineMemberCallable(exportMemberDataContract, {}, async (_input, caller) => {
  const [organisation, records] = await Promise.all([
    getOrganisation(caller.orgId),
    collectMemberRecords(caller),
  ]);
  const namesByMemberId = await resolveMemberNames(records);

  const batch = firestore.batch();
  recordAuditEvent(batch, {
    orgId: caller.orgId,
    actorId: caller.id,
    action: 'member_data_exported',
    targetId: caller.id,
    value: null,
  });
  await batch.commit();

  return {
    formatVersion: 1 as const,
    exportedAt: new Date().toISOString(),
    organisationName: organisation.name,
    namesByMemberId,
    records,
  };
});
