import { formatCount } from '@/domain/text/format-count';

import type { DigestSource } from '../notifications/digest-source';
import { queryOrganisation } from '../platform/documents';

export const deletionRequestDigestSource: DigestSource = {
  notificationKinds: ['deletion_requested'],
  async listWaitingItems({ orgId, role }) {
    if (role !== 'admin') return [];
    const requests = await queryOrganisation('deletionRequests', orgId)
      .where('status', '==', 'pending')
      .select()
      .get();
    if (requests.empty) return [];

    const title = `${formatCount(requests.size, 'deletion request')} to complete`;
    return [{ title, detail: 'Only an admin can complete one.', path: '/deletion-requests' }];
  },
};
