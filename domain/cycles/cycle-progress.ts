import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { nominationSchema } from '@/domain/nominations/nomination';
import { assignmentSchema, NAMED_KINDS } from '@/domain/reviews/assignment';
import { MIN_POOL_SIZE, type PooledAssignment } from '@/domain/reviews/pooled-assignment';
import { idSchema } from '@/domain/validation/field-schemas';

import { cycleAddressSchema } from './cycle-contracts';
import { sumNumbers } from './cycle-results';

export const MAX_PROGRESS_MEMBER_COUNT = 200;

const memberIdsSchema = z.array(idSchema).check(z.maxLength(MAX_PROGRESS_MEMBER_COUNT));
const completionSchema = z.object({ submittedCount: z.number(), totalCount: z.number() });

export const cycleProgressSchema = z.object({
  /** The only figure that includes pooled reviews, as of their last tally. */
  overall: completionSchema,
  kinds: z.record(z.enum(NAMED_KINDS), completionSchema),
  /** The number of nominations with each status. */
  nominations: z.record(nominationSchema.shape.status, z.number()),
});

const taskKindSchema = z.enum(['nomination', 'approval', ...NAMED_KINDS]);

const outstandingMemberSchema = z.object({
  id: z.string(),
  /** The number of outstanding tasks of each kind. Pooled reviews are never among them. */
  taskCounts: z.partialRecord(taskKindSchema, z.number()),
});

export const outstandingWorkSchema = z.object({ members: z.array(outstandingMemberSchema) });

const smallPoolsSchema = z.object({
  /** Subjects whose pool of peers is too small to be published. */
  subjectIds: z.array(z.string()),
  /** Subjects whose pool would be too small if the caller approved their waiting nominations. */
  waitingSubjectIds: z.array(z.string()),
});

/** The reviewer ids are not confidential. Their statuses and the count per status are. */
const poolSummarySchema = z.object({
  kind: z.enum(['peer', 'upward']),
  askedIds: z.array(z.string()),
  /** True when the remaining reviewers are fewer than `MIN_POOL_SIZE`. */
  isTooSmall: z.boolean(),
});

export const subjectProgressSchema = z.object({
  id: z.string(),
  isParticipant: z.boolean(),
  assignments: z.array(assignmentSchema),
  pools: z.array(poolSummarySchema),
  nomination: z.nullable(nominationSchema),
});

type Completion = z.infer<typeof completionSchema>;
export type CycleProgress = z.infer<typeof cycleProgressSchema>;
export type TaskKind = z.infer<typeof taskKindSchema>;
export type OutstandingMember = z.infer<typeof outstandingMemberSchema>;
export type OutstandingWork = z.infer<typeof outstandingWorkSchema>;
export type SmallPools = z.infer<typeof smallPoolsSchema>;
export type PoolSummary = z.infer<typeof poolSummarySchema>;
export type SubjectProgress = z.infer<typeof subjectProgressSchema>;

export const getCycleProgressContract = defineContract({
  name: 'getCycleProgress',
  input: cycleAddressSchema,
  output: cycleProgressSchema,
});

export const getOutstandingWorkContract = defineContract({
  name: 'getOutstandingWork',
  service: 'longRunning',
  input: cycleAddressSchema,
  output: outstandingWorkSchema,
  timeoutSeconds: 120,
});

/** For a cycle with pooled peers. It reads all their assignments, so the outstanding work does not wait for it. */
export const getSmallPoolsContract = defineContract({
  name: 'getSmallPools',
  service: 'longRunning',
  input: cycleAddressSchema,
  output: smallPoolsSchema,
  timeoutSeconds: 120,
});

/** For an admin, or for the manager of every subject. */
export const getSubjectProgressContract = defineContract({
  name: 'getSubjectProgress',
  input: z.extend(cycleAddressSchema, { subjectIds: memberIdsSchema }),
  output: z.array(subjectProgressSchema),
});

/** The number of reviews assigned to each reviewer, regardless of pooled statuses. */
export const getReviewerLoadsContract = defineContract({
  name: 'getReviewerLoads',
  input: z.extend(cycleAddressSchema, { reviewerIds: memberIdsSchema }),
  output: z.record(z.string(), z.number()),
});

export function sumCompletions(completions: readonly Completion[]): Completion {
  return {
    submittedCount: sumNumbers(completions.map(({ submittedCount }) => submittedCount)),
    totalCount: sumNumbers(completions.map(({ totalCount }) => totalCount)),
  };
}

/** `managerId` is the subject's manager, who is excluded from the pool regardless of their status. */
export function summarisePool(
  kind: PoolSummary['kind'],
  assignments: readonly Pick<PooledAssignment, 'reviewerId' | 'withdrawal'>[],
  managerId: string | null,
): PoolSummary {
  const pool = assignments.filter(({ reviewerId }) => reviewerId !== managerId);
  const askedIds = pool.map(({ reviewerId }) => reviewerId).sort();
  const declinedCount = pool.filter(({ withdrawal }) => withdrawal === 'declined').length;
  return { kind, askedIds, isTooSmall: askedIds.length - declinedCount < MIN_POOL_SIZE };
}

/** The distinct members whose nomination, approval or named review the subject is waiting for. */
export function listAwaitedIds({ id, assignments, nomination }: SubjectProgress): string[] {
  const ids = [
    nomination?.status === 'not_started' ? id : null,
    nomination?.status === 'waiting' ? nomination.approverId : null,
    ...assignments.map(({ status, reviewerId }) => (status === 'submitted' ? null : reviewerId)),
  ];
  return [...new Set(ids)].filter((memberId) => memberId !== null);
}
