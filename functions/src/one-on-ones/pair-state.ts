import type { Note } from '@/domain/one-on-ones/note';
import type { Pair } from '@/domain/one-on-ones/pair';
import type { Series } from '@/domain/one-on-ones/series';

export interface PairScope {
  pair: Pair;
  orgId: string;
  /** The organisation's. */
  timeZone: string;
  now: number;
  today: string;
}

/** What one transaction reads and writes of a pair. A note that it has not changed keeps its identity. */
export interface PairState {
  series: Series | null;
  notes: readonly Note[];
}
