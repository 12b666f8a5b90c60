import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import { readDocument } from '@/tests/support/admin';
import { pressButton } from '@/tests/support/compose-feedback';
import { launchCycleFixture } from '@/tests/support/launched-cycle';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { chooseRating } from '@/tests/support/review-actions';
import { createAssignmentFixture, createCycleFixture, QUESTIONS } from '@/tests/support/review-fixtures';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

async function openManagerReview(settings = {}, overrides = {}) {
  const cycle = await createCycleFixture(team.organisation.id, [team.report], {
    settings: { ...DEFAULT_CYCLE_SETTINGS, ...settings },
    ...overrides,
  });
  const assignment = await createAssignmentFixture(cycle, 'manager', team.manager, team.report);
  return renderAppAsMember(team.manager, `/reviews/${assignment.id}`);
}

async function rateAndSubmitReview() {
  await chooseRating('Impact', 4);
  await chooseRating('Craft', 2);
  await pressButton('Submit');
}

it('confirms the ratings in the cycle’s own words', async () => {
  await openManagerReview({ ratingLabels: ['Poor', 'Fair', 'Good', 'Great', 'Rare'] });

  await rateAndSubmitReview();

  expect(await screen.findByText('4 · Great')).toBeOnTheScreen();
  expect(screen.getByText('2 · Fair')).toBeOnTheScreen();
});

it('names the blank answers in the confirmation', async () => {
  await openManagerReview();

  await rateAndSubmitReview();

  expect(await screen.findByText('“Anything else?”')).toBeOnTheScreen();
});

it('asks before it submits a blank review', async () => {
  await openManagerReview({}, { questions: QUESTIONS.filter(({ kind }) => kind === 'text') });

  await pressButton('Submit');

  expect(await screen.findByText('Submit a blank review?')).toBeOnTheScreen();
});

it('needs the overall rating', async () => {
  await openManagerReview({ hasOverallRating: true });

  await rateAndSubmitReview();

  expect(await screen.findByText('Choose an overall rating from 1 to 5.')).toBeOnTheScreen();
});

it('reports success when the response is lost', async () => {
  const device = await openManagerReview();
  await rateAndSubmitReview();
  const droppedResponse = device.dropNextResponse('submitReview');

  await pressButton('Submit review');
  await droppedResponse;

  expect(await screen.findByText('Review submitted')).toBeOnTheScreen();
});

it('withdraws Retry once the answers change', async () => {
  const device = await openManagerReview();
  await rateAndSubmitReview();
  act(() => device.goOffline());
  await pressButton('Submit review');
  await screen.findByRole('button', { name: 'Retry' });
  await pressButton('Keep editing');

  fireEvent.changeText(await screen.findByLabelText('Anything else?'), 'Half a');

  await waitUntil(() => screen.queryByRole('button', { name: 'Retry' }) === null);
});

it('does not promise that a deactivated subject will read the review', async () => {
  await openManagerReview();

  await updateMemberFixture(team.report, { status: 'deactivated' });

  expect(await screen.findByText(/Ravi is deactivated, and sees it only if they return/)).toBeOnTheScreen();
});

it('marks a pooled review as a draft on its first save', async () => {
  const cycle = await launchCycleFixture(team.admin, [team.manager], { hasUpwardReviews: true });
  const assignmentId = `${cycle.id}_${team.manager.id}_upward_${team.report.id}`;
  await renderAppAsMember(team.report, `/reviews/${assignmentId}`);

  await chooseRating('Impact', 4);

  await waitUntil(async () =>
    expect(await readDocument(`pooledAssignments/${assignmentId}`)).toMatchObject({ status: 'draft' }),
  );
});
