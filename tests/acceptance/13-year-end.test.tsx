import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listDocuments } from '@/tests/support/admin';
import { pressButton, pressSheetButton } from '@/tests/support/compose-feedback';
import { createLargeTeamFixture } from '@/tests/support/launched-cycle';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { chooseRating, toggleCheckbox } from '@/tests/support/review-actions';

const COMMENT_PROMPT = 'What stands out from this year?';

let team;
let cycleId: string;

/** Runs `steps` on a new device of `member`. */
async function runStepsAs(member, route: string, steps: () => Promise<unknown>) {
  const device = await renderAppAsMember(member, route);
  await steps();
  await device.close();
}

async function writeReview(ratings: Record<string, number>, comment: string) {
  for (const [prompt, rating] of Object.entries(ratings)) await chooseRating(prompt, rating);
  fireEvent.changeText(screen.getByLabelText(COMMENT_PROMPT), comment);
  await pressButton('Submit');
  await pressButton('Submit review');
  await screen.findByText('A submitted review can’t be changed.');
}

async function launchYearEnd() {
  await pressButton('New cycle');
  await pressButton(/Year-end 360/);
  await pressButton(/Choose participants/);
  await toggleCheckbox(/^Everyone/);
  await pressButton('Done');
  await pressButton('Save cycle');
  await pressButton('Launch cycle');
  await pressButton('Launch now');
  await screen.findByText('Cycle launched');
  [{ id: cycleId }] = await listDocuments('cycles', { orgId: team.admin.orgId });
}

async function nominateAndReviewSelf() {
  await pressButton(/Nominate your peers/);
  for (const { name } of team.teammates) await toggleCheckbox(new RegExp(`^${name}`));
  await pressButton('Nominate 3 peers');
  await screen.findByText('3 nominated · Waiting for approval');
  await pressButton(/Your self-review/);
  await writeReview({ 'Impact this year': 3, 'Working with others': 3 }, 'I shipped the migration.');
}

async function approveAndReviewReport() {
  await pressButton(/Approve your team’s peers/);
  await pressButton('Approve for 1 person');
  await pressButton('Approve');
  await screen.findByText('Nominations approved');
  await pressButton(/Ravi Patel/);
  await writeReview(
    { 'Impact this year': 4, 'Working with others': 4, 'Overall rating': 3 },
    'A dependable year.',
  );
}

async function reviewPeerAndManager(index: number) {
  await pressButton(/Ravi Patel/);
  await writeReview({ 'Impact this year': 3 + index, 'Working with others': 4 }, `Peer comment ${index}`);
  await pressButton('Back');
  await pressButton(/Maya Lindqvist/);
  await writeReview({ 'Working with others': 4, 'Coaching and support': 5 }, `Upward comment ${index}`);
}

async function closeAndCalibrate() {
  await pressButton('Cycle options');
  await pressSheetButton(/Close cycle/);
  await pressButton('Close and lock reviews');
  await pressButton('Open calibration');
  await pressButton(/Ravi Patel/);
  await pressButton('Change rating');
  await chooseRating('New rating', 4);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Led the migration');
  await pressButton('Save rating');
  await screen.findByText(/^Moved from 3 to 4/);
  await pressButton('Back');
  await pressButton('Finish calibration');
  await pressButton('Finish and tell managers');
  await screen.findByText('Managers can now share results');
}

async function shareResults() {
  await pressButton(/Share your team’s results/);
  // The team's rows precede the manager's own review of Ravi, which has a row too.
  await screen.findByText('About you');
  await userEvent.press(screen.getAllByRole('button', { name: 'Ravi Patel' })[0]);
  await pressButton('Write a summary');
  fireEvent.changeText(await screen.findByLabelText('Summary'), 'Ready for more scope.');
  await pressButton('Preview');
  await pressButton('Share with Ravi');
  await pressButton('Share now');
  await screen.findByText('Shared with Ravi');
}

it('runs a year-end from the template to the acknowledgement', async () => {
  team = await createLargeTeamFixture();
  const { admin, manager, report, teammates } = team;

  await runStepsAs(admin, '/cycles', launchYearEnd);
  await runStepsAs(report, '/reviews', nominateAndReviewSelf);
  await runStepsAs(manager, '/reviews', approveAndReviewReport);
  for (const [index, teammate] of teammates.entries()) {
    await runStepsAs(teammate, '/reviews', () => reviewPeerAndManager(index));
  }
  await runStepsAs(admin, `/cycles/${cycleId}`, closeAndCalibrate);
  await runStepsAs(manager, '/', shareResults);

  await renderAppAsMember(report, '/');
  await pressButton(/Read and acknowledge your results/);
  for (const text of ['Ready for more scope.', 'A dependable year.', 'Peer comment 0', 'Peer comment 2']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(teammates[0].name)).toBeNull();
  await pressButton('Acknowledge receipt');
  await pressButton('I’ve received them');

  expect(await screen.findByText(/^Acknowledged receipt/)).toBeOnTheScreen();
  expect(await listDocuments('resultReleases', { cycleId })).toMatchObject([
    { subjectId: report.id, overallRating: 4 },
  ]);
  expect(await listDocuments('reviewPools', { cycleId, kind: 'upward' })).toMatchObject([
    { subjectId: manager.id },
  ]);
}, 300_000);
