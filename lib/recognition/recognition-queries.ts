import { doc, orderBy, where } from 'firebase/firestore';

import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import { recognitionSchema, type Recognition } from '@/domain/recognition/recognition';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import type { LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

const FEED_PAGE_SIZE = 10;

/** The organisation's recognition, or with `recipientId` only what that member received. */
export function createRecognitionFeedQuery(
  context: MemberContext,
  recipientId: string | null,
): LiveQuery<Recognition> {
  const filters = recipientId ? [where('recipientIds', 'array-contains', recipientId)] : [];
  return {
    cacheKey: createMemberCacheKey(`recognition-feed/${recipientId ?? ''}`),
    schema: recognitionSchema,
    source: queryOrganisation(context, 'recognition', ...filters, orderBy('createdAt', 'desc')),
    pageSize: FEED_PAGE_SIZE,
    // Every applause on a loaded card is a read on every open Home, so its first page is short.
    ...(recipientId === null && { pageSize: HOME_READ_LIMITS.recognition, laterPageSize: FEED_PAGE_SIZE }),
  };
}

export function createRecognitionQuery(
  { firestore }: MemberContext,
  recognitionId: string,
): LiveQuery<Recognition> {
  return {
    cacheKey: createMemberCacheKey(`recognition-item/${recognitionId}`),
    schema: recognitionSchema,
    source: doc(firestore, 'recognition', recognitionId),
  };
}
