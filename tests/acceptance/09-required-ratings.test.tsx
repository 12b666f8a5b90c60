import { screen, within } from '@testing-library/react-native';

import { readDocument } from '@/tests/support/admin';
import { pressButton } from '@/tests/support/compose-feedback';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { chooseRating, getRating } from '@/tests/support/review-actions';
import { createAssignmentFixture, createCycleFixture } from '@/tests/support/review-fixtures';
import { createTeamFixture } from '@/tests/support/team-fixture';

const MISSING_RATING_MESSAGE = 'Choose a rating from 1 to 5.';

it('blocks a blank rating, and locks the form once it is filled in and submitted', async () => {
  const { report } = await createTeamFixture();
  const cycle = await createCycleFixture(report.orgId, [report]);
  const { id } = await createAssignmentFixture(cycle, 'self', report, report);
  await renderAppAsMember(report, `/reviews/${id}`);

  await chooseRating('Impact', 4);
  await pressButton('Submit');

  await screen.findByText(MISSING_RATING_MESSAGE);
  expect(
    within(screen.getAllByTestId('question-card')[1]).getByText(MISSING_RATING_MESSAGE),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Submit this review?')).toBeNull();

  await chooseRating('Craft', 5);
  await pressButton('Submit');
  await pressButton('Submit review');

  await screen.findByText('A submitted review can’t be changed.');
  expect(await screen.findByRole('radio', { name: 'Craft, 5 of 5', checked: true })).toBeDisabled();
  expect(getRating('Impact', 1)).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  expect((await readDocument(`reviewAnswers/${id}`))?.answers).toEqual({ qImpact: 4, qCraft: 5 });
});
