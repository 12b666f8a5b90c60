import { isAvailableMember } from '@/domain/members/member';

import { getCycleReference } from '../cycles/cycle-documents';
import { readReportingLines } from '../directory/read-reporting-lines';
import type { DigestSource } from '../notifications/digest-source';
import { queryOrganisation } from '../platform/documents';

export const sharingDigestSource: DigestSource = {
  notificationKinds: ['results_to_share'],
  async listWaitingItems({ id, orgId }) {
    const pendingReleases = await queryOrganisation('pendingReleases', orgId)
      .where('managerId', '==', id)
      .select('cycleId', 'subjectId')
      .get();
    const subjectsById = await readReportingLines(
      orgId,
      pendingReleases.docs.map((pendingRelease): string => pendingRelease.get('subjectId')),
    );
    const cycleIds = new Set(
      pendingReleases.docs.flatMap((pendingRelease): string[] => {
        const subject = subjectsById.get(pendingRelease.get('subjectId'));
        return subject && isAvailableMember(subject) ? [pendingRelease.get('cycleId')] : [];
      }),
    );
    const cycles = await Promise.all([...cycleIds].map((cycleId) => getCycleReference(cycleId).get()));

    return cycles
      .filter((cycle) => cycle.get('resultsStage') === 'sharing')
      .map((cycle) => ({
        title: 'Your team’s results to share',
        detail: 'Write each person a summary in the app.',
        path: `/reviews/results/${cycle.id}`,
      }));
  },
};
