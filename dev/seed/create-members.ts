import type { Member, MemberStatus, Role } from '@/domain/members/member';

import { getEmailAddress, getOrgId, MEMBER_IDS } from './demo-ids';
import { ADMIN_IDS, INVITED_IDS, MEMBER_ROWS_BY_DEPARTMENT, type MemberRow } from './demo-members';
import { getPortraitPhotoPath } from './demo-portraits';
import { getPastDate } from './relative-dates';

export const COMPANY_AGE_IN_DAYS = 180;
const INVITATION_AGE_IN_DAYS = 3;

function getRole(memberId: string): Role {
  if (ADMIN_IDS.includes(memberId)) return 'admin';
  const hasReports = Object.values(MEMBER_ROWS_BY_DEPARTMENT)
    .flat()
    .some(([, , , managerId]) => managerId === memberId);
  return hasReports ? 'manager' : 'employee';
}

function getStatus(memberId: string): MemberStatus {
  if (memberId === MEMBER_IDS.deactivated) return 'deactivated';
  return INVITED_IDS.includes(memberId) ? 'invited' : 'active';
}

function getMembershipAgeInDays(memberId: string): number {
  if (memberId === MEMBER_IDS.newAdmin) return 0;
  return INVITED_IDS.includes(memberId) ? INVITATION_AGE_IN_DAYS : COMPANY_AGE_IN_DAYS;
}

export function createMember([id, name, jobTitle, managerId]: MemberRow, department: string | null): Member {
  const role = getRole(id);
  const status = getStatus(id);
  const isFounder = role === 'admin';
  const createdAt = getPastDate(getMembershipAgeInDays(id)).getTime();

  return {
    id,
    orgId: getOrgId(id),
    authSubject: id,
    email: getEmailAddress(id),
    name,
    jobTitle,
    department,
    startDate: new Date(createdAt).toISOString().slice(0, 10),
    photoPath: getPortraitPhotoPath(id),
    role,
    managerId,
    pendingManagerId: null,
    formerManagerIds: [],
    status,
    invitedById: isFounder ? null : MEMBER_IDS.admin,
    invitationSentAt: isFounder ? null : createdAt,
    hasConfirmedMembership: status !== 'invited',
    createdAt,
    updatedAt: Date.now(),
  };
}

export function createDemoMembers(): Member[] {
  return Object.entries(MEMBER_ROWS_BY_DEPARTMENT).flatMap(([department, rows]) =>
    rows.map((row) => createMember(row, department)),
  );
}
