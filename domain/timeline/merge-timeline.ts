import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { TimelineEntry, TimelinePosition } from './timeline-entry';

export interface TimelineSource {
  /** Newest first. */
  entries: readonly TimelineEntry[];
  hasMore: boolean;
}

interface MergedTimeline<Source> {
  /** Newest first. */
  entries: TimelineEntry[];
  /** The source whose next page extends `entries`. Undefined when they are complete. */
  nextSource: Source | undefined;
}

export interface MonthHeading {
  id: string;
  kind: 'month';
  title: string;
}

function compareNewestFirst(first: TimelinePosition, second: TimelinePosition): number {
  return second.date.localeCompare(first.date) || second.timestamp - first.timestamp;
}

/** Returns every entry that is loaded, newest first. Of those that share an id, the newest stays. */
export function listLoadedEntries(sources: readonly TimelineSource[]): TimelineEntry[] {
  const entriesById = new Map<string, TimelineEntry>();
  for (const entry of sources.flatMap(({ entries }) => entries).sort(compareNewestFirst)) {
    if (!entriesById.has(entry.id)) entriesById.set(entry.id, entry);
  }
  return [...entriesById.values()];
}

/**
 * Merges paged sources from `sinceDate` on. The result ends at the newest position beyond which some source
 * has not been read, so a later page only appends and never fills a gap.
 */
export function mergeTimeline<Source extends TimelineSource>(
  sources: readonly Source[],
  sinceDate = '',
): MergedTimeline<Source> {
  const [boundary] = sources
    .flatMap((source) => {
      const position = source.entries.at(-1);
      return source.hasMore && position && position.date >= sinceDate ? { source, position } : [];
    })
    .sort((first, second) => compareNewestFirst(first.position, second.position));

  return {
    entries: listLoadedEntries(sources).filter(
      (entry) => entry.date >= sinceDate && (!boundary || compareNewestFirst(entry, boundary.position) <= 0),
    ),
    nextSource: boundary?.source,
  };
}

function getMonth({ date }: TimelineEntry): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Puts a heading before the first entry of each month. */
export function insertMonthHeadings(entries: readonly TimelineEntry[]): (TimelineEntry | MonthHeading)[] {
  return entries.flatMap((entry, index): (TimelineEntry | MonthHeading)[] => {
    const previousEntry = entries[index - 1];
    if (previousEntry && getMonth(previousEntry) === getMonth(entry)) return [entry];
    const title = format(parseISO(entry.date), 'MMMM yyyy');
    return [{ id: `month/${getMonth(entry)}`, kind: 'month', title }, entry];
  });
}
