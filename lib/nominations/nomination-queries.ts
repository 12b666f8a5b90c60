import { doc, limit, orderBy, where } from 'firebase/firestore';

import { nominationSchema, type Nomination } from '@/domain/nominations/nomination';
import { recognitionSchema, type Recognition } from '@/domain/recognition/recognition';
import { getSubjectDocumentId } from '@/domain/reviews/assignment';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createManagerCacheKey, createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import type { LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

/** Bounds what Home reads for a manager with very many reports. */
export const MAX_LISTED_APPROVAL_COUNT = 20;
const RECOGNITION_SAMPLE_SIZE = 10;

export function createOwnNominationQuery(
  { firestore, memberId }: MemberContext,
  cycleId: string,
): LiveQuery<Nomination> {
  return {
    cacheKey: createMemberCacheKey(`nomination/${cycleId}`),
    schema: nominationSchema,
    source: doc(firestore, 'nominations', getSubjectDocumentId(cycleId, memberId)),
  };
}

/** `cycleIds` must not be empty. */
export function createOwnNominationsQuery(
  context: MemberContext,
  cycleIds: readonly string[],
): LiveQuery<Nomination> {
  return {
    cacheKey: createMemberCacheKey(`nominations/${[...cycleIds].sort().join()}`),
    schema: nominationSchema,
    source: queryOrganisation(
      context,
      'nominations',
      where('subjectId', '==', context.memberId),
      where('cycleId', 'in', cycleIds),
    ),
  };
}

/** The nominations that wait for the member's approval. `cycleIds` must not be empty. */
export function createWaitingNominationsQuery(
  context: MemberContext,
  cycleIds: readonly string[],
): LiveQuery<Nomination> {
  return {
    cacheKey: createManagerCacheKey(`waiting-nominations/${[...cycleIds].sort().join()}`),
    schema: nominationSchema,
    source: queryOrganisation(
      context,
      'nominations',
      where('approverId', '==', context.memberId),
      where('status', '==', 'waiting'),
      where('cycleId', 'in', cycleIds),
      limit(MAX_LISTED_APPROVAL_COUNT),
    ),
  };
}

export function createRecentRecognitionQuery(
  context: MemberContext,
  direction: 'given' | 'received',
): LiveQuery<Recognition> {
  return {
    cacheKey: createMemberCacheKey(`recent-recognition/${direction}`),
    schema: recognitionSchema,
    source: queryOrganisation(
      context,
      'recognition',
      direction === 'given'
        ? where('fromId', '==', context.memberId)
        : where('recipientIds', 'array-contains', context.memberId),
      orderBy('createdAt', 'desc'),
      limit(RECOGNITION_SAMPLE_SIZE),
    ),
  };
}
