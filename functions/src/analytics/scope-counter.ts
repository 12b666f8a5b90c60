import type { Query } from 'firebase-admin/firestore';

import type { Analytics, EventCounts } from '@/domain/analytics/analytics';

import type { TimeRange } from './time-range';

/** The counts that differ between a team and the organisation. */
export interface ScopeCounter {
  countEvents(range: TimeRange): Promise<EventCounts>;
  countTaggedRecognition(valueTag: string, range: TimeRange): Promise<number>;
  countActiveMembers(range: TimeRange): Promise<Analytics['activity']>;
  /** Counts the results of `assignments` whose subject is in the scope. */
  countAssignments(assignments: Query): Promise<number>;
  summariseTeam(range: TimeRange): Analytics['team'];
}

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
