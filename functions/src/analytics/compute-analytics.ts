import type { Analytics, CycleCompletion } from '@/domain/analytics/analytics';
import {
  getPreviousWindow,
  getWindow,
  listTrendMonths,
  splitIntoWeeks,
} from '@/domain/analytics/analytics-window';
import { getCalendarDate } from '@/domain/dates/calendar-date';

import { getOrganisation } from '../organisations/get-organisation';
import { queryOrganisation } from '../platform/documents';
import { createOrganisationCounter } from './organisation-counter';
import type { ScopeCounter } from './scope-counter';
import { createTeamCounter } from './team-counter';
import { toTimeRange } from './time-range';

interface AnalyticsRequest {
  orgId: string;
  /** Selects that member's direct reports, or the whole organisation when null. */
  managerId: string | null;
  now: number;
}

async function listCycleCompletions(orgId: string, counter: ScopeCounter): Promise<CycleCompletion[]> {
  const cycles = await queryOrganisation('cycles', orgId)
    .where('status', 'in', ['open', 'closed'])
    .select('name', 'status', 'dueDate')
    .get();

  const completions = await Promise.all(
    cycles.docs.map(async (cycle): Promise<CycleCompletion> => {
      const { name, status, dueDate } = cycle.data();
      return {
        id: cycle.id,
        name,
        status,
        dueDate,
        ...(await counter.countCompletion({ id: cycle.id, orgId })),
      };
    }),
  );
  return completions.sort((first, second) => second.dueDate.localeCompare(first.dueDate));
}

export async function computeAnalytics({ orgId, managerId, now }: AnalyticsRequest): Promise<Analytics> {
  const organisation = await getOrganisation(orgId);
  const { timeZone } = organisation;
  const window = getWindow(getCalendarDate(now, timeZone));
  const range = toTimeRange(window, timeZone);
  const previousRange = toTimeRange(getPreviousWindow(window), timeZone);

  const counter =
    managerId === null
      ? createOrganisationCounter(orgId)
      : await createTeamCounter({ orgId, managerId, timeZone, months: listTrendMonths(window.endDate) });

  const [weeks, previousCounts, activity, completions, valueTags] = await Promise.all([
    Promise.all(
      splitIntoWeeks(window).map(async (week) => ({
        ...week,
        counts: await counter.countEvents(toTimeRange(week, timeZone)),
      })),
    ),
    counter.countEvents(previousRange),
    counter.countActiveMembers(range),
    listCycleCompletions(orgId, counter),
    Promise.all(
      organisation.valueTags.map(async (valueTag) => ({
        valueTag,
        count: await counter.countTaggedRecognition(valueTag, range),
      })),
    ),
  ]);
  // A manager must not receive a cycle in which none of their reports takes part.
  const cycles = completions.filter(({ totalCount }) => managerId === null || totalCount > 0);
  return { window, weeks, previousCounts, activity, cycles, valueTags, team: counter.summariseTeam(range) };
}
