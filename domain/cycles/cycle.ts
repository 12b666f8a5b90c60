import * as z from 'zod/mini';

import { assignmentKindSchema, type AssignmentKind } from '@/domain/reviews/assignment';
import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { cycleSettingsSchema, DEFAULT_CYCLE_SETTINGS } from './cycle-settings';

export const MAX_QUESTION_COUNT = 50;
/** Firestore's limit for an `in` filter, with which a reviewer lists assignments across open cycles. */
export const MAX_OPEN_CYCLE_COUNT = 30;
/** These two keep an amendment within one transaction. */
export const MAX_PEER_COUNT = 20;
export const MAX_LATE_PARTICIPANT_COUNT = 200;

export const questionKindSchema = z.enum(['rating', 'text']);

export const questionSchema = z.object({
  id: z.string(),
  kind: questionKindSchema,
  prompt: z.string(),
  /** The kinds of review that answer it. Absent when every kind does. */
  reviewKinds: z.optional(z.array(assignmentKindSchema)),
});

export const cycleSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  startDate: calendarDateSchema,
  dueDate: calendarDateSchema,
  status: z.enum(['draft', 'open', 'closed']),
  questions: z.array(questionSchema),
  settings: z._default(cycleSettingsSchema, DEFAULT_CYCLE_SETTINGS),
  /** The stage of a closed cycle's results. It is ignored before the close. */
  resultsStage: z._default(z.enum(['preparing', 'calibrating', 'sharing', 'released']), 'released'),
  /** The admin who asked for this draft to launch on its start date. */
  scheduledById: z.optional(z.string()),
  /** Set at the launch of a cycle with nominations. */
  nominationDueDate: z.optional(calendarDateSchema),
  /** Present from the start of a launch until its assignments and notifications all exist. It counts participants. */
  launchProgress: z.optional(
    z.object({ startedAt: timestampSchema, createdCount: z.number(), totalCount: z.number() }),
  ),
  createdAt: timestampSchema,
  /** Also set when assignments are added or removed, which changes the completion rate. */
  updatedAt: timestampSchema,
});

/** Shares its id with the cycle. Only admins read it, and it keeps the cycle's document small. */
export const cycleParticipantsSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  participantIds: z.array(z.string()),
  /** Removed participants about whom a review had already been submitted. */
  removedIds: z.array(z.string()),
});

export type Question = z.infer<typeof questionSchema>;
export type Cycle = z.infer<typeof cycleSchema>;
export type CycleParticipants = z.infer<typeof cycleParticipantsSchema>;

/** `today` is the date in the organisation's time zone. */
export function isCycleOverdue(
  { status, dueDate }: Pick<Cycle, 'status' | 'dueDate'>,
  today: string,
): boolean {
  return status === 'open' && today > dueDate;
}

export function getQuestionsForKind(questions: readonly Question[], kind: AssignmentKind): Question[] {
  return questions.filter(({ reviewKinds }) => reviewKinds?.includes(kind) ?? true);
}

/** The questions and participants freeze when a launch starts, not when it ends. */
export function isCycleEditable(cycle: Pick<Cycle, 'status' | 'launchProgress'>): boolean {
  return cycle.status === 'draft' && cycle.launchProgress === undefined;
}
