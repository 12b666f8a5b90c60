import { isAvailableMember } from '@/domain/members/member';

import { readReportingLines } from '../cycles/reporting-lines';

/** Returns the distinct `memberIds` that are invited or active in `orgId`. */
export async function filterAvailableMemberIds(
  orgId: string,
  memberIds: readonly string[],
): Promise<string[]> {
  const membersById = await readReportingLines(orgId, memberIds);
  return [...membersById].filter(([, member]) => isAvailableMember(member)).map(([id]) => id);
}
