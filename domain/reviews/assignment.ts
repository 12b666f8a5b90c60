import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

export const assignmentKindSchema = z.enum(['self', 'manager', 'peer', 'upward']);

/** The kinds that the `assignments` collection can hold. An upward review is always pooled. */
export const NAMED_KINDS = ['self', 'manager', 'peer'] as const;

const assignmentIdentityShape = {
  id: z.string(),
  orgId: z.string(),
  cycleId: z.string(),
  subjectId: z.string(),
  reviewerId: z.string(),
  kind: assignmentKindSchema,
};

export const assignmentSchema = z.object({
  ...assignmentIdentityShape,
  status: z.enum(['not_started', 'draft', 'submitted']),
  submittedAt: z.nullable(timestampSchema),
});

/** Keyed by question id. */
export const answersSchema = z.record(z.string(), z.union([z.number(), z.string()]));

/** Shares its id with the assignment. Rules cannot hide a field, so answers have their own document. */
export const reviewAnswersSchema = z.object({
  ...assignmentIdentityShape,
  answers: answersSchema,
  submittedAt: timestampSchema,
});

export type AssignmentKind = z.infer<typeof assignmentKindSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type Answers = z.infer<typeof answersSchema>;
export type ReviewAnswers = z.infer<typeof reviewAnswersSchema>;

export const ASSIGNMENT_KIND_LABELS: Record<AssignmentKind, string> = {
  self: 'Self-review',
  manager: 'Manager review',
  peer: 'Peer review',
  upward: 'Upward review',
};

export const REVIEWER_LABELS: Record<AssignmentKind, string> = {
  self: 'Self',
  manager: 'Manager',
  peer: 'Peers',
  upward: 'Reports',
};

/** Orders self reviews first, then manager reviews, then peer and upward reviews. */
export function compareByKind(first: Pick<Assignment, 'kind'>, second: Pick<Assignment, 'kind'>): number {
  return assignmentKindSchema.options.indexOf(first.kind) - assignmentKindSchema.options.indexOf(second.kind);
}

export function getAssignmentId({
  cycleId,
  subjectId,
  reviewerId,
  kind,
}: Pick<Assignment, 'cycleId' | 'subjectId' | 'reviewerId' | 'kind'>): string {
  const id = `${getSubjectDocumentId(cycleId, subjectId)}_${kind}`;
  return kind === 'peer' || kind === 'upward' ? `${id}_${reviewerId}` : id;
}

/** The id of a document that exists once per cycle and subject, such as an overall rating or a release. */
export function getSubjectDocumentId(cycleId: string, subjectId: string): string {
  return `${cycleId}_${subjectId}`;
}
