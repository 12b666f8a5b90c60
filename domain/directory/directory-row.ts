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
  // Rows that were stored before these fields existed end here.
  z.optional(nullableText),
  z.optional(nullableText),
]);

export type DirectoryRow = z.infer<typeof directoryRowSchema>;

export function toDirectoryRow(member: DirectoryMember): DirectoryRow {
  return [
    member.id,
    member.name,
    member.email,
    member.jobTitle,
    member.department,
    member.photoPath,
    member.role,
    member.managerId,
    member.status,
    member.isInvitationSent,
    member.startDate,
    member.pendingManagerId,
  ];
}

export function fromDirectoryRow(row: DirectoryRow): DirectoryMember {
  return {
    id: row[0],
    name: row[1],
    email: row[2],
    jobTitle: row[3],
    department: row[4],
    photoPath: row[5],
    role: row[6],
    managerId: row[7],
    status: row[8],
    isInvitationSent: row[9],
    startDate: row[10] ?? null,
    pendingManagerId: row[11] ?? null,
  };
}
