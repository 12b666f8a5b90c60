import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createDraftFixture } from '@/tests/support/launched-cycle';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { toggleCheckbox } from '@/tests/support/review-actions';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team;
let today;
beforeEach(async () => {
  team = await createTeamFixture();
  today = getCalendarDate(Date.now(), team.organisation.timeZone);
});

const waitUntilEditorCloses = () => waitUntil(() => screen.queryByText('Edit cycle') === null);

it('makes a second cycle from a template after the first one’s response was lost', async () => {
  const device = await renderAppAsMember(team.admin, '/cycles');
  await pressButton('New cycle');
  await pressButton(/A light look back/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'First');
  // The app repeats a save once by itself.
  void device.dropNextResponse('saveCycle').then(() => device.dropNextResponse('saveCycle'));
  await pressButton('Save cycle');
  await screen.findByRole('button', { name: 'Retry' });
  await pressButton('Back');

  await pressButton('New cycle');
  await pressButton(/A light look back/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Second');
  await pressButton('Save cycle');

  await screen.findByRole('button', { name: 'Launch cycle' });
  const cycles = await listDocuments('cycles', { orgId: team.admin.orgId });
  expect(cycles.map(({ name }) => name).sort()).toEqual(['First', 'Second']);
});

it('shows another admin’s name for the cycle before replacing it', async () => {
  const draft = await createDraftFixture(team.admin, [team.report]);
  await renderAppAsMember(team.admin, `/cycles/edit?cycleId=${draft.id}`);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mine');
  await adminFirestore.doc(`cycles/${draft.id}`).update({ name: 'Theirs' });

  await pressButton('Save cycle');
  await screen.findByText('Theirs');
  await pressButton('Save mine');

  await waitUntilEditorCloses();
  expect(await readDocument(`cycles/${draft.id}`)).toMatchObject({ name: 'Mine' });
});

it('warns of a due date in the past', async () => {
  const dates = { startDate: addCalendarDays(today, -9), dueDate: addCalendarDays(today, -1) };
  const draft = await createDraftFixture(team.admin, [], {}, dates);

  await renderAppAsMember(team.admin, `/cycles/edit?cycleId=${draft.id}`);

  expect(await screen.findByText(/The due date has passed/)).toBeOnTheScreen();
});

it('leaves recent starters out of the participants', async () => {
  await updateMemberFixture(team.colleague, { startDate: addCalendarDays(today, -7) });
  await renderAppAsMember(team.admin, '/cycles/edit');

  await pressButton(/Choose participants/);
  await toggleCheckbox(/^Everyone/);
  await pressTab('Start date');
  await toggleCheckbox(/^Started after/);
  await pressButton('Done');

  expect(await screen.findByText('3 participants')).toBeOnTheScreen();
});

it('saves who answers a question', async () => {
  const draft = await createDraftFixture(team.admin, [team.report]);
  await renderAppAsMember(team.admin, `/cycles/edit?cycleId=${draft.id}`);

  await pressButton('Self: answers question 1');
  await pressButton('Save cycle');

  await waitUntilEditorCloses();
  expect(await readDocument(`cycles/${draft.id}`)).toMatchObject({
    questions: [{ reviewKinds: ['manager', 'peer', 'upward'] }, {}, {}],
  });
});

it('saves calibration with the settings that it needs', async () => {
  const draft = await createDraftFixture(team.admin, [team.report]);
  await renderAppAsMember(team.admin, `/cycles/edit?cycleId=${draft.id}`);

  await pressButton(/Reviews and results/);
  fireEvent(await screen.findByLabelText('Calibration'), 'valueChange', true);
  await pressButton('Done');
  await pressButton('Save cycle');

  await waitUntilEditorCloses();
  expect(await readDocument(`cycles/${draft.id}`)).toMatchObject({
    settings: { hasCalibration: true, hasOverallRating: true, release: 'by_manager' },
  });
});

it('flags a manager with too few reports before the launch', async () => {
  const draft = await createDraftFixture(team.admin, [team.manager], { hasUpwardReviews: true });
  await renderAppAsMember(team.admin, `/cycles/${draft.id}`);

  await pressButton('Launch cycle');

  expect(await screen.findByText(/Upward reviews of 1 manager can’t be shown/)).toBeOnTheScreen();
});

it('schedules a launch for the start date', async () => {
  const draft = await createDraftFixture(
    team.admin,
    [team.report],
    {},
    { startDate: addCalendarDays(today, 3) },
  );
  await renderAppAsMember(team.admin, `/cycles/${draft.id}`);

  await pressButton(/^Schedule for/);

  expect(await screen.findByText(/It launches by itself on/)).toBeOnTheScreen();
});
