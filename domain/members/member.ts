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
  /** The calendar date on which the member's employment began. */
  startDate: z._default(z.nullable(z.string()), null),
  photoPath: z.nullable(z.string()),
  role: roleSchema,
  managerId: z.nullable(z.string()),
  /** An admin who has asked to become the manager. The change waits for the member or another admin. */
  pendingManagerId: z._default(z.nullable(z.string()), null),
  /** Every earlier `managerId`, so that clearing the manager first does not avoid the confirmation. */
  formerManagerIds: z._default(z.array(z.string()), []),
  status: memberStatusSchema,
  invitedById: z.nullable(z.string()),
  /** When the latest invitation e-mail was queued. Null before the first, and after a failed delivery. */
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

// firestore.rules repeats the name checks. Joiners and direction marks are allowed: Persian and Hebrew use them.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;
// The Hangul fillers and the blank Braille pattern are letters and a symbol that draw nothing.
const VISIBLE_CHARACTER_PATTERN = /(?![\u115f\u1160\u2800\u3164\uffa0])[\p{L}\p{N}\p{P}\p{S}]/u;

function getLatinLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/** A name that may be left blank. */
export const optionalMemberNameSchema = createTextSchema({
  label: 'A name',
  maxLength: MAX_MEMBER_NAME_LENGTH,
}).check(
  z.refine(
    (name) => !CONTROL_CHARACTER_PATTERN.test(name),
    'This name has hidden characters in it. Type it instead of pasting it.',
  ),
  z.refine(
    (name) => name === '' || VISIBLE_CHARACTER_PATTERN.test(name),
    'Enter a name that people can see.',
  ),
  z.refine(
    (name) => getLatinLetters(name) !== getLatinLetters(FORMER_MEMBER_NAME),
    `“${FORMER_MEMBER_NAME}” is kept for people who have left. Enter another name.`,
  ),
);
export const memberNameSchema = optionalMemberNameSchema.check(z.minLength(1, 'Enter a name.'));
export const jobTitleSchema = createTextSchema({ label: 'A job title', maxLength: MAX_JOB_TITLE_LENGTH });
export const departmentSchema = createTextSchema({ label: 'A department', maxLength: MAX_DEPARTMENT_LENGTH });

/** Invited and active members can receive feedback and recognition, manage others and join a cycle. */
export function isAvailableMember(member: Pick<Member, 'status'>): boolean {
  return member.status === 'invited' || member.status === 'active';
}
