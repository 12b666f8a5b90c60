import { exportMemberDataContract } from '@/domain/privacy/member-export';

import { recordAuditEvent } from '../audit/record-audit-event';
import { getOrganisation } from '../organisations/get-organisation';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { collectMemberRecords } from './collect-member-records';

export const exportMemberData = defineMemberCallable(exportMemberDataContract, {}, async (_input, caller) => {
  const [organisation, { namesByMemberId, records }] = await Promise.all([
    getOrganisation(caller.orgId),
    collectMemberRecords(caller),
  ]);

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
