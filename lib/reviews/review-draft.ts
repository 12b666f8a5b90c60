import * as z from 'zod/mini';

import { getQuestionsForKind, questionSchema, type Cycle } from '@/domain/cycles/cycle';
import { answersSchema, assignmentKindSchema, type Assignment } from '@/domain/reviews/assignment';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

const DRAFT_NAME_PREFIX = 'review/';

/** Carries its questions and subject, so that it stays readable after the assignment is moved or removed. */
export const reviewDraftSchema = z.object({
  assignmentId: z.string(),
  subjectId: z.string(),
  kind: assignmentKindSchema,
  cycleName: z.string(),
  questions: z.array(questionSchema),
  ratingLabels: z._default(z.nullable(z.array(z.string())), null),
  answers: answersSchema,
  overallRating: z._default(z.nullable(z.number()), null),
});

export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export function createEmptyReviewDraft({ id, subjectId, kind }: Assignment, cycle: Cycle): ReviewDraft {
  return {
    assignmentId: id,
    subjectId,
    kind,
    cycleName: cycle.name,
    questions: getQuestionsForKind(cycle.questions, kind),
    ratingLabels: cycle.settings.ratingLabels,
    answers: {},
    overallRating: null,
  };
}

export function getReviewDraftKey(assignmentId: string): StorageKey<ReviewDraft> {
  return { area: 'draft', name: DRAFT_NAME_PREFIX + assignmentId, schema: reviewDraftSchema };
}

/** Returns the assignment ids in a stable order; the storage lists its entries by recency of use. */
export function listReviewDraftIds(storage: MemberStorage): string[] {
  return storage
    .listNames('draft')
    .filter((name) => name.startsWith(DRAFT_NAME_PREFIX))
    .map((name) => name.slice(DRAFT_NAME_PREFIX.length))
    .sort();
}
