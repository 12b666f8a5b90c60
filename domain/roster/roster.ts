import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { departmentSchema, emailSchema, jobTitleSchema, memberNameSchema } from '@/domain/members/member';

/** Rows per `importMembers` request. */
export const IMPORT_BATCH_SIZE = 1000;

/** Everything about a person that leaves the phone. A null field leaves an existing value unchanged. */
export const importRowSchema = z.object({
  email: emailSchema,
  name: memberNameSchema,
  jobTitle: z.nullable(jobTitleSchema),
  department: z.nullable(departmentSchema),
  managerEmail: z.nullable(emailSchema),
});

const importRefusalSchema = z.enum(['deactivated_member', 'unavailable_manager', 'reporting_loop']);

export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportRefusal = z.infer<typeof importRefusalSchema>;

export interface RosterRow extends ImportRow {
  /** As a spreadsheet numbers it: from 1, counting title, header and empty rows. */
  rowNumber: number;
}

export const importMembersContract = defineContract({
  name: 'importMembers',
  service: 'longRunning',
  input: z.object({
    rows: z.array(importRowSchema).check(
      z.minLength(1),
      z.maxLength(IMPORT_BATCH_SIZE),
      z.refine((rows) => new Set(rows.map(({ email }) => email)).size === rows.length),
    ),
  }),
  /** One result per row, in order. */
  output: z.array(z.object({ memberId: z.string(), refusal: z.nullable(importRefusalSchema) })),
  timeoutSeconds: 120,
});
