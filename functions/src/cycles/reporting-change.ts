import { getCalendarDate } from '@/domain/dates/calendar-date';
import { isAvailableMember, type Member } from '@/domain/members/member';

import type { UpdateEvent } from '../platform/triggers';
import { listReportIds } from './read-subject-lines';

/** An update that can change who reviews, approves or shares for the member or their reports. */
export interface ReportingChange {
  memberId: string;
  before: Member;
  after: Member;
  hasAvailabilityChanged: boolean;
  /** Equal for the updates of one manager and their reports on one day, so that a handover notifies once. */
  handoverKey: string;
}

/** Returns null unless the member's manager or availability has changed. */
export function findReportingChange({ data }: Pick<UpdateEvent, 'data'>): ReportingChange | null {
  if (!data) return null;
  const [before, after] = [data.before.data() as Member, data.after.data() as Member];
  const hasAvailabilityChanged = isAvailableMember(before) !== isAvailableMember(after);
  if (before.managerId === after.managerId && !hasAvailabilityChanged) return null;

  const memberId = data.after.id;
  const formerManagerId = hasAvailabilityChanged ? memberId : before.managerId;
  const handoverKey = `${formerManagerId}_${getCalendarDate(data.after.updateTime.toMillis(), 'UTC')}`;
  return { memberId, before, after, hasAvailabilityChanged, handoverKey };
}

/** Returns the member and, if their availability has changed, their reports. */
export async function listAffectedIds(change: ReportingChange): Promise<string[]> {
  const { memberId, after, hasAvailabilityChanged } = change;
  return [memberId, ...(hasAvailabilityChanged ? await listReportIds(after.orgId, [memberId]) : [])];
}
