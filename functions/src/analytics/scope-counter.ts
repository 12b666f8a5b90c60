import type { Analytics, EventCounts } from '@/domain/analytics/analytics';

import type { Completion } from '../cycles/cycle-completion';
import type { CycleAddress } from '../cycles/cycle-documents';
import type { TimeRange } from './time-range';

/** The counts that differ between a team and the organisation. */
export interface ScopeCounter {
  countEvents(range: TimeRange): EventCounts;
  countTaggedRecognition(valueTag: string, range: TimeRange): number;
  countActiveMembers(range: TimeRange): Promise<Analytics['activity']>;
  countCompletion(cycle: CycleAddress): Promise<Completion>;
  summariseScope(range: TimeRange): Promise<Pick<Analytics, 'team' | 'organisation'>>;
}
