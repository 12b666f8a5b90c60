import type { DirectoryMember } from '@/domain/directory/directory-member';
import { findNextMeeting, hasRecentMeeting } from '@/domain/one-on-ones/meeting';
import type { OneOnOne } from '@/domain/one-on-ones/pair';

export interface Nudge {
  report: DirectoryMember;
  needsRecognition: boolean;
  needsMeeting: boolean;
  hasUpcomingMeeting: boolean;
}

interface NudgeSources {
  reports: readonly DirectoryMember[];
  unrecognisedReportIds: readonly string[];
  /** The manager's pairs, or null while they are unknown. */
  oneOnOnes: readonly OneOnOne[] | null;
  today: string;
}

function countMissingActivities({ needsRecognition, needsMeeting }: Nudge): number {
  return Number(needsRecognition) + Number(needsMeeting);
}

/** Returns the reports without recent recognition or a recent 1:1. Reports who lack both are sorted first. */
export function listNudges({ reports, unrecognisedReportIds, oneOnOnes, today }: NudgeSources): Nudge[] {
  const unrecognisedIds = new Set(unrecognisedReportIds);
  const meetingsByReportId = new Map(oneOnOnes?.map(({ reportId, meetings }) => [reportId, meetings]));

  return reports
    .map((report) => {
      const meetings = meetingsByReportId.get(report.id) ?? [];
      return {
        report,
        needsRecognition: unrecognisedIds.has(report.id),
        needsMeeting: oneOnOnes !== null && !hasRecentMeeting(meetings, today),
        hasUpcomingMeeting: findNextMeeting(meetings, today) !== undefined,
      };
    })
    .filter((nudge) => countMissingActivities(nudge) > 0)
    .sort((first, second) => countMissingActivities(second) - countMissingActivities(first));
}
