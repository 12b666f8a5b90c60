import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { MAX_GOAL_TITLE_LENGTH } from '@/domain/goals/goal';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createNoteFixture } from '@/tests/support/note-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const getGoalUrl = ({ id, ownerId }) => `/goals/${ownerId}/${id}`;
const waitForFields = ({ id }, fields) =>
  waitUntil(async () => expect(await readDocument(`goals/${id}`)).toMatchObject(fields));

it('checks in from Home in two taps, offline', async () => {
  const goal = await createGoalFixture(team.report);
  const device = await renderAppAsMember(team.report);
  const task = await screen.findByText(`Check in: ${goal.title}`);
  act(() => device.goOffline());

  fireEvent.press(task);
  await pressButton('Off track');

  await screen.findByText('Check-in saved. It will send when you’re back online.');
  expect(screen.queryByText(`Check in: ${goal.title}`)).toBeNull();
  act(() => device.goOnline());
  await waitForFields(goal, { checkInStatus: 'off_track' });
});

describe('a goal with no check-in due', () => {
  let goal;
  beforeEach(async () => {
    const checkedInAt = Date.now() - 2 * millisecondsInDay;
    goal = await createGoalFixture(team.report, { checkedInAt, activeAt: checkedInAt });
  });

  it('takes a check-in from Home in two taps', async () => {
    await renderAppAsMember(team.report);

    await pressButton('Goals');
    await pressButton(`At risk: check in on ${goal.title}`);

    expect(await screen.findByText('Check-in sent')).toBeOnTheScreen();
    await waitForFields(goal, { checkInStatus: 'at_risk' });
  });

  it('takes one check-in from a double tap', async () => {
    const device = await renderAppAsMember(team.report, '/goals');
    await pressButton(`At risk: check in on ${goal.title}`);
    await screen.findByText('Checked in today');

    await pressButton(`At risk: check in on ${goal.title}`);

    await waitUntil(() => !JSON.stringify([...device.storageEntries]).includes('change_goal'));
    expect(await listDocuments('goalCheckIns', { goalId: goal.id })).toMatchObject([{ status: 'at_risk' }]);
  });
});

it('shows a check-in’s draft note after the goal has ended', async () => {
  const goal = await createGoalFixture(team.report);
  await renderAppAsMember(team.report, getGoalUrl(goal));
  await pressButton('Check in');
  await typeText('Note (optional)', 'Blocked on legal');
  await pressButton('Back');

  await adminFirestore.doc(`goals/${goal.id}`).update({ outcome: 'achieved', endedAt: new Date() });

  expect(await screen.findByText('Blocked on legal')).toBeOnTheScreen();
});

it('creates a company goal for an admin', async () => {
  await renderAppAsMember(team.admin, '/goals?tab=company');

  await pressButton('New company goal');
  await typeText('Title', 'Grow revenue');
  await pressButton('Create goal');

  await screen.findByText('Goal sent');
  expect(await listDocuments('goals', { orgId: team.admin.orgId })).toMatchObject([
    { title: 'Grow revenue', ownerId: null, visibility: 'everyone' },
  ]);
});

it('links a goal to the company goal that its owner picks', async () => {
  const company = { id: null, orgId: team.report.orgId };
  const parent = await createGoalFixture(company, { title: 'Grow revenue', visibility: 'everyone' });
  const goal = await createGoalFixture(team.report);
  await renderAppAsMember(team.report, `${getGoalUrl(goal)}/edit`);

  await pressButton(/^Supports/);
  await pressButton(/Grow revenue/);
  await pressButton('Save changes');

  await waitForFields(goal, { parentId: parent.id });
});

it('asks what "1,200" means, and saves the answer', async () => {
  const goal = await createGoalFixture(team.report);
  await renderAppAsMember(team.report, `${getGoalUrl(goal)}/edit`);
  await typeText('Start', '1,200');

  await pressButton('Save changes');
  await screen.findByText('Do you mean 1200 or 1.2?');
  await pressButton('Use 1200');
  await pressButton('Save changes');

  await waitForFields(goal, { keyResults: [{ startValue: 1200 }] });
});

