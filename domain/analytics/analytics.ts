import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { calendarDateSchema } from '@/domain/validation/field-schemas';

const analyticsScopeSchema = z.enum(['team', 'organisation']);

const directionCountsSchema = z.object({ given: z.number(), received: z.number() });

const eventCountsSchema = z.object({ feedback: directionCountsSchema, recognition: directionCountsSchema });

/** Both dates are inclusive. */
const dateRangeSchema = z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema });

const periodSchema = z.extend(dateRangeSchema, { counts: eventCountsSchema });

const teamSchema = z.object({
  reportCount: z.number(),
  /** Recognition is public, so it alone may be reported per person. */
  unrecognisedReportIds: z.array(z.string()),
  /** Without feedback: the trends before and after a change of team would differ by one person's year. */
  months: z.array(z.extend(dateRangeSchema, { counts: z.pick(eventCountsSchema, { recognition: true }) })),
});

const departmentSchema = z.object({
  /** Null for the members who have no department. */
  name: z.nullable(z.string()),
  activeMemberCount: z.number(),
  recentlyActiveCount: z.number(),
  /** The active members who received recognition in the window. */
  recognisedCount: z.number(),
  /** The lower bound of a band. Null for a group that is too small, or that is new since `coverageDate`. */
  coveragePercentage: z.nullable(z.number()),
  /** The named reviews about the department's members in the compared cycle. */
  submittedReviewCount: z.number(),
  reviewCount: z.number(),
});

const comparisonSchema = z.object({
  departments: z.array(departmentSchema),
  cycleName: z.nullable(z.string()),
  coverageDate: calendarDateSchema,
});

const organisationSchema = z.object({
  months: z.array(periodSchema),
  comparison: comparisonSchema,
});

export const completionSchema = z.object({ submittedCount: z.number(), totalCount: z.number() });

const cycleCompletionSchema = z.extend(completionSchema, {
  id: z.string(),
  name: z.string(),
  status: z.enum(['open', 'closed']),
  dueDate: calendarDateSchema,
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
  /** Null for a team. */
  organisation: z.nullable(organisationSchema),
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
export type DepartmentComparison = z.infer<typeof comparisonSchema>;
export type DepartmentFigures = z.infer<typeof departmentSchema>;
export type EventCounts = z.infer<typeof eventCountsSchema>;
export type EventKind = keyof EventCounts;
export type Direction = keyof EventCounts[EventKind];

/** A month of a trend. A team's has no feedback. */
export type Month = DateRange & { counts: Partial<EventCounts> };

export const EVENT_KINDS: readonly EventKind[] = ['feedback', 'recognition'];

export function sumWeeks(weeks: readonly Week[], kind: EventKind, direction: Direction): number {
  return weeks.reduce((total, { counts }) => total + counts[kind][direction], 0);
}
