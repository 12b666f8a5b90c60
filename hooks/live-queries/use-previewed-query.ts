import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';

import { useLiveQuery, type LiveQueryResult } from './use-live-query';

/** Home and the tab bar read a `preview`, which has a limit. A feature's own screens read the `complete` list. */
export type ListExtent = 'preview' | 'complete';

export interface PreviewedResult<Item> extends LiveQueryResult<Item> {
  /** Whether `items` may stop short at the preview's limit. */
  isPartial: boolean;
}

/**
 * Reads the first `previewSize` documents of `liveQuery`. Only a `complete` list that has more runs `liveQuery`
 * itself, so a short list has one listener and one stored copy, which Home keeps current.
 */
export function usePreviewedQuery<Item extends Identified>(
  liveQuery: LiveQuery<Item> | null,
  previewSize: number,
  extent: ListExtent,
): PreviewedResult<Item> {
  const preview = useLiveQuery(liveQuery && { ...liveQuery, pageSize: previewSize });
  // A stored copy does not record `hasMore`.
  const isTruncated = preview.hasMore || preview.items.length >= previewSize;
  const needsCompleteList = liveQuery !== null && isTruncated && extent === 'complete';
  const complete = useLiveQuery(
    needsCompleteList
      ? { ...liveQuery, cacheKey: { ...liveQuery.cacheKey, name: `${liveQuery.cacheKey.name}/complete` } }
      : null,
  );

  if (!needsCompleteList) return { ...preview, hasMore: false, isPartial: isTruncated };
  if (complete.isSynced) return { ...complete, isPartial: false };
  // The preview is the more recent of the two copies.
  const otherItems = complete.items.filter(({ id }) => !preview.items.some((item) => item.id === id));
  return {
    ...complete,
    status: preview.status,
    items: [...preview.items, ...otherItems],
    isPartial: true,
  };
}
