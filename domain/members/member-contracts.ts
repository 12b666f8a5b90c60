import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { calendarDateSchema, idSchema } from '@/domain/validation/field-schemas';

import { cleanName } from './clean-values';
import { departmentSchema, memberNameSchema, roleSchema } from './member';

// One field per call, because the callable protocol cannot tell an omitted field from a cleared one.
const memberEditSchema = z.union([
  z.strictObject({ name: z.pipe(memberNameSchema.check(z.overwrite(cleanName)), memberNameSchema) }),
  z.strictObject({ role: roleSchema }),
  z.strictObject({ startDate: z.nullable(calendarDateSchema) }),
  z.strictObject({ managerId: z.nullable(idSchema) }),
  z.strictObject({
    department: z.pipe(
      departmentSchema,
      z.transform((department) => department || null),
    ),
  }),
]);

export type MemberEdit = z.input<typeof memberEditSchema>;

/** The number of members whose change of manager now waits for confirmation. */
const editOutcomeSchema = z.object({ pendingCount: z.number() });

export type EditOutcome = z.infer<typeof editOutcomeSchema>;

export const updateMemberContract = defineContract({
  name: 'updateMember',
  input: z.object({ memberId: idSchema, edit: memberEditSchema }),
  output: editOutcomeSchema,
  retriesOnce: true,
});

export const deactivateMemberContract = defineContract({
  name: 'deactivateMember',
  service: 'longRunning',
  /** `successorId` takes over the member's reports. Null leaves their reporting lines unchanged. */
  input: z.object({ memberId: idSchema, successorId: z.nullable(idSchema) }),
  output: editOutcomeSchema,
  timeoutSeconds: 120,
  retriesOnce: true,
});

export const reactivateMemberContract = defineContract({
  name: 'reactivateMember',
  input: z.object({ memberId: idSchema }),
  output: z.null(),
  retriesOnce: true,
});
