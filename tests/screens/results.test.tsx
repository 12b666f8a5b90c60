import { fireEvent, screen } from '@testing-library/react-native';

import { moveRatingContract } from '@/domain/calibration/calibration-contracts';
import { acknowledgeResultsContract } from '@/domain/sharing/sharing-contracts';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { pressButton, pressSheetButton, pressTab } from '@/tests/support/compose-feedback';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import {
  createOverallRatingFixture,
  createPendingReleaseFixture,
  createPooledReviewFixture,
  createReleaseFixture,
  createYearEndFixture,
  waitUntilResultsStage,
} from '@/tests/support/results-fixtures';
import { chooseRating } from '@/tests/support/review-actions';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
} from '@/tests/support/review-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let orgId: string;
beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

async function createClosedYearEnd(resultsStage) {
  const { manager, report, colleague } = team;
  const cycle = await createYearEndFixture(orgId, [report, colleague], { status: 'closed', resultsStage });
  await createReviewFixture(cycle, 'manager', manager, report);
  await createOverallRatingFixture(cycle, manager, report, 3);
  if (resultsStage !== 'released') await createPendingReleaseFixture(cycle, report);
  return cycle;
}

it('hides a past cycle from an uninvolved member', async () => {
  await createCycleFixture(orgId, [team.report], { name: 'Probation review', status: 'closed' });

  await renderAppAsMember(team.colleague, '/reviews?tab=past');

  expect(await screen.findByText('No past cycles yet')).toBeOnTheScreen();
});

it('names who would have no manager review before a close', async () => {
  const cycle = await createCycleFixture(orgId, [team.report]);
  await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

  await pressButton('Cycle options');
  await pressSheetButton(/Close cycle/);

  expect(await screen.findByText(`Not submitted by ${team.manager.name}`)).toBeOnTheScreen();
});

it('shows a member’s unfinished reviews before deactivating them', async () => {
  const cycle = await createCycleFixture(orgId, [team.report]);
  await createAssignmentFixture(cycle, 'peer', team.colleague, team.report);
  await renderAppAsMember(team.admin, `/members/${team.colleague.id}`);

  await pressButton(/Deactivate/);

  expect(await screen.findByText('Peer review · Winter review')).toBeOnTheScreen();
});

it('shows an admin who wrote in a pool of three the named reviews without that pool', async () => {
  const cycle = await createClosedYearEnd('calibrating');
  await createPooledReviewFixture(cycle, 'peer', team.admin, team.report);
  await storeFixture('reviewPools', {
    id: cycle.id,
    orgId,
    cycleId: cycle.id,
    subjectId: team.report.id,
    kind: 'peer',
    reviewCount: 3,
    hasMinimumSize: true,
    ratings: {},
    texts: { qNotes: ['From the pool'] },
  });

  await renderAppAsMember(team.admin, `/reviews/results/${cycle.id}/${team.report.id}`);

  expect(await screen.findByText(/^You were asked to review Ravi anonymously/)).toBeOnTheScreen();
  expect(await screen.findByText('Steady all year.')).toBeOnTheScreen();
  expect(screen.queryByText('From the pool')).toBeNull();
});

