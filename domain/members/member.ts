import * as z from 'zod/mini';

import { createTextSchema, timestampSchema } from '@/domain/validation/field-schemas';

export const MAX_MEMBER_COUNT = 10_000;
export const MAX_MEMBER_NAME_LENGTH = 80;
export const MAX_JOB_TITLE_LENGTH = 80;
const MAX_DEPARTMENT_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;
export const FORMER_MEMBER_NAME = 'Former member';

export const roleSchema = z.enum(['employee', 'manager', 'admin']);
export const memberStatusSchema = z.enum(['invited', 'active', 'deactivated', 'deleted']);

export const memberSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** The Firebase Auth uid, which equals `id`. */
  authSubject: z.string(),
  email: z.nullable(z.string()),
  name: z.string(),
  jobTitle: z.nullable(z.string()),
  department: z.nullable(z.string()),
  photoPath: z.nullable(z.string()),
  role: roleSchema,
  managerId: z.nullable(z.string()),
  status: memberStatusSchema,
  invitedById: z.nullable(z.string()),
  /** Null until an invitation e-mail has been sent. */
  invitationSentAt: z.nullable(timestampSchema),
  /** False until the member confirms the welcome sheet. */
  hasConfirmedMembership: z.boolean(),
  createdAt: timestampSchema,
  /** Every write sets this to the server time; the member directory syncs on it. */
  updatedAt: timestampSchema,
});

export type Role = z.infer<typeof roleSchema>;
export type MemberStatus = z.infer<typeof memberStatusSchema>;
export type Member = z.infer<typeof memberSchema>;

export const ROLE_LABELS: Record<Role, string> = { employee: 'Employee', manager: 'Manager', admin: 'Admin' };

export const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.minLength(1, 'Enter an e-mail address.'),
    z.maxLength(MAX_EMAIL_LENGTH, `An e-mail address can be up to ${MAX_EMAIL_LENGTH} characters.`),
    z.regex(z.regexes.email, 'That doesn’t look like an e-mail address.'),
  );

export const memberNameSchema = createTextSchema({
  label: 'A name',
  maxLength: MAX_MEMBER_NAME_LENGTH,
  requiredMessage: 'Enter a name.',
});
export const jobTitleSchema = createTextSchema({ label: 'A job title', maxLength: MAX_JOB_TITLE_LENGTH });
export const departmentSchema = createTextSchema({ label: 'A department', maxLength: MAX_DEPARTMENT_LENGTH });

/** Invited and active members can receive feedback and recognition, manage others and join a cycle. */
export function isAvailableMember(member: Pick<Member, 'status'>): boolean {
  return member.status === 'invited' || member.status === 'active';
}
