import { formatCount } from '@/domain/text/format-count';

import type { DigestSource } from '../notifications/digest-source';
import { listStaleGoals } from './list-stale-goals';

export const goalDigestSource: DigestSource = {
  notificationKinds: ['goal_reminder'],
  async listWaitingItems(member, { now }) {
    const goals = await listStaleGoals(member, now);
    if (goals.length === 0) return [];

    const title = `${formatCount(goals.length, 'goal')} to update`;
    return [{ title, detail: 'A check-in takes two taps.', path: '/goals' }];
  },
};
