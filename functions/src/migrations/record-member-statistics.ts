import { FieldPath } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { getShardId } from '@/domain/analytics/member-statistics';

import {
  computeStatistics,
  getShardReference,
  isRetained,
  readMeetingDates,
} from '../analytics/member-statistics';
import { getSummaryReference } from '../analytics/organisation-summary';
import { mergeMemberStatistics } from '../members/merge-member-statistics';
import { firestore } from '../platform/firebase';
import type { Migration } from './migration';

/** Reads outside the transaction, because the members of one page would otherwise lock each other's shards. */
async function readStoredStatistics(orgId: string, memberId: string): Promise<unknown> {
  const path = new FieldPath('statisticsByMemberId', memberId);
  const [shard] = await firestore.getAll(getShardReference(getShardId(orgId, memberId)), {
    fieldMask: [path],
  });
  return shard?.get(path);
}

export const recordMemberStatistics: Migration = {
  version: 10,
  description: 'Record each member’s statistics for the comparison of departments',
  collection: 'members',
  async migrateDocument(member, transaction) {
    if (!isRetained(member)) return false;

    const orgId: string = member.get('orgId');
    const [[entry], meetingDates, stored] = await Promise.all([
      computeStatistics(transaction, [member]),
      readMeetingDates(transaction, member),
      readStoredStatistics(orgId, member.id),
    ]);
    const statistics = { ...entry?.[1], meetingDates };
    if (isDeepStrictEqual(stored, statistics)) return false;

    mergeMemberStatistics(transaction, orgId, [[member.id, statistics]]);
    // A request since the deployment may have counted coverage without this member.
    transaction.delete(getSummaryReference(orgId));
    return true;
  },
};
