import { AggregateField, type Query } from 'firebase-admin/firestore';

import type { EventCounts } from '@/domain/analytics/analytics';

import { countCycleCompletion } from '../cycles/cycle-completion';
import { queryOrganisation } from '../platform/documents';
import { countDocuments, type ScopeCounter } from './scope-counter';
import { filterByCreationTime } from './time-range';

async function countRecognition(query: Query): Promise<EventCounts['recognition']> {
  const aggregates = { given: AggregateField.count(), received: AggregateField.sum('recipientCount') };
  return (await query.aggregate(aggregates).get()).data();
}

/** Runs only aggregation queries, so it reads no member and no event. */
export function createOrganisationCounter(orgId: string): ScopeCounter {
  const recognition = queryOrganisation('recognition', orgId);

  return {
    async countEvents(range) {
      const [feedbackCount, recognitionCounts] = await Promise.all([
        countDocuments(filterByCreationTime(queryOrganisation('feedback', orgId), range)),
        countRecognition(filterByCreationTime(recognition, range)),
      ]);
      return { feedback: { given: feedbackCount, received: feedbackCount }, recognition: recognitionCounts };
    },

    async countTaggedRecognition(valueTag, range) {
      const query = filterByCreationTime(recognition.where('valueTag', '==', valueTag), range);
      return (await countRecognition(query)).received;
    },

    async countActiveMembers({ startTime }) {
      const [recordCount, activeMemberCount] = await Promise.all([
        countDocuments(
          queryOrganisation('memberActivity', orgId).where('lastActiveAt', '>=', new Date(startTime)),
        ),
        countDocuments(queryOrganisation('members', orgId).where('status', '==', 'active')),
      ]);
      // A deletion changes the member's status shortly before it removes their activity record.
      return { recentlyActiveCount: Math.min(recordCount, activeMemberCount), activeMemberCount };
    },

    countCompletion: countCycleCompletion,
    summariseTeam: () => null,
  };
}
