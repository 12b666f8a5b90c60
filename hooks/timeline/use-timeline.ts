import { useEffect } from 'react';

import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { listLoadedEntries, mergeTimeline } from '@/domain/timeline/merge-timeline';
import type { TimelineEntry } from '@/domain/timeline/timeline-entry';
import { useLiveDocument, type LiveListResult } from '@/hooks/live-queries/use-live-query';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { createMemberCyclesQuery } from '@/lib/cycles/member-cycle-queries';
import { TIMELINE_PAGE_SIZE } from '@/lib/timeline/timeline-queries';

import { useTimelineSources } from './use-timeline-sources';

export interface Timeline extends LiveListResult<TimelineEntry> {
  /** Also holds the entries that are older than the last of `items`. */
  loadedEntries: TimelineEntry[];
}

/** What the member may read about `person`, newest first, back to `sinceDate` if there is one. */
export function useTimeline(person: DirectoryMember, sinceDate?: string): Timeline {
  const isOnline = useIsOnline();
  const sources = useTimelineSources(person);
  const { document: memberCycles } = useLiveDocument(createMemberCyclesQuery(useSession()));
  const closedCycleIds = memberCycles?.cycleIds.filter((id) => !memberCycles.openCycleIds.includes(id));

  // No page can load offline, so everything on the device is listed, gaps or not.
  const { entries, nextSource } = mergeTimeline(
    sources.map((source) => ({ ...source, hasMore: isOnline && source.hasMore })),
    sinceDate,
  );
  const items = entries.filter((entry) => entry.kind !== 'review' || closedCycleIds?.includes(entry.cycleId));
  // A source is denied when a change of manager reaches the rules before it reaches the directory.
  const pendingStatus = sources.find(
    ({ status }) => status === 'loading' || status === 'unavailable',
  )?.status;

  // An empty list has no end to scroll to, which happens when a page holds only the reviews of open cycles.
  const skipPage = items.length === 0 ? nextSource?.loadMore : undefined;
  useEffect(() => skipPage?.());

  return {
    status: pendingStatus ?? (skipPage ? 'loading' : 'ready'),
    items: isOnline && pendingStatus ? [] : items,
    loadedEntries: listLoadedEntries(sources),
    hasMore: isOnline
      ? !pendingStatus && nextSource !== undefined
      : sources.some((source) => source.items.length >= TIMELINE_PAGE_SIZE),
    loadMore: () => nextSource?.loadMore(),
    async refresh() {
      await Promise.all(sources.map((source) => source.refresh()));
    },
  };
}
