import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { idSchema } from '@/domain/validation/field-schemas';

import { departmentSchema, roleSchema } from './member';

// One field per call, because the callable protocol cannot tell an omitted field from a cleared one.
const memberEditSchema = z.union([
  z.strictObject({ role: roleSchema }),
  z.strictObject({ managerId: z.nullable(idSchema) }),
  z.strictObject({
    department: z.pipe(
      departmentSchema,
      z.transform((department) => department || null),
    ),
  }),
]);

export type MemberEdit = z.input<typeof memberEditSchema>;

export const updateMemberContract = defineContract({
  name: 'updateMember',
  input: z.object({ memberId: idSchema, edit: memberEditSchema }),
  output: z.null(),
});

export const deactivateMemberContract = defineContract({
  name: 'deactivateMember',
  service: 'longRunning',
  /** `successorId` takes over the member's reports. Null leaves their reporting lines unchanged. */
  input: z.object({ memberId: idSchema, successorId: z.nullable(idSchema) }),
  output: z.null(),
  timeoutSeconds: 120,
});

export const reactivateMemberContract = defineContract({
  name: 'reactivateMember',
  input: z.object({ memberId: idSchema }),
  output: z.null(),
});