it('keeps a title that is too long, and says why', async () => {
  const title = 'a'.repeat(MAX_GOAL_TITLE_LENGTH + 1);
  await renderAppAsMember(team.report, `/goals/${team.report.id}/new`);
  await typeText('Title', title);

  await pressButton('Create goal');

  expect(await screen.findByText('A title can be up to 120 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(title)).toBeOnTheScreen();
});

it('saves a conflicting edit once its owner has chosen it', async () => {
  const goal = await createGoalFixture(team.report);
  await renderAppAsMember(team.report, getGoalUrl(goal));
  await pressButton('Edit goal');
  await typeText('Title', 'From this phone');
  await storeFixture('goals', { ...goal, title: 'From the other phone', description: 'Also from there' });
  await pressButton('Save changes');

  await pressButton('Edit');
  await screen.findByDisplayValue('Also from there');
  await pressButton('Save changes');

  await waitForFields(goal, { title: 'From this phone', description: 'Also from there' });
});

it('ends a goal with a reflection', async () => {
  const goal = await createGoalFixture(team.report);
  await renderAppAsMember(team.report, getGoalUrl(goal));

  await pressButton('Wrap up');
  fireEvent.press(await screen.findByRole('radio', { name: 'Partly achieved' }));
  await typeText('Reflection', 'Start earlier.');
  await pressButton('End goal');

  await waitForFields(goal, { outcome: 'partly_achieved', reflection: 'Start earlier.' });
});

it('carries a goal to a new date', async () => {
  const goal = await createGoalFixture(team.report, { dueDate: '2099-03-01' });
  await renderAppAsMember(team.report, `${getGoalUrl(goal)}/end`);

  fireEvent.press(await screen.findByRole('radio', { name: 'Carry to a new date' }));
  await pressButton('Carry it over');

  await waitForFields(goal, { outcome: null, dueDate: '2099-03-31' });
});

it('drops the link when the parent turns private', async () => {
  const parent = await createGoalFixture(team.colleague, { title: 'Grow revenue', visibility: 'everyone' });
  await renderAppAsMember(
    team.report,
    getGoalUrl(await createGoalFixture(team.report, { parentId: parent.id })),
  );
  await screen.findByText(parent.title);

  await storeFixture('goals', { ...parent, visibility: 'owner_manager' });

  await waitFor(() => expect(screen.queryByText(parent.title)).not.toBeOnTheScreen());
});

it('removes a private goal from the device of a former manager', async () => {
  const goal = await createGoalFixture(team.report);
  const device = await renderAppAsMember(team.manager, getGoalUrl(goal));
  await screen.findByText(goal.title);

  await updateMemberFixture(team.report, { managerId: team.colleague.id });

  await screen.findByText('This isn’t available');
  await waitFor(() => expect(JSON.stringify([...device.storageEntries])).not.toContain(goal.title));
});

describe('a report’s goal and the next 1:1', () => {
  let goal;
  beforeEach(async () => {
    goal = await createGoalFixture(team.report);
  });

  const waitForAgenda = (agenda) =>
    waitUntil(async () =>
      expect(await listDocuments('notes', { orgId: goal.orgId })).toMatchObject([{ agenda }]),
    );

  it('is added from the 1:1 editor', async () => {
    const note = await createNoteFixture(team);
    await renderAppAsMember(team.manager, `/notes/${note.id}`);

    await pressTab('Goals');
    await pressButton(`Add to agenda: ${goal.title}`);

    await waitForAgenda([{ text: `Goal: ${goal.title}` }]);
  });

  it('is added from the team’s list in one tap', async () => {
    await createNoteFixture(team);
    await renderAppAsMember(team.manager, '/goals?tab=team');

    await pressButton(`Add to next 1:1: ${goal.title}`);

    await waitForAgenda([{ text: `Goal: ${goal.title}` }]);
  });

  it('is removed from the agenda by Undo', async () => {
    await createNoteFixture(team);
    await renderAppAsMember(team.manager, '/goals?tab=team');
    await pressButton(`Add to next 1:1: ${goal.title}`);
    const undoButton = await screen.findByRole('button', { name: 'Undo' });
    await waitForAgenda([{ text: `Goal: ${goal.title}` }]);

    fireEvent.press(undoButton);

    await waitForAgenda([]);
  });

  it('asks for a date when no 1:1 is scheduled', async () => {
    await renderAppAsMember(team.manager, '/goals?tab=team');

    await pressButton(`Add to a new 1:1: ${goal.title}`);
    await pressButton('Add to agenda');

    await waitForAgenda([{ text: `Goal: ${goal.title}` }]);
  });
});
