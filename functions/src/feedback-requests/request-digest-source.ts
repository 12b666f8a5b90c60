import { isAvailableMember } from '@/domain/members/member';
import { formatCount } from '@/domain/text/format-count';

import { readReportingLines } from '../directory/read-reporting-lines';
import type { DigestSource } from '../notifications/digest-source';
import { queryOrganisation } from '../platform/documents';

export const requestDigestSource: DigestSource = {
  notificationKinds: ['feedback_requested'],
  async listWaitingItems({ id, orgId }) {
    const requests = await queryOrganisation('feedbackRequests', orgId)
      .where('responderId', '==', id)
      .where('status', '==', 'pending')
      .select('requesterId')
      .get();
    const requesterIds = requests.docs.map((request): string => request.get('requesterId'));
    const requesters = [...(await readReportingLines(orgId, requesterIds)).values()].filter(
      isAvailableMember,
    );
    if (requesters.length === 0) return [];

    const title = `${formatCount(requesters.length, 'colleague')} asked for your feedback`;
    return [{ title, detail: 'Answer or decline in the app.', path: '/feedback' }];
  },
};
