import { screen } from '@testing-library/react-native';

import { readDocument } from '@/tests/support/admin';
import { pressButton } from '@/tests/support/compose-feedback';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { chooseRating, getRating } from '@/tests/support/review-actions';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
} from '@/tests/support/review-fixtures';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

it('makes a draft read-only and shows a completion rate of 50%', async () => {
  const { admin, manager, report } = await createTeamFixture();
  const cycle = await createCycleFixture(admin.orgId, [report]);
  await createReviewFixture(cycle, 'self', report, report);
  const { id } = await createAssignmentFixture(cycle, 'manager', manager, report);

  const managerDevice = await renderAppAsMember(manager, `/reviews/${id}`);
  await chooseRating('Impact', 4);
  await pressButton('Save draft');
  await waitUntil(async () => (await readDocument(`assignments/${id}`))?.status === 'draft');
  await managerDevice.restart();

  const adminDevice = await renderAppAsMember(admin, `/cycles/${cycle.id}`);
  await pressButton('Cycle options');
  await pressButton(/Close cycle/);
  expect(await screen.findByText('1 unsubmitted review will be locked.')).toBeOnTheScreen();
  await pressButton('Close and release results');
  await screen.findByText('Closed');
  expect(await screen.findByText('50%')).toBeOnTheScreen();
  await adminDevice.close();

  renderApp(managerDevice, { initialUrl: `/reviews/${id}` });
  await screen.findByText(/The cycle closed before this review was submitted/);
  expect(getRating('Impact', 4)).toBeChecked();
  expect(getRating('Impact', 4)).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});
