import * as z from 'zod/mini';

import { calendarDateSchema, timestampSchema } from '@/domain/validation/field-schemas';

import { periodSchema } from './analytics';

const departmentSchema = z.object({
  /** Null for the members who have no department. */
  name: z.nullable(z.string()),
  activeMemberCount: z.number(),
  recentlyActiveCount: z.number(),
  /** The active members who received recognition in the window. */
  recognisedCount: z.number(),
  /** A share without its counts. Null for a group that is too small, or that is new since `coverageDate`. */
  coveragePercentage: z.nullable(z.number()),
  /** The named reviews about the department's members in the summary's cycle. */
  submittedReviewCount: z.number(),
  reviewCount: z.number(),
});

/** The organisation's figures that take many reads. Its id is the organisation's, and admins read it. */
export const organisationSummarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Identifies the state of the sources from which the summary was computed. */
  sourceVersion: z.string(),
  computedAt: timestampSchema,
  /** The earliest time of the next computation. */
  refreshableAt: timestampSchema,
  /** The date on which the departments' `coveragePercentage` was computed. */
  coverageDate: calendarDateSchema,
  cycleName: z.nullable(z.string()),
  departments: z.array(departmentSchema),
  months: z.array(periodSchema),
});

export type OrganisationSummary = z.infer<typeof organisationSummarySchema>;
export type DepartmentFigures = z.infer<typeof departmentSchema>;
