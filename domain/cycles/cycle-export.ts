import * as z from 'zod/mini';

import { answersSchema, assignmentSchema } from '@/domain/reviews/assignment';

export const exportKindSchema = z.enum(['progress', 'results']);

/** An assignment. In an export of progress, `answers` is empty. */
export const exportRecordSchema = z.extend(z.omit(assignmentSchema, { orgId: true, cycleId: true }), {
  answers: answersSchema,
});

export type ExportKind = z.infer<typeof exportKindSchema>;
export type ExportRecord = z.infer<typeof exportRecordSchema>;
