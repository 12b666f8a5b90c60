import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { getLocalHour, MORNING_HOUR } from '@/domain/cycles/cycle-dates';
import { countCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { calendarDateSchema, idSchema } from '@/domain/validation/field-schemas';

import { reachSchema } from './reach';

/** Days from a reminder to the due date: three days before it, on it, and the day after it. */
export const REMINDER_DAY_OFFSETS: readonly number[] = [3, 0, -1];

/** The latest "Remind outstanding" of one cycle. The document id is the cycle id. */
export const cycleReminderSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  cycleId: z.string(),
  sentDate: calendarDateSchema,
  reviewerCount: z.number(),
  reach: z.optional(reachSchema),
});

export const remindOutstandingContract = defineContract({
  name: 'remindOutstanding',
  service: 'longRunning',
  input: z.object({ cycleId: idSchema }),
  output: z.object({ wasAlreadySent: z.boolean(), reviewerCount: z.number() }),
  timeoutSeconds: 300,
});

export const nudgeMemberContract = defineContract({
  name: 'nudgeMember',
  input: z.object({ cycleId: idSchema, memberId: idSchema }),
  /** False when the member has nothing outstanding that the caller can see, or is deactivated. */
  output: z.object({ isReminded: z.boolean() }),
  retriesOnce: true,
});

export type CycleReminder = z.infer<typeof cycleReminderSchema>;

export function isReminderHour(timestamp: number, timeZone: string): boolean {
  return getLocalHour(timestamp, timeZone) === MORNING_HOUR;
}

export function isReminderDay(timestamp: number, timeZone: string, dueDate: string): boolean {
  return REMINDER_DAY_OFFSETS.includes(countCalendarDays(getCalendarDate(timestamp, timeZone), dueDate));
}