describe('calibration', () => {
  it('moves a rating from the person’s reviews', async () => {
    const cycle = await createClosedYearEnd('calibrating');
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}/calibration`);

    await pressButton(/Ravi Patel/);
    await pressButton('Change rating');
    await chooseRating('New rating', 4);
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Led the migration');
    await pressButton('Save rating');

    expect(await screen.findByText(/^Moved from 3 to 4/)).toBeOnTheScreen();
  });

  it('shows another admin’s move without a refresh', async () => {
    const cycle = await createClosedYearEnd('calibrating');
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}/calibration`);
    await screen.findByText('3 · Solid');

    const move = {
      cycleId: cycle.id,
      subjectId: team.report.id,
      rating: 5,
      reason: 'Scope',
      expectedMoveCount: 0,
    };
    await callFunction(await createMemberFixture({ orgId, role: 'admin' }), moveRatingContract, move);

    expect(await screen.findByText('5 · Exceptional')).toBeOnTheScreen();
  });

  it('compares a department with the organisation', async () => {
    await updateMemberFixture(team.report, { department: 'Design' });
    const cycle = await createClosedYearEnd('calibrating');
    await createOverallRatingFixture(cycle, team.manager, team.colleague, 5);
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}/calibration`);

    await pressButton(/Compare/);
    await pressButton('1 person');

    expect(
      await screen.findByLabelText('Organisation: 1 rated 5, 1 rated 3. Design: 1 rated 3'),
    ).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('leads a manager from Home to a shared summary', async () => {
    const cycle = await createClosedYearEnd('sharing');
    await renderAppAsMember(team.manager);

    await pressButton(/Share your team’s results/);
    await pressButton('Not shared');
    await pressButton('Write a summary');
    fireEvent.changeText(await screen.findByLabelText('Summary'), 'A steady year.');
    await pressButton('Preview');
    await pressButton('Share with Ravi');
    await pressButton('Share now');

    await screen.findByText('Shared with Ravi');
    expect(await readDocument(`resultReleases/${cycle.id}_${team.report.id}`)).toMatchObject({
      summary: 'A steady year.',
      overallRating: 3,
    });
  });

  it('adds shared results to the next 1:1', async () => {
    const cycle = await createClosedYearEnd('released');
    await createReleaseFixture(cycle, team.report, { releasedById: team.manager.id });
    await renderAppAsMember(team.manager, `/reviews/share/${cycle.id}/${team.report.id}`);

    await pressButton('Add to next 1:1');
    await pressButton('Add to agenda');

    await waitUntil(async () =>
      expect(await listDocuments('notes', { orgId })).toMatchObject([
        { agenda: [{ text: 'Talk through the results of Winter review' }] },
      ]),
    );
  });

  it('keeps a manager’s summary when an admin shares first', async () => {
    const cycle = await createClosedYearEnd('sharing');
    await renderAppAsMember(team.manager, `/reviews/share/${cycle.id}/${team.report.id}`);
    fireEvent.changeText(await screen.findByLabelText('Summary'), 'Half written');

    await createReleaseFixture(cycle, team.report, { releasedById: team.admin.id });

    expect(await screen.findByText('Half written')).toBeOnTheScreen();
  });

  it('tells an admin that a deactivated member’s results wait for them', async () => {
    const cycle = await createClosedYearEnd('sharing');
    await updateMemberFixture(team.report, { status: 'deactivated' });

    await renderAppAsMember(team.admin, `/cycles/${cycle.id}/sharing`);

    expect(await screen.findByText('Waiting for an admin')).toBeOnTheScreen();
  });

  it('lists as not acknowledged the results that an admin shares in bulk', async () => {
    const cycle = await createClosedYearEnd('sharing');
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}/sharing`);

    await pressButton('Share all that remain');
    await pressButton('Share without summaries');

    await waitUntilResultsStage(cycle, 'released');
    await pressTab('Not acknowledged');
    expect(await screen.findByRole('button', { name: /Ravi Patel/ })).toBeOnTheScreen();
  });
});

describe('shared results', () => {
  let cycle;
  beforeEach(async () => {
    cycle = await createClosedYearEnd('released');
    await createReleaseFixture(cycle, team.report, {
      releasedById: team.manager.id,
      summary: 'A <b>steady</b> year.',
      overallRating: 3,
    });
  });

  it('are acknowledged from a task on Home', async () => {
    await renderAppAsMember(team.report);

    await pressButton(/Read and acknowledge your results/);
    await pressButton('Acknowledge receipt');
    fireEvent.changeText(await screen.findByLabelText('Comment'), 'Noted');
    await pressButton('I’ve received them');

    expect(await screen.findByText(/^Acknowledged receipt/)).toBeOnTheScreen();
  });

  it('keep the typed comment when they are acknowledged from elsewhere first', async () => {
    await renderAppAsMember(team.report, `/reviews/results/${cycle.id}`);
    await pressButton('Acknowledge receipt');
    fireEvent.changeText(await screen.findByLabelText('Comment'), 'I disagree');

    await callFunction(team.report, acknowledgeResultsContract, { cycleId: cycle.id, comment: '' });

    expect(await screen.findByText('I disagree')).toBeOnTheScreen();
  });

  it('are saved as a PDF', async () => {
    const sharePdf = jest.fn();
    await renderAppAsMember(team.report, `/reviews/results/${cycle.id}`, { sharePdf });

    await pressButton('Save as PDF');

    await waitUntil(() =>
      expect(sharePdf).toHaveBeenCalledWith({
        fileName: 'winter-review-results.pdf',
        html: expect.stringContaining('A &#60;b&#62;steady&#60;/b&#62; year.'),
      }),
    );
  });
});
