import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario } from '@/dev/screenshots/scenario';
import { CYCLE_IDS } from '@/dev/seed/demo-cycles';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { manager, employee, peer, longName, newAdmin } = MEMBER_IDS;
const managerForm = { signedInAs: manager, route: `/reviews/${CYCLE_IDS.open}_${employee}_manager` };
const overdueForm = {
  signedInAs: manager,
  route: `/reviews/${CYCLE_IDS.overdue}_${MEMBER_IDS.invited}_manager`,
};
const results = { signedInAs: employee, route: `/reviews/results/${CYCLE_IDS.closed}` };
const SUBMIT_REVIEW_CONTROLS: Parameters<typeof pressControls> = [
  ['radio', /^Getting.*4 of 5/],
  ['radio', /^Building.*5 of 5/],
  ['button', 'Submit'],
];

export const scenarios: Scenario[] = [
  { name: 'current', signedInAs: manager, route: '/reviews' },
  { name: 'empty', signedInAs: newAdmin, route: '/reviews' },
  { name: 'past', signedInAs: employee, route: '/reviews', steps: pressControls(['tab', 'Past']) },
  { name: 'form', ...managerForm },
  {
    name: 'missing-rating',
    ...managerForm,
    steps: pressControls(['radio', /^Impact.*4 of 5/], ['button', 'Submit']),
  },
  {
    name: 'confirm',
    ...overdueForm,
    steps: pressControls(...SUBMIT_REVIEW_CONTROLS),
  },
  {
    name: 'context-reviews',
    ...managerForm,
    steps: pressControls(['button', 'Context'], ['tab', 'This cycle']),
  },
  {
    name: 'context-notes',
    ...managerForm,
    steps: pressControls(['button', 'Context'], ['tab', '1:1 notes']),
  },
  {
    name: 'long-name-offline',
    signedInAs: manager,
    route: `/reviews/${CYCLE_IDS.open}_${longName}_manager`,
    steps: ({ goOffline }) => goOffline(),
  },
  { name: 'submitted', signedInAs: manager, route: `/reviews/${CYCLE_IDS.open}_${peer}_manager` },
  { name: 'results', ...results },
  {
    name: 'results-text',
    ...results,
    steps: ({ page }) => page.getByText('Reviews assigned to you').scrollIntoViewIfNeeded(),
  },
  { name: 'results-manager', ...results, signedInAs: manager },
  { name: 'results-pending', signedInAs: employee, route: `/reviews/results/${CYCLE_IDS.open}` },
  {
    name: 'loading',
    signedInAs: employee,
    route: '/reviews',
    async steps({ holdResponses, navigate }) {
      await holdResponses();
      await navigate(results.route);
    },
  },
  { name: 'not-found', signedInAs: employee, route: '/reviews/unknown' },
  {
    name: 'submit-offline',
    ...overdueForm,
    async steps(context) {
      await context.goOffline();
      await pressControls(...SUBMIT_REVIEW_CONTROLS, ['button', 'Submit review'])(context);
    },
  },
  {
    name: 'submit-unconfirmed',
    ...overdueForm,
    prepare: ({ failCallable }) => failCallable('submitReview'),
    steps: pressControls(...SUBMIT_REVIEW_CONTROLS, ['button', 'Submit review']),
  },
  {
    name: 'closed-with-draft',
    ...overdueForm,
    async steps(context) {
      await pressControls(['radio', /^Getting.*4 of 5/])(context);
      await context.company.firestore.doc(`cycles/${CYCLE_IDS.overdue}`).update({ status: 'closed' });
      await context.page.getByText('Your unsent draft').waitFor();
    },
  },
];
