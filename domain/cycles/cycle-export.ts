import * as z from 'zod/mini';

import { answersSchema, assignmentSchema } from '@/domain/reviews/assignment';

/** The file of results holds the records of `results`, then those of `pools`. */
export const exportKindSchema = z.enum(['progress', 'results', 'pools']);

/** A named assignment or a published pool. In an export of progress, `answers` is empty. */
export const exportRecordSchema = z.extend(z.omit(assignmentSchema, { orgId: true, cycleId: true }), {
  /** Null for a pool. */
  reviewerId: z.nullable(z.string()),
  answers: answersSchema,
  isSubjectRemoved: z.boolean(),
  overallRating: z.nullable(z.number()),
});

export type ExportKind = z.infer<typeof exportKindSchema>;
export type ExportFileKind = Exclude<ExportKind, 'pools'>;
export type ExportRecord = z.infer<typeof exportRecordSchema>;
