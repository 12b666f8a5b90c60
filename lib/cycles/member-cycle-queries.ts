import { doc, documentId, where } from 'firebase/firestore';

import { cycleSchema, type Cycle } from '@/domain/cycles/cycle';
import { memberCyclesSchema, type MemberCycles } from '@/domain/cycles/member-cycles';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import type { LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

export function createMemberCyclesQuery({ firestore, memberId }: MemberContext): LiveQuery<MemberCycles> {
  return {
    cacheKey: createMemberCacheKey('member-cycles'),
    schema: memberCyclesSchema,
    source: doc(firestore, 'memberCycles', memberId),
  };
}

/** `cycleIds` holds 1 to 30 ids from the member's `MemberCycles`. */
export function createCyclesByIdQuery(context: MemberContext, cycleIds: readonly string[]): LiveQuery<Cycle> {
  return {
    cacheKey: createMemberCacheKey(`cycles/${cycleIds.join()}`),
    schema: cycleSchema,
    source: queryOrganisation(context, 'cycles', where(documentId(), 'in', cycleIds)),
  };
}
