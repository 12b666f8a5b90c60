import { cycleSchema } from '@/domain/cycles/cycle';
import type { DigestItem } from '@/domain/digests/digest';
import type { Member } from '@/domain/members/member';
import { nominationSchema, type Nomination } from '@/domain/nominations/nomination';
import { formatCount } from '@/domain/text/format-count';

import type { DigestSource } from '../notifications/digest-source';
import { findDocument, listDocuments, queryOrganisation } from '../platform/documents';

/** Counts the nominations in open cycles that have `status` and name the member in `field`. */
async function countNominations(
  { id, orgId }: Member,
  field: 'subjectId' | 'approverId',
  status: Nomination['status'],
): Promise<number> {
  const query = queryOrganisation('nominations', orgId).where(field, '==', id).where('status', '==', status);
  const nominations = await listDocuments(query, nominationSchema);
  const cycles = await Promise.all(
    nominations.map(({ cycleId }) => findDocument({ collection: 'cycles', id: cycleId, orgId }, cycleSchema)),
  );
  return cycles.filter((cycle) => cycle?.status === 'open').length;
}

export const nominationDigestSource: DigestSource = {
  notificationKinds: ['nominations_waiting', 'nomination_reminder'],
  async listWaitingItems(member) {
    const [ownCount, approvalCount] = await Promise.all([
      countNominations(member, 'subjectId', 'not_started'),
      countNominations(member, 'approverId', 'waiting'),
    ]);
    const items: DigestItem[] = [];
    if (ownCount > 0) {
      items.push({ title: 'Peers to nominate', detail: 'Choose who should review you.', path: '/reviews' });
    }
    if (approvalCount > 0) {
      const title = `${formatCount(approvalCount, 'list')} of peers to approve`;
      items.push({ title, detail: 'Their reviews start once you approve.', path: '/reviews' });
    }
    return items;
  },
};
