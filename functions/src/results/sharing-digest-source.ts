import { getCycleReference } from '../cycles/cycle-documents';
import type { DigestSource } from '../notifications/digest-source';
import { queryOrganisation } from '../platform/documents';

export const sharingDigestSource: DigestSource = {
  notificationKinds: ['results_to_share'],
  async listWaitingItems({ id, orgId }) {
    const pendingReleases = await queryOrganisation('pendingReleases', orgId)
      .where('managerId', '==', id)
      .select('cycleId')
      .get();
    const cycleIds = new Set(
      pendingReleases.docs.map((pendingRelease): string => pendingRelease.get('cycleId')),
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
