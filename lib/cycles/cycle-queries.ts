import { doc, getCountFromServer, orderBy, where, type QueryConstraint } from 'firebase/firestore';

import {
  cycleParticipantsSchema,
  cycleSchema,
  type Cycle,
  type CycleParticipants,
} from '@/domain/cycles/cycle';
import type { CycleProgress } from '@/domain/cycles/cycle-results';
import { assignmentSchema, type Assignment, type AssignmentKind } from '@/domain/reviews/assignment';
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

/** Ordered so that one reviewer's assignments are adjacent. */
export function createOutstandingAssignmentsQuery(
  context: MemberContext,
  cycleId: string,
): LiveQuery<Assignment> {
  return {
    cacheKey: createAdminCacheKey(`outstanding-assignments/${cycleId}`),
    schema: assignmentSchema,
    source: queryOrganisation(
      context,
      'assignments',
      where('cycleId', '==', cycleId),
      where('status', 'in', UNSUBMITTED_STATUSES),
      orderBy('reviewerId'),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createSubjectAssignmentsQuery(
  context: MemberContext,
  cycleId: string,
  subjectId: string,
): LiveQuery<Assignment> {
  return {
    cacheKey: createAdminCacheKey(`subject-assignments/${cycleId}/${subjectId}`),
    schema: assignmentSchema,
    source: queryOrganisation(
      context,
      'assignments',
      where('cycleId', '==', cycleId),
      where('subjectId', '==', subjectId),
    ),
  };
}

async function countAssignments(
  context: MemberContext,
  cycleId: string,
  ...filters: QueryConstraint[]
): Promise<number> {
  const source = queryOrganisation(context, 'assignments', where('cycleId', '==', cycleId), ...filters);
  return (await getCountFromServer(source)).data().count;
}

export function fetchReviewerLoad(
  context: MemberContext,
  cycleId: string,
  reviewerId: string,
): Promise<number> {
  return countAssignments(context, cycleId, where('reviewerId', '==', reviewerId));
}

export async function fetchCycleProgress(context: MemberContext, cycleId: string): Promise<CycleProgress> {
  async function countKind(kind: AssignmentKind): Promise<CycleProgress['self']> {
    const [totalCount, submittedCount] = await Promise.all([
      countAssignments(context, cycleId, where('kind', '==', kind)),
      countAssignments(context, cycleId, where('kind', '==', kind), where('status', '==', 'submitted')),
    ]);
    return { totalCount, submittedCount };
  }
  const [self, manager, peer] = await Promise.all([
    countKind('self'),
    countKind('manager'),
    countKind('peer'),
  ]);
  return { self, manager, peer };
}
