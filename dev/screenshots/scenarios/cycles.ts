import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario } from '@/dev/screenshots/scenario';
import { CYCLE_IDS } from '@/dev/seed/demo-cycles';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, employee, peer, newAdmin } = MEMBER_IDS;
const editor = { signedInAs: admin, route: '/cycles/edit?templateId=quarterly' };
const draft = { signedInAs: admin, route: `/cycles/${CYCLE_IDS.draft}` };
const open = { signedInAs: admin, route: `/cycles/${CYCLE_IDS.open}` };
const participant = { signedInAs: admin, route: `/cycles/${CYCLE_IDS.open}/people/${peer}` };

/** Opens the People tab, whose name a department's chip shares, and then presses `controls`. */
function pressInPeopleTab(...controls: Parameters<typeof pressControls>): Scenario['steps'] {
  return async (context) => {
    await context.page.getByRole('tab', { name: 'People', exact: true }).first().click();
    await pressControls(...controls)(context);
  };
}

export const scenarios: Scenario[] = [
  { name: 'list', signedInAs: admin, route: '/cycles' },
  { name: 'empty', signedInAs: newAdmin, route: '/cycles' },
  { name: 'templates', signedInAs: admin, route: '/cycles', steps: pressControls(['button', 'New cycle']) },
  { name: 'editor', ...editor },
  {
    name: 'editor-errors',
    ...editor,
    steps: pressControls(['button', 'Add a question'], ['button', 'Save cycle']),
  },
  {
    name: 'participants',
    ...editor,
    steps: pressControls(['button', 'Choose participants'], ['checkbox', /^Amara/]),
  },
  { name: 'preview', ...editor, steps: pressControls(['button', 'Preview the form']) },
  { name: 'draft', ...draft },
  {
    name: 'draft-unsaved',
    ...draft,
    steps: pressControls(['button', /Edit the name/], ['button', 'Move question 2 up'], ['button', 'Back']),
  },
  {
    name: 'draft-delete',
    ...draft,
    steps: pressControls(['button', 'Cycle options'], ['button', 'Delete draft']),
  },
  { name: 'draft-participants', ...draft, steps: pressControls(['button', /7 participants/]) },
  { name: 'launch', ...draft, steps: pressControls(['button', 'Launch cycle']) },
  { name: 'progress', ...open },
  { name: 'past-due', signedInAs: admin, route: `/cycles/${CYCLE_IDS.overdue}` },
  { name: 'people', ...open, steps: pressInPeopleTab() },
  {
    name: 'team-peers',
    ...open,
    steps: pressInPeopleTab(['button', /Add team peer/], ['button', /Daniel Reyes/]),
  },
  {
    name: 'late-participants',
    ...open,
    steps: pressInPeopleTab(['button', /Add participants/]),
  },
  { name: 'menu', ...open, steps: pressControls(['button', 'Cycle options']) },
  {
    name: 'due-date',
    ...open,
    steps: pressControls(['button', 'Cycle options'], ['button', 'Change due date'], ['button', '+1 week']),
  },
  { name: 'participant', ...participant },
  {
    name: 'add-peers',
    ...participant,
    steps: pressControls(['button', 'Add peers'], ['checkbox', /^Freya/]),
  },
  { name: 'close', ...open, steps: pressControls(['button', 'Cycle options'], ['button', 'Close cycle']) },
  { name: 'results', ...open, steps: pressControls(['tab', 'Results']) },
  {
    name: 'results-error',
    ...open,
    prepare: ({ failCallable }) => failCallable('getCycleResults'),
    steps: pressControls(['tab', 'Results']),
  },
  {
    name: 'closed-offline',
    signedInAs: admin,
    route: `/cycles/${CYCLE_IDS.closed}`,
    steps: ({ goOffline }) => goOffline(),
  },
  { name: 'not-found', signedInAs: admin, route: '/cycles/missing' },
  { name: 'not-permitted', signedInAs: employee, route: '/cycles' },
  {
    name: 'launching',
    ...draft,
    prepare: ({ company }) =>
      company.firestore
        .doc(`cycles/${CYCLE_IDS.draft}`)
        .update({ launchProgress: { startedAt: Date.now(), createdCount: 2000, totalCount: 5000 } }),
  },
];
