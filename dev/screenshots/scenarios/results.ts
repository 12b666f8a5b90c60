import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { RESULT_CYCLE_IDS, SAMPLE_SUMMARY } from '@/dev/seed/demo-results';

const { admin, manager, employee, peer, longName } = MEMBER_IDS;
const { calibrating, sharing } = RESULT_CYCLE_IDS;
const calibration = { signedInAs: admin, route: `/cycles/${calibrating}/calibration` };
const calibratedPerson = { signedInAs: admin, route: `/reviews/results/${calibrating}/${employee}` };
const ownResults = { signedInAs: employee, route: `/reviews/results/${sharing}` };
const summary = { signedInAs: manager, route: `/reviews/share/${sharing}/${longName}` };

function scrollTo(text: string): (context: ScenarioContext) => Promise<void> {
  return ({ page }) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

async function previewSummary(context: ScenarioContext): Promise<void> {
  await context.page.getByRole('textbox', { name: 'Summary' }).fill(SAMPLE_SUMMARY);
  await pressControls(['button', 'Preview'])(context);
}

export const scenarios: Scenario[] = [
  { name: 'stage-calibrating', signedInAs: admin, route: `/cycles/${calibrating}` },
  {
    name: 'departments',
    signedInAs: admin,
    route: `/cycles/${calibrating}`,
    steps: pressControls(['tab', 'Results']),
  },
  { name: 'calibration', ...calibration },
  { name: 'calibration-groups', ...calibration, steps: pressControls(['button', /Compare/]) },
  {
    name: 'calibration-compared',
    ...calibration,
    steps: pressControls(['button', /Compare/], ['button', /Engineering 6|Engineering 7/]),
  },
  { name: 'rating-history', ...calibratedPerson },
  {
    name: 'move-rating',
    ...calibratedPerson,
    steps: pressControls(['button', 'Change rating'], ['button', 'Save rating']),
  },
  { name: 'pool-member', signedInAs: admin, route: `/reviews/results/${calibrating}/helen-zhao` },
  { name: 'stage-sharing', signedInAs: admin, route: `/cycles/${sharing}` },
  { name: 'sharing', signedInAs: admin, route: `/cycles/${sharing}/sharing` },
  { name: 'team', signedInAs: manager, route: `/reviews/results/${sharing}` },
  { name: 'summary', ...summary },
  { name: 'preview', ...summary, steps: previewSummary },
  { name: 'acknowledged', signedInAs: manager, route: `/reviews/results/${sharing}/${peer}` },
  { name: 'own', ...ownResults },
  { name: 'own-comparison', ...ownResults, steps: scrollTo('You and others') },
  { name: 'own-pooled-texts', ...ownResults, steps: scrollTo('In detail') },
  { name: 'acknowledge', ...ownResults, steps: pressControls(['button', 'Acknowledge receipt']) },
  { name: 'own-unshared', signedInAs: employee, route: `/reviews/results/${calibrating}` },
  {
    name: 'deactivate',
    signedInAs: admin,
    route: `/members/${manager}`,
    steps: pressControls(['button', /Deactivate/]),
  },
];
