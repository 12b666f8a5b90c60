import type { DocumentReference, Query } from 'firebase/firestore';
import type * as z from 'zod/mini';

import type { CacheKey } from './cache-keys';

export interface Identified {
  id: string;
}

export const DEFAULT_PAGE_SIZE = 20;

/** Describes a listener and its stored copy. Queries with the same `cacheKey` share one listener. */
export interface LiveQuery<Item extends Identified> {
  /** Unique per source and parameters. */
  cacheKey: CacheKey;
  /** `identity` is exempt from eviction. The default is `cache`. */
  cacheArea?: 'identity' | 'cache';
  schema: z.ZodMiniType<Item>;
  source: Query | DocumentReference;
  /** Loads an ordered query a page at a time. Only the first page is stored. */
  pageSize?: number;
  /** The size of the pages after the first. The default is `pageSize`. */
  laterPageSize?: number;
}

/**
 * - `loading`: no stored copy and no result yet.
 * - `ready`: `items` is the stored copy or the server's result.
 * - `unavailable`: no stored copy, and the server is unreachable or failed.
 * - `denied`: the rules refuse the read, which includes most documents that do not exist.
 */
export type LiveQueryStatus = 'loading' | 'ready' | 'unavailable' | 'denied';

export interface LiveQueryState<Item> {
  status: LiveQueryStatus;
  items: readonly Item[];
  /** False while `items` is the stored copy, or the connection is lost. */
  isSynced: boolean;
  hasMore: boolean;
}
