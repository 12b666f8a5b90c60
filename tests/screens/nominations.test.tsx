import { screen } from '@testing-library/react-native';

import { listDocuments, readDocument } from '@/tests/support/admin';
import { pressButton } from '@/tests/support/compose-feedback';
import { createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import {
  approveNominationsAs,
  createLargeTeamFixture,
  launchCycleFixture,
  nominatePeersAs,
} from '@/tests/support/launched-cycle';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { listNotifications } from '@/tests/support/notification-fixtures';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { toggleCheckbox } from '@/tests/support/review-actions';

const SETTINGS = { nominationLimit: 3, peerReviews: 'pooled' };

let team;
beforeEach(async () => {
  team = await createLargeTeamFixture();
});

describe('a participant', () => {
  let cycle;
  beforeEach(async () => {
    cycle = await launchCycleFixture(team.admin, [team.report], SETTINGS);
    await createRecognitionFixture(team.colleague, [team.report]);
    await renderAppAsMember(team.report, '/');
    await pressButton(/Nominate your peers/);
  });

  it('is offered a colleague who recognised them', async () => {
    expect(await screen.findByRole('checkbox', { name: /^Chloe Dubois, Recognised you/ })).toBeOnTheScreen();
  });

  it('sends a nomination for approval', async () => {
    await toggleCheckbox(/^Chloe Dubois, Recognised you/);
    await pressButton('Nominate 1 peer');

    await screen.findByText('Nominations sent for approval');
    expect(await readDocument(`nominations/${cycle.id}_${team.report.id}`)).toMatchObject({
      nomineeIds: [team.colleague.id],
    });
  });
});

it('lets a manager approve eight reports’ nominations in three taps from Home', async () => {
  const reports = await Promise.all(
    Array.from({ length: 8 }, () =>
      createMemberFixture({ orgId: team.admin.orgId, managerId: team.manager.id }),
    ),
  );
  const cycle = await launchCycleFixture(team.admin, reports, SETTINGS);
  for (const report of reports) await nominatePeersAs(report, cycle, team.teammates);
  await renderAppAsMember(team.manager, '/');

  await pressButton(/Approve your team’s peers/);
  await pressButton('Approve for 8 people');
  await pressButton('Approve');

  await screen.findByText('Nominations approved');
  expect(await listDocuments('pooledAssignments', { cycleId: cycle.id })).toHaveLength(24);
});

describe('a manager with a waiting nomination', () => {
  let cycle;
  beforeEach(async () => {
    cycle = await launchCycleFixture(team.admin, [team.report, team.teammates[0]], SETTINGS);
    await nominatePeersAs(team.report, cycle, team.teammates);
  });

  it('sees each peer’s review count', async () => {
    await renderAppAsMember(team.manager, `/reviews/approve/${cycle.id}`);

    // Tom also has a self-review.
    expect(await screen.findByText('2 reviews in all')).toBeOnTheScreen();
  });

  it('is warned when an edit leaves the pool too small', async () => {
    await renderAppAsMember(team.manager, `/reviews/approve/${cycle.id}`);

    await pressButton('Remove Uma Rao from Ravi’s peers');
    await pressButton('Approve for 1 person');

    expect(await screen.findByText(/Peer reviews of Ravi Patel can’t be shown/)).toBeOnTheScreen();
  });

  it('reminds a report whose review is awaited', async () => {
    await renderAppAsMember(team.manager, '/reviews');

    await pressButton(/Who is waiting for whom/);
    await pressButton(/Waiting for you and Ravi/);
    await pressButton('Remind Ravi Patel');

    await screen.findByText('Ravi has been reminded today');
    expect(await listNotifications(team.report, 'review_reminder')).toHaveLength(1);
  });
});

describe('a pooled peer', () => {
  beforeEach(async () => {
    const cycle = await launchCycleFixture(team.admin, [team.report], SETTINGS);
    await approveNominationsAs(team.manager, cycle, team.report, [team.colleague]);
    await renderAppAsMember(team.colleague, '/reviews');
    await pressButton(/Ravi Patel/);
  });

  it('is told that their words could identify them', async () => {
    expect(await screen.findByText(/You could still be recognised by your own words/)).toBeOnTheScreen();
  });

  it('declines the review', async () => {
    await pressButton('Decline this review');
    await pressButton('Decline');

    expect(await screen.findByText('No reviews to write')).toBeOnTheScreen();
  });
});
