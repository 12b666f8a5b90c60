import { millisecondsInDay } from 'date-fns/constants';

import { formatLocalDate, listCurrentMembers, VALUE_TAGS, type History } from './analytics-history';

/** Returns the last 60 local dates, earliest first. */
function listDates({ now, timeZone }: History) {
  const today = Date.parse(formatLocalDate(now, timeZone));
  return Array.from({ length: 60 }, (_, index) =>
    new Date(today - (59 - index) * millisecondsInDay).toISOString().slice(0, 10),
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

/** Counts `history` one event at a time. It shares no code with the server's computation. */
export function recountAnalytics(history: History, managerId: string | null) {
  const members = listCurrentMembers(history).filter(
    (member) =>
      managerId === null || (member.managerId === managerId && ['invited', 'active'].includes(member.status)),
  );
  const isInScope = (memberId: string) => members.some(({ id }) => id === memberId);
  const receipts = history.recognition.flatMap((item) =>
    item.recipientIds.map((toId) => ({ ...item, toId })),
  );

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
        given: filterByDate(history.recognition, dates).filter(({ fromId }) => isInScope(fromId)).length,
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

  return {
    window: { startDate: dates[0], endDate: dates.at(-1) },
    weeks: groupByWeek(dates).map((week) => ({
      startDate: week[0],
      endDate: week.at(-1),
      counts: countEvents(week),
    })),
    previousCounts: countEvents(previousDates),
    activity: {
      recentlyActiveCount: members.filter(
        ({ lastActiveAt }) =>
          lastActiveAt !== undefined && formatLocalDate(lastActiveAt, history.timeZone) >= String(dates[0]),
      ).length,
      activeMemberCount: members.filter(({ status }) => status === 'active').length,
    },
    cycles: history.cycles
      .filter(({ status }) => status !== 'draft')
      .map(({ status, assignments }) => {
        const scopeAssignments = assignments.filter(({ subjectId }) => isInScope(subjectId));
        const submittedCount = scopeAssignments.filter(
          (assignment) => assignment.status === 'submitted',
        ).length;
        return { status, submittedCount, totalCount: scopeAssignments.length };
      }),
    valueTags: VALUE_TAGS.map((valueTag) => ({
      valueTag,
      count: windowReceipts.filter((receipt) => receipt.valueTag === valueTag).length,
    })),
    team:
      managerId === null
        ? null
        : { reportCount: members.length, unrecognisedReportIds: unrecognisedReportIds.sort() },
  };
}
