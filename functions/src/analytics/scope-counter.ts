import type { Query } from 'firebase-admin/firestore';

import type { Analytics, EventCounts } from '@/domain/analytics/analytics';

import type { Completion } from '../cycles/cycle-completion';
import type { CycleAddress } from '../cycles/cycle-documents';
import type { TimeRange } from './time-range';

/** The counts that differ between a team and the organisation. */
export interface ScopeCounter {
  countEvents(range: TimeRange): Promise<EventCounts>;
  countTaggedRecognition(valueTag: string, range: TimeRange): Promise<number>;
  countActiveMembers(range: TimeRange): Promise<Analytics['activity']>;
  countCompletion(cycle: CycleAddress): Promise<Completion>;
  summariseTeam(range: TimeRange): Analytics['team'];
}

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
