import type { Analytics } from '@/domain/analytics/analytics';
import {
  getPreviousWindow,
  getWindow,
  listTrendMonths,
  splitIntoWeeks,
} from '@/domain/analytics/analytics-window';
import { getCalendarDate } from '@/domain/dates/calendar-date';

import { getOrganisation } from '../organisations/get-organisation';
import { listLaunchedCycles } from './launched-cycles';
import { createOrganisationCounter } from './organisation-counter';
import { createTeamCounter } from './team-counter';
import { toTimeRange } from './time-range';

interface AnalyticsRequest {
  orgId: string;
  /** Selects that member's direct reports, or the whole organisation when null. */
  managerId: string | null;
  now: number;
}

export async function computeAnalytics({ orgId, managerId, now }: AnalyticsRequest): Promise<Analytics> {
  const [{ timeZone, valueTags }, cycles] = await Promise.all([
    getOrganisation(orgId),
    listLaunchedCycles(orgId),
  ]);
  const today = getCalendarDate(now, timeZone);
  const window = getWindow(today);
  const range = toTimeRange(window, timeZone);
  const scope = { orgId, timeZone, months: listTrendMonths(today) };
  const counter = await (managerId === null
    ? createOrganisationCounter({ ...scope, today, cycles })
    : createTeamCounter({ ...scope, managerId }));

  const [activity, completions, scopeFigures] = await Promise.all([
    counter.countActiveMembers(range),
    Promise.all(
      cycles.map(async ({ id, name, status, dueDate }) => ({
        id,
        name,
        status,
        dueDate,
        ...(await counter.countCompletion({ id, orgId })),
      })),
    ),
    counter.summariseScope(range),
  ]);
  return {
    window,
    weeks: splitIntoWeeks(window).map((week) => ({
      ...week,
      counts: counter.countEvents(toTimeRange(week, timeZone)),
    })),
    previousCounts: counter.countEvents(toTimeRange(getPreviousWindow(window), timeZone)),
    activity,
    // A manager must not receive a cycle in which none of their reports takes part.
    cycles: completions.filter(({ totalCount }) => managerId === null || totalCount > 0),
    valueTags: valueTags.map((valueTag) => ({
      valueTag,
      count: counter.countTaggedRecognition(valueTag, range),
    })),
    ...scopeFigures,
  };
}
