import * as z from 'zod/mini';

import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

export const questionSchema = z.object({
  id: z.string(),
  kind: z.enum(['rating', 'text']),
  prompt: z.string(),
});

export const cycleSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  startDate: calendarDateSchema,
  dueDate: calendarDateSchema,
  status: z.enum(['draft', 'open', 'closed']),
  questions: z.array(questionSchema),
  createdAt: timestampSchema,
  /** Also set when assignments are added or removed, which changes the completion rate. */
  updatedAt: timestampSchema,
});

export type Question = z.infer<typeof questionSchema>;
export type Cycle = z.infer<typeof cycleSchema>;
