import * as z from 'zod/mini';

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '@/domain/validation/field-schemas';

import { keyResultDefinitionSchema, keyResultSchema, MAX_KEY_RESULT_COUNT } from './key-result';

export const MAX_GOAL_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_REFLECTION_LENGTH = 2000;
export const MAX_EDIT_ID_COUNT = 20;
/** firestore.rules follows a goal's parents to find a loop, and a rule may look up only ten documents. */
export const MAX_ANCESTOR_COUNT = 4;

export const goalStatusSchema = z.enum(['on_track', 'at_risk', 'off_track']);
export const outcomeSchema = z.enum(['achieved', 'partly_achieved', 'dropped']);
const visibilitySchema = z.enum(['owner_manager', 'everyone']);

export const goalSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Null for a company goal, which admins write through the server. */
  ownerId: z.nullable(z.string()),
  title: z.string(),
  description: z.string(),
  dueDate: calendarDateSchema,
  visibility: visibilitySchema,
  /** The goal that this one supports. It counts only while that goal is visible to everyone. */
  parentId: z.nullable(z.string()),
  keyResults: z.array(keyResultSchema),
  /** From the newest check-in, and `on_track` before the first. */
  checkInStatus: goalStatusSchema,
  checkedInAt: z.nullable(timestampSchema),
  /** The newest check-in, the creation or the reopening, whichever is latest. */
  activeAt: timestampSchema,
  /** Null while the goal is open. */
  outcome: z.nullable(outcomeSchema),
  reflection: z.string(),
  endedAt: z.nullable(timestampSchema),
  /** The latest edits, so that a resent one applies once. */
  editIds: z.array(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The fields that a goal's owner edits. */
export const goalFieldsSchema = z.object({
  title: createTextSchema({
    label: 'A title',
    maxLength: MAX_GOAL_TITLE_LENGTH,
    requiredMessage: 'Give your goal a title.',
  }),
  description: createTextSchema({ label: 'A description', maxLength: MAX_DESCRIPTION_LENGTH }),
  dueDate: calendarDateSchema,
  visibility: visibilitySchema,
  parentId: z.nullable(idSchema),
  keyResults: z.array(keyResultDefinitionSchema).check(z.maxLength(MAX_KEY_RESULT_COUNT)),
  outcome: z.nullable(outcomeSchema),
  reflection: createTextSchema({ label: 'A reflection', maxLength: MAX_REFLECTION_LENGTH }),
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalFields = z.infer<typeof goalFieldsSchema>;
export type GoalStatus = z.infer<typeof goalStatusSchema>;
export type GoalOutcome = z.infer<typeof outcomeSchema>;

export const STATUS_LABELS: Record<GoalStatus, string> = {
  on_track: 'On track',
  at_risk: 'At risk',
  off_track: 'Off track',
};

export const OUTCOME_LABELS: Record<GoalOutcome, string> = {
  achieved: 'Achieved',
  partly_achieved: 'Partly achieved',
  dropped: 'Dropped',
};

export function formatAgendaText({ title }: Pick<Goal, 'title'>): string {
  return `Goal: ${title}`;
}
