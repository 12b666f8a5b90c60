import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import {
  departmentSchema,
  emailSchema,
  jobTitleSchema,
  MAX_MEMBER_COUNT,
  memberNameSchema,
} from '@/domain/members/member';
import { calendarDateSchema } from '@/domain/validation/field-schemas';

/** Rows per `importMembers` request. */
export const IMPORT_BATCH_SIZE = 1000;

/** Everything about a person that leaves the phone. A null field leaves an existing value unchanged. */
export const importRowSchema = z.object({
  email: emailSchema,
  name: memberNameSchema,
  jobTitle: z.nullable(jobTitleSchema),
  department: z.nullable(departmentSchema),
  startDate: z._default(z.nullable(calendarDateSchema), null),
  managerEmail: z.nullable(emailSchema),
});

const importRefusalSchema = z.enum([
  'deactivated_member',
  'deleted_member',
  'unavailable_manager',
  'reporting_loop',
]);

const rowResultSchema = z.object({
  /** Null for the address of a deleted member. */
  memberId: z.nullable(z.string()),
  refusal: z.nullable(importRefusalSchema),
  /** The row names the acting admin as the new manager, and that change waits for confirmation. */
  isManagerPending: z.boolean(),
});

export type RowResult = z.infer<typeof rowResultSchema>;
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
  output: z.array(rowResultSchema),
  timeoutSeconds: 120,
});

export const findDeletedAddressesContract = defineContract({
  name: 'findDeletedAddresses',
  input: z.object({ addresses: z.array(emailSchema).check(z.maxLength(MAX_MEMBER_COUNT)) }),
  /** Those that belonged to a member whom the caller's organisation deleted. */
  output: z.array(z.string()),
});
