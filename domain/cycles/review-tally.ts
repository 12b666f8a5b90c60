import * as z from 'zod/mini';

import type { Assignment } from '@/domain/reviews/assignment';

const countsSchema = z._default(z.record(z.string(), z.number()), () => ({}));

/** The numbers of named reviews about each subject. It shares its id with the cycle. */
export const reviewTallySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  submittedCountBySubjectId: countsSchema,
  totalCountBySubjectId: countsSchema,
});

export type ReviewCounts = Omit<z.infer<typeof reviewTallySchema>, 'id' | 'orgId'>;

export function countBySubject(
  assignments: readonly Pick<Assignment, 'subjectId'>[],
): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { subjectId } of assignments) counts[subjectId] = (counts[subjectId] ?? 0) + 1;
  return counts;
}

/** `assignments` are all the named ones of one cycle. */
export function countReviews(assignments: readonly Pick<Assignment, 'subjectId' | 'status'>[]): ReviewCounts {
  return {
    submittedCountBySubjectId: countBySubject(assignments.filter(({ status }) => status === 'submitted')),
    totalCountBySubjectId: countBySubject(assignments),
  };
}
