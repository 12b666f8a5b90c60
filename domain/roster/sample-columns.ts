import type { Steps } from '@/domain/scheduling/steps';
import { getExcerpt } from '@/domain/text/get-excerpt';

import { readCell } from './read-cell';
import type { RosterRecord } from './roster-file';

const SAMPLE_VALUE_COUNT = 50;
const MAX_SAMPLE_LENGTH = 200;

export interface RosterColumn {
  index: number;
  /** Blank when the column has none. */
  title: string;
  /** The first non-blank values. */
  samples: string[];
}

export function* sampleColumns(
  titles: readonly string[],
  records: readonly RosterRecord[],
): Steps<RosterColumn[]> {
  const columns: RosterColumn[] = [];
  for (const [index, title] of titles.entries()) {
    const samples: string[] = [];
    for (const record of records) {
      const value = readCell(record, index);
      if (value) samples.push(value.slice(0, MAX_SAMPLE_LENGTH));
      if (samples.length === SAMPLE_VALUE_COUNT) break;
    }
    columns.push({ index, title, samples });
    yield;
  }
  return columns;
}

/** Whether more than half of the column's samples satisfy `predicate`. False for an empty column. */
export function hasMatchingMajority(
  { samples }: RosterColumn,
  predicate: (value: string) => boolean,
): boolean {
  return samples.filter(predicate).length * 2 > samples.length;
}

export function getColumnLabel({ index, title }: RosterColumn): string {
  return title.slice(0, MAX_SAMPLE_LENGTH) || `Column ${index + 1}`;
}

/** Returns the first two distinct values. */
export function describeSamples({ samples }: RosterColumn): string {
  return (
    [...new Set(samples)]
      .slice(0, 2)
      .map((sample) => getExcerpt(sample))
      .join(' · ') || 'Empty'
  );
}
