import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { countCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { calendarDateSchema, idSchema } from '@/domain/validation/field-schemas';

const REMINDER_HOUR = 9;

/** Days from a reminder to the due date: three days before it, on it, and the day after it. */
export const REMINDER_DAY_OFFSETS: readonly number[] = [3, 0, -1];

/** The latest "Remind outstanding" of one cycle. The document id is the cycle id. */
export const cycleReminderSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  cycleId: z.string(),
  sentDate: calendarDateSchema,
  reviewerCount: z.number(),
});

export const remindOutstandingContract = defineContract({
  name: 'remindOutstanding',
  service: 'longRunning',
  input: z.object({ cycleId: idSchema }),
  output: z.object({ wasAlreadySent: z.boolean(), reviewerCount: z.number() }),
  timeoutSeconds: 300,
});

export type CycleReminder = z.infer<typeof cycleReminderSchema>;

export function isReminderHour(timestamp: number, timeZone: string): boolean {
  const hour = new Date(timestamp).toLocaleTimeString('en-GB', { timeZone, hour: '2-digit' });
  return Number(hour) === REMINDER_HOUR;
}

export function isReminderDay(timestamp: number, timeZone: string, dueDate: string): boolean {
  return REMINDER_DAY_OFFSETS.includes(countCalendarDays(getCalendarDate(timestamp, timeZone), dueDate));
}
