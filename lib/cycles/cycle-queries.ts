import { doc, orderBy, where } from 'firebase/firestore';

import {
  cycleParticipantsSchema,
  cycleSchema,
  type Cycle,
  type CycleParticipants,
} from '@/domain/cycles/cycle';
import { assignmentSchema, type Assignment } from '@/domain/reviews/assignment';
import { UNSUBMITTED_STATUSES } from '@/domain/reviews/assignment-status';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createAdminCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

/** Every cycle, drafts included. Like each query in this file, it is for admins. */
export function createAllCyclesQuery(context: MemberContext): LiveQuery<Cycle> {
  return {
    cacheKey: createAdminCacheKey('all-cycles'),
    schema: cycleSchema,
    source: queryOrganisation(context, 'cycles', orderBy('createdAt', 'desc')),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createNewestCycleQuery(context: MemberContext): LiveQuery<Cycle> {
  return { ...createAllCyclesQuery(context), cacheKey: createAdminCacheKey('newest-cycle'), pageSize: 1 };
}

export function createAdminCycleQuery({ firestore }: MemberContext, cycleId: string): LiveQuery<Cycle> {
  return {
    cacheKey: createAdminCacheKey(`cycle/${cycleId}`),
    schema: cycleSchema,
    source: doc(firestore, 'cycles', cycleId),
  };
}

export function createParticipantsQuery(
  { firestore }: MemberContext,
  cycleId: string,
): LiveQuery<CycleParticipants> {
  return {
    cacheKey: createAdminCacheKey(`cycle-participants/${cycleId}`),
    schema: cycleParticipantsSchema,
    source: doc(firestore, 'cycleParticipants', cycleId),
  };
}

/** One reviewer's unsubmitted named assignments. */
export function createOutstandingAssignmentsQuery(
  context: MemberContext,
  cycleId: string,
  reviewerId: string,
): LiveQuery<Assignment> {
  return {
    cacheKey: createAdminCacheKey(`outstanding-assignments/${cycleId}/${reviewerId}`),
    schema: assignmentSchema,
    source: queryOrganisation(
      context,
      'assignments',
      where('cycleId', '==', cycleId),
      where('reviewerId', '==', reviewerId),
      where('status', 'in', UNSUBMITTED_STATUSES),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}
