import { doc, orderBy, where } from 'firebase/firestore';

import { recognitionSchema, type Recognition } from '@/domain/recognition/recognition';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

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
    pageSize: DEFAULT_PAGE_SIZE,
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
