import * as z from 'zod/mini';

import { memberStatusSchema, roleSchema } from '@/domain/members/member';

import type { DirectoryMember } from './directory-member';

const nullableText = z.nullable(z.string());

/** A stored or downloaded `DirectoryMember`. Field names would take a third of the space at 10,000 members. */
export const directoryRowSchema = z.tuple([
  z.string(),
  z.string(),
  nullableText,
  nullableText,
  nullableText,
  nullableText,
  roleSchema,
  nullableText,
  memberStatusSchema,
  z.boolean(),
]);

export type DirectoryRow = z.infer<typeof directoryRowSchema>;

export function toDirectoryRow(member: DirectoryMember): DirectoryRow {
  const { id, name, email, jobTitle, department, photoPath, role, managerId, status } = member;
  return [id, name, email, jobTitle, department, photoPath, role, managerId, status, member.isInvitationSent];
}

export function fromDirectoryRow(row: DirectoryRow): DirectoryMember {
  const [id, name, email, jobTitle, department, photoPath, role, managerId, status, isInvitationSent] = row;
  return { id, name, email, jobTitle, department, photoPath, role, managerId, status, isInvitationSent };
}
