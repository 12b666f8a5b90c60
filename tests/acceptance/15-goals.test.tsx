import { act, fireEvent, screen } from '@testing-library/react-native';

import { listDocuments } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createAssignmentFixture, createCycleFixture } from '@/tests/support/review-fixtures';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const TITLE = 'Make checkout reliable';

const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function createGoalAndCheckInOffline(owner) {
  const device = await renderAppAsMember(owner);
  await screen.findByText('You’re all caught up');
  act(() => device.goOffline());

  await pressButton('Goals');
  await pressButton('New goal');
  await typeText('Title', TITLE);
  await pressButton('Add a key result');
  await typeText('Key result 1', 'Open bugs');
  await typeText('Start', '10');
  await typeText('Target', '0');
  await pressButton('Create goal');

  await pressButton('Check in');
  await typeText('Open bugs', '7');
  await pressButton('At risk');
  await screen.findByText('30% · Just now');
  expect(await listDocuments('goals', { ownerId: owner.id })).toEqual([]);

  act(() => device.goOnline());
  await waitUntil(async () => (await listDocuments('goalCheckIns', { ownerId: owner.id })).length > 0);
  await device.close();
}

it('takes a private goal from an offline phone to its owner’s manager and self-review, and to nobody else', async () => {
  const { admin, manager, report, colleague } = await createTeamFixture();

  await createGoalAndCheckInOffline(report);

  expect(await listDocuments('goals', { ownerId: report.id })).toMatchObject([
    { title: TITLE, checkInStatus: 'at_risk' },
  ]);
  expect(await listDocuments('goalCheckIns', { ownerId: report.id })).toMatchObject([{ progress: 30 }]);

  const managerDevice = await renderAppAsMember(manager, '/goals');
  await pressTab('Team');
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('At risk')).toBeOnTheScreen();
  expect(screen.getByText('30%')).toBeOnTheScreen();
  await managerDevice.close();

  const publicGoal = await createGoalFixture(report, { title: 'Mentor a graduate', visibility: 'everyone' });
  for (const reader of [colleague, admin]) {
    const device = await renderAppAsMember(reader, `/goals/${report.id}`);
    await screen.findByText(publicGoal.title);
    expect(screen.queryByText(TITLE)).toBeNull();
    await device.close();
  }

  const cycle = await createCycleFixture(report.orgId, [report]);
  const selfReview = await createAssignmentFixture(cycle, 'self', report, report);
  await renderAppAsMember(report, `/reviews/${selfReview.id}`);
  await pressButton('Context');
  await pressButton(`Cite: ${TITLE}`);
  expect(
    await screen.findByDisplayValue(/^“Make checkout reliable” \(Goal set, \d+ \w+ \d{4}\)$/),
  ).toBeOnTheScreen();
});
