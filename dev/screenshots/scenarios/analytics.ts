import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import type { Analytics, EventCounts } from '@/domain/analytics/analytics';
import { getWindow, listTrendMonths, splitIntoWeeks } from '@/domain/analytics/analytics-window';

const route = '/analytics';
const { admin, manager, employee, newAdmin } = MEMBER_IDS;

function createCounts(scale: number): EventCounts {
  return {
    feedback: { given: 13 * scale, received: 13 * scale },
    recognition: { given: 9 * scale, received: 21 * scale },
  };
}

/** A window that ends on a Monday has six columns, the most that the chart draws. */
function createLargeOrganisationAnalytics(): Analytics {
  const window = getWindow('2099-01-05');
  const scales = [11, 96, 118, 64, 131, 22];
  const monthScales = [4, 11, 19, 31, 46, 38, 27, 52, 64, 71, 58, 9];
  const months = listTrendMonths(window.endDate).map((month, index) => ({
    ...month,
    counts: createCounts(monthScales[index] ?? 0),
  }));
  return {
    window,
    weeks: splitIntoWeeks(window).map((week, index) => ({
      ...week,
      counts: createCounts(scales[index] ?? 0),
    })),
    previousCounts: { ...createCounts(510), recognition: createCounts(371).recognition },
    activity: { recentlyActiveCount: 9412, activeMemberCount: 9412 },
    cycles: [],
    valueTags: [],
    team: null,
    organisation: { months, comparison: { departments: [], cycleName: null, coverageDate: window.endDate } },
  };
}

function createBusyTeamAnalytics(): Analytics {
  const { organisation, ...analytics } = createLargeOrganisationAnalytics();
  const months = (organisation?.months ?? []).map(({ counts: { recognition }, ...month }) => ({
    ...month,
    counts: { recognition },
  }));
  return { ...analytics, organisation: null, team: { reportCount: 6, unrecognisedReportIds: [], months } };
}

function serveAnalytics({ page }: ScenarioContext, result: Analytics): Promise<unknown> {
  return page.route('**/getAnalytics', (request) =>
    request.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { result },
    }),
  );
}

function scrollToHeading({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

export const scenarios: Scenario[] = [
  {
    name: 'organisation',
    signedInAs: admin,
    route,
    steps: ({ page }) => page.getByRole('heading', { name: 'By department' }).waitFor(),
  },
  { name: 'team', signedInAs: manager, route },
  {
    name: 'selected-week',
    signedInAs: admin,
    route,
    async steps(context) {
      await context.page.getByRole('tab', { name: 'Given', exact: true }).click();
      await context.page
        .getByRole('button', { name: /and \d+ recognition given$/ })
        .nth(2)
        .click();
      await scrollToHeading(context, 'Week by week');
    },
  },
  {
    name: 'trend',
    signedInAs: admin,
    route,
    steps: (context) => scrollToHeading(context, 'Last 12 months'),
  },
  {
    name: 'trend-team',
    signedInAs: manager,
    route,
    prepare: (context) => serveAnalytics(context, createBusyTeamAnalytics()),
    steps: (context) => scrollToHeading(context, 'Last 12 months'),
  },
  {
    name: 'departments-meetings',
    signedInAs: admin,
    route,
    async steps(context) {
      await context.page.getByRole('tab', { name: '1:1s' }).last().click();
      await scrollToHeading(context, 'By department');
    },
  },
  {
    name: 'cycles-and-values',
    signedInAs: admin,
    route,
    steps: (context) => scrollToHeading(context, 'Review completion'),
  },
  {
    name: 'large-organisation',
    signedInAs: admin,
    route,
    prepare: (context) => serveAnalytics(context, createLargeOrganisationAnalytics()),
  },
  {
    name: 'new-organisation',
    signedInAs: newAdmin,
    route,
    steps: (context) => scrollToHeading(context, 'Week by week'),
  },
  {
    name: 'no-reports',
    signedInAs: newAdmin,
    route,
    steps: ({ page }) => page.getByRole('tab', { name: 'My team' }).click(),
  },
  { name: 'offline', signedInAs: manager, route, steps: ({ goOffline }) => goOffline() },
  {
    name: 'updating',
    signedInAs: manager,
    route,
    async steps({ page, holdCallable, navigate }) {
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await holdCallable('getAnalytics');
      await navigate(route);
    },
  },
  { name: 'loading', signedInAs: admin, route, prepare: ({ holdCallable }) => holdCallable('getAnalytics') },
  { name: 'error', signedInAs: manager, route, prepare: ({ failCallable }) => failCallable('getAnalytics') },
  { name: 'not-permitted', signedInAs: employee, route },
];
