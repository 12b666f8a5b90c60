import { millisecondsInDay } from 'date-fns/constants';

import { formatLocalDate, listCurrentMembers, VALUE_TAGS, type History } from './analytics-history';

/** Returns the last `dayCount` local dates, earliest first. */
function listDates({ now, timeZone }: History, dayCount = 60) {
  const today = Date.parse(formatLocalDate(now, timeZone));
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(today - (dayCount - 1 - index) * millisecondsInDay).toISOString().slice(0, 10),
  );
}

function groupByWeek(dates: string[]) {
  const weeks: string[][] = [];
  for (const date of dates) {
    if (weeks.length === 0 || new Date(date).getUTCDay() === 1) weeks.push([]);
    weeks.at(-1)?.push(date);
  }
  return weeks;
}

/** Returns the dates of each of the last 12 months, up to today. */
function listMonthDates(history: History) {
  const dates = listDates(history, 400);
  const months = [...new Set(dates.map((date) => date.slice(0, 7)))].slice(-12);
  return months.map((month) => dates.filter((date) => date.startsWith(month)));
}

function toDateRange(dates: string[]) {
  return { startDate: dates[0], endDate: dates.at(-1) };
}

/** Counts `history` one event at a time. It shares no code with the server's computation. */
export function recountAnalytics(history: History, managerId: string | null) {
  const members = listCurrentMembers(history).filter(
    (member) =>
      managerId === null || (member.managerId === managerId && ['invited', 'active'].includes(member.status)),
  );
  const isInScope = (memberId: string) => members.some(({ id }) => id === memberId);
  const recognition = history.recognition.filter(({ isDeleted }) => !isDeleted);
  const receipts = recognition.flatMap((item) => item.recipientIds.map((toId) => ({ ...item, toId })));

  function filterByDate<Item extends { createdAt: number }>(items: Item[], dates: string[]) {
    return items.filter(({ createdAt }) => dates.includes(formatLocalDate(createdAt, history.timeZone)));
  }

  function countEvents(dates: string[]) {
    const feedback = filterByDate(history.feedback, dates);
    return {
      feedback: {
        given: feedback.filter(({ fromId }) => isInScope(fromId)).length,
        received: feedback.filter(({ toId }) => isInScope(toId)).length,
      },
      recognition: {
        given: filterByDate(recognition, dates).filter(({ fromId }) => isInScope(fromId)).length,
        received: filterByDate(receipts, dates).filter(({ toId }) => isInScope(toId)).length,
      },
    };
  }

  const previousDates = listDates(history).slice(0, 30);
  const dates = listDates(history).slice(30);
  const windowReceipts = filterByDate(receipts, dates).filter(({ toId }) => isInScope(toId));
  const unrecognisedReportIds = members
    .map(({ id }) => id)
    .filter((id) => !windowReceipts.some(({ toId }) => toId === id));

  const months = listMonthDates(history).map((month) => ({
    ...toDateRange(month),
    counts: countEvents(month),
  }));
  const cycles = history.cycles.filter(({ status }) => status !== 'draft');
  // Each cycle is due a year before the one that precedes it in the history.
  const comparedCycle = cycles.findLast(({ status }) => status === 'open') ?? cycles[0];

  function countActivity(group: typeof members) {
    return {
      recentlyActiveCount: group.filter(
        ({ lastActiveAt }) =>
          lastActiveAt !== undefined && formatLocalDate(lastActiveAt, history.timeZone) >= String(dates[0]),
      ).length,
      activeMemberCount: group.filter(({ status }) => status === 'active').length,
    };
  }

  /** Every department of a history is large enough, and no member is an admin. */
  function countCoverage(group: typeof members) {
    const isActive = (memberId: string | null) =>
      members.some(({ id, status }) => id === memberId && status === 'active');
    const reports = group.filter((member) => isActive(member.id) && isActive(member.managerId));
    const heldMeetings = history.meetings.filter(
      ({ dayOffset, isSkipped }) => !isSkipped && dayOffset >= -30 && dayOffset <= 0,
    );
    const metCount = reports.filter((report) =>
      heldMeetings.some(
        (meeting) => meeting.reportId === report.id && meeting.managerId === report.managerId,
      ),
    ).length;
    return [80, 60, 40, 20, 0].find((bound) => 100 * metCount >= bound * reports.length);
  }

  function countDepartment(name: string | null) {
    const group = members.filter(({ department }) => department === name);
    const reviews = (comparedCycle?.assignments ?? []).filter(({ subjectId }) =>
      group.some(({ id }) => id === subjectId),
    );
    return {
      name,
      ...countActivity(group),
      recognisedCount: group.filter(
        ({ id, status }) =>
          status === 'active' &&
          receipts.some(
            ({ toId, createdAt }) =>
              toId === id && formatLocalDate(createdAt, history.timeZone) >= String(dates[0]),
          ),
      ).length,
      coveragePercentage: countCoverage(group),
      submittedReviewCount: reviews.filter(({ status }) => status === 'submitted').length,
      reviewCount: reviews.length,
    };
  }

  const analytics = {
    window: toDateRange(dates),
    weeks: groupByWeek(dates).map((week) => ({ ...toDateRange(week), counts: countEvents(week) })),
    previousCounts: countEvents(previousDates),
    activity: countActivity(members),
    cycles: cycles
      .map(({ status, assignments }) => {
        const scopeAssignments = assignments.filter(({ subjectId }) => isInScope(subjectId));
        const submittedCount = scopeAssignments.filter(
          (assignment) => assignment.status === 'submitted',
        ).length;
        return { status, submittedCount, totalCount: scopeAssignments.length };
      })
      .filter(({ totalCount }) => managerId === null || totalCount > 0),
    valueTags: VALUE_TAGS.map((valueTag) => ({
      valueTag,
      count: windowReceipts.filter((receipt) => receipt.valueTag === valueTag).length,
    })),
    team:
      managerId === null
        ? null
        : {
            reportCount: members.length,
            unrecognisedReportIds: unrecognisedReportIds.sort(),
            months: months.map((month) => ({ ...month, counts: { recognition: month.counts.recognition } })),
          },
  };
  const departments = [...new Set(members.map(({ department }) => department))].map(countDepartment);
  return { analytics, months, departments };
}
