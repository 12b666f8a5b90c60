import { getAnalyticsContract } from '@/domain/analytics/analytics';
import { RefusalError } from '@/domain/errors/refusal-error';

import { defineMemberCallable } from '../platform/callables';
import { computeAnalytics } from './compute-analytics';

export const getAnalytics = defineMemberCallable(
  getAnalyticsContract,
  { roles: ['manager', 'admin'] },
  async ({ scope }, { id, orgId, role }) => {
    if (scope === 'organisation' && role !== 'admin') {
      throw new RefusalError('not_permitted', `Caller role is ${role}; scope organisation requires admin`);
    }
    return computeAnalytics({ orgId, managerId: scope === 'team' ? id : null, now: Date.now() });
  },
);
