import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { calendarDateSchema } from '@/domain/validation/field-schemas';

const analyticsScopeSchema = z.enum(['team', 'organisation']);

const directionCountsSchema = z.object({ given: z.number(), received: z.number() });

const eventCountsSchema = z.object({ feedback: directionCountsSchema, recognition: directionCountsSchema });

/** Both dates are inclusive. */
const dateRangeSchema = z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema });

export const periodSchema = z.extend(dateRangeSchema, { counts: eventCountsSchema });

const teamSchema = z.object({
  reportCount: z.number(),
  /** Recognition is public, so it alone may be reported per person. */
  unrecognisedReportIds: z.array(z.string()),
  /** Without feedback: the trends before and after a change of team would differ by one person's year. */
  months: z.array(z.extend(dateRangeSchema, { counts: z.pick(eventCountsSchema, { recognition: true }) })),
});

const cycleCompletionSchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(['open', 'closed']),
  dueDate: calendarDateSchema,
  submittedCount: z.number(),
  totalCount: z.number(),
});

export const analyticsSchema = z.object({
  window: dateRangeSchema,
  weeks: z.array(periodSchema),
  previousCounts: eventCountsSchema,
  activity: z.object({ recentlyActiveCount: z.number(), activeMemberCount: z.number() }),
  /** Latest due date first. */
  cycles: z.array(cycleCompletionSchema),
  /** Recognition received in the window, for each of the organisation's current value tags. */
  valueTags: z.array(z.object({ valueTag: z.string(), count: z.number() })),
  /** Null for the organisation. */
  team: z.nullable(teamSchema),
});

// The scope is the only parameter: the difference between two filtered totals could isolate one person.
export const getAnalyticsContract = defineContract({
  name: 'getAnalytics',
  input: z.strictObject({ scope: analyticsScopeSchema }),
  output: analyticsSchema,
});

export type AnalyticsScope = z.infer<typeof analyticsScopeSchema>;
export type Analytics = z.infer<typeof analyticsSchema>;
export type DateRange = z.infer<typeof dateRangeSchema>;
export type Week = z.infer<typeof periodSchema>;
export type CycleCompletion = z.infer<typeof cycleCompletionSchema>;
export type EventCounts = z.infer<typeof eventCountsSchema>;
export type EventKind = keyof EventCounts;
export type Direction = keyof EventCounts[EventKind];

/** A month of a trend. A team's has no feedback. */
export type Month = DateRange & { counts: Partial<EventCounts> };

export const EVENT_KINDS: readonly EventKind[] = ['feedback', 'recognition'];

export function sumWeeks(weeks: readonly Week[], kind: EventKind, direction: Direction): number {
  return weeks.reduce((total, { counts }) => total + counts[kind][direction], 0);
}
