import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { CYCLE_IDS } from '@/dev/seed/demo-cycles';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, manager, employee, peer } = MEMBER_IDS;
const { nominating, reviewing } = CYCLE_IDS;
const editor = { signedInAs: admin, route: '/cycles/edit?templateId=year-end' };
const progress = { signedInAs: admin, route: `/cycles/${nominating}` };
const approval = { signedInAs: manager, route: `/reviews/approve/${nominating}` };

function scrollToText(text: string): (context: ScenarioContext) => Promise<void> {
  return ({ page }) =>
    page
      .getByText(text, { exact: true })
      .first()
      .evaluate((element) => element.scrollIntoView());
}

export const scenarios: Scenario[] = [
  { name: 'editor', ...editor },
  { name: 'editor-questions', ...editor, steps: scrollToText('Questions') },
  { name: 'editor-settings', ...editor, steps: pressControls(['button', /^Reviews and results/]) },
  {
    name: 'editor-start-dates',
    ...editor,
    steps: pressControls(['button', 'Choose participants'], ['tab', 'Start date']),
  },
  { name: 'scheduled', signedInAs: admin, route: `/cycles/${CYCLE_IDS.scheduled}` },
  { name: 'progress', ...progress },
  { name: 'progress-people', ...progress, steps: scrollToText('Waiting for') },
  { name: 'progress-person', ...progress, steps: pressControls(['button', /^Daniel Reyes/]) },
  { name: 'approve-all', ...progress, steps: pressControls(['button', 'Approve nominations']) },
  { name: 'participant', signedInAs: admin, route: `/cycles/${reviewing}/people/${manager}` },
  { name: 'tab', signedInAs: manager, route: '/reviews', steps: scrollToText('Product and Engineering 360') },
  {
    name: 'nominate',
    signedInAs: employee,
    route: `/reviews/nominate/${nominating}`,
    steps: pressControls(['checkbox', /^Tom/]),
  },
  { name: 'approve', ...approval },
  { name: 'approve-confirm', ...approval, steps: pressControls(['button', /^Approve for/]) },
  { name: 'approve-error', ...approval, prepare: ({ failCallable }) => failCallable('getSubjectProgress') },
  { name: 'team', signedInAs: manager, route: `/reviews/team/${nominating}` },
  { name: 'report', signedInAs: manager, route: `/reviews/team/${nominating}/${peer}` },
  {
    name: 'pooled-form',
    signedInAs: employee,
    route: `/reviews/${nominating}_${manager}_upward_${employee}`,
  },
  {
    name: 'overall-rating',
    signedInAs: manager,
    route: `/reviews/${nominating}_${employee}_manager`,
    steps: pressControls(
      ['radio', /^Impact.*4 of 5/],
      ['radio', /^Working.*3 of 5/],
      ['radio', /^Overall.*4 of 5/],
      ['button', 'Submit'],
    ),
  },
];
