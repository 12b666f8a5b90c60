import { getAnalyticsContract } from '@/domain/analytics/analytics';
import { RefusalError } from '@/domain/errors/refusal-error';

import { defineMemberCallable } from '../platform/callables';
import { computeAnalytics } from './compute-analytics';
import { requestSummary } from './summary-job';

export const getAnalytics = defineMemberCallable(
  getAnalyticsContract,
  { roles: ['manager', 'admin'] },
  async ({ scope }, { id, orgId, role }) => {
    if (scope === 'organisation' && role !== 'admin') {
      throw new RefusalError('not_permitted', `Caller role is ${role}; scope organisation requires admin`);
    }
    const now = Date.now();
    if (scope === 'team') return computeAnalytics({ orgId, managerId: id, now });

    const [analytics] = await Promise.all([
      computeAnalytics({ orgId, managerId: null, now }),
      requestSummary(orgId, now),
    ]);
    return analytics;
  },
);
