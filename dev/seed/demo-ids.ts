export const DEMO_ORG_ID = 'fernhill';
/** An organisation with only its admin and no content, for empty states. */
export const NEW_ORG_ID = 'juniper';

/** The seeded members that exemplify a role, a status or a layout edge case. */
export const MEMBER_IDS = {
  /** Head of People. Has a manager and reports. */
  admin: 'amara-okafor',
  /** Reports to the CTO and manages `employee`, `peer`, `longName`, `rightToLeftName` and `invited`. */
  manager: 'daniel-reyes',
  employee: 'priya-nair',
  peer: 'tom-whitaker',
  invited: 'freya-lindqvist',
  deactivated: 'oliver-grant',
  /** The name has 60 characters. */
  longName: 'maria-fernandez',
  rightToLeftName: 'layla-mansour',
  /** The only member of `NEW_ORG_ID`. */
  newAdmin: 'nina-castellano',
} as const;

export function getOrgId(memberId: string): string {
  return memberId === MEMBER_IDS.newAdmin ? NEW_ORG_ID : DEMO_ORG_ID;
}

export function getEmailAddress(memberId: string): string {
  return `${memberId.replaceAll('-', '.')}@example.com`;
}
