import type { Transaction } from 'firebase-admin/firestore';

import { groupStatisticsByShard, type StatisticsEntry } from '@/domain/analytics/member-statistics';

import { firestore } from '../platform/firebase';

/** Writes each affected shard once. It reads nothing, so writes about different members do not conflict. */
export function mergeMemberStatistics(
  transaction: Transaction,
  orgId: string,
  entries: readonly StatisticsEntry[],
): void {
  for (const { id, ...fields } of groupStatisticsByShard(orgId, entries)) {
    transaction.set(firestore.collection('memberStatistics').doc(id), fields, { merge: true });
  }
}
