import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createDirectoryBacklog } from '@/tests/support/directory-backlog';
import { createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { holdDirectoryDownload } from '@/tests/support/hold-directory-download';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createAssignmentFixture, createCycleFixture } from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

it('finds a colleague by the start of their name', async () => {
  await renderAppAsMember(team.report, '/people');
  await screen.findByText(team.admin.name);

  fireEvent.changeText(screen.getByLabelText('Search people'), 'chl');

  await waitFor(() => expect(screen.queryByText(team.admin.name)).toBeNull());
  expect(await screen.findByRole('button', { name: /Chloe Dubois/ })).toBeOnTheScreen();
});

it('opens a colleague’s page from Home', async () => {
  await renderAppAsMember(team.report);

  await pressButton('People');
  await pressButton(/Chloe Dubois/);

  await waitFor(() => expect(screen).toHavePathname(`/people/${team.colleague.id}`));
});

it('leaves out a deactivated member', async () => {
  await updateMemberFixture(team.colleague, { status: 'deactivated' });

  await renderAppAsMember(team.report, '/people');

  await screen.findByText('3 people at Acme Ops');
  expect(screen.queryByText(team.colleague.name)).toBeNull();
});

it('lists one department', async () => {
  await updateMemberFixture(team.colleague, { department: 'Design' });
  await renderAppAsMember(team.report, '/people');

  await pressTab('Design');

  expect(screen.getByText(team.colleague.name)).toBeOnTheScreen();
  expect(screen.queryByText(team.admin.name)).toBeNull();
});

it('browses from the member’s own team to the top and down to another team', async () => {
  await updateMemberFixture(team.colleague, { managerId: team.admin.id });
  await renderAppAsMember(team.report, '/people');
  await pressTab('Reporting lines');
  await screen.findByText(team.report.name);

  await pressButton('Top of Acme Ops');
  await pressButton('Ada Okafor, 1 direct report');

  expect(await screen.findByText(team.colleague.name)).toBeOnTheScreen();
  expect(screen.queryByText(team.report.name)).toBeNull();
});

describe('while a large directory downloads', () => {
  let releaseDownload: () => void;

  beforeEach(async () => {
    await createDirectoryBacklog(team.colleague);
    releaseDownload = holdDirectoryDownload();
  });

  it('names the people in Home’s feed', async () => {
    await createRecognitionFixture(team.admin, [team.colleague]);

    await renderAppAsMember(team.report);

    await screen.findByTestId('recognition-card');
    expect(screen.getByText(team.colleague.name)).toBeVisible();
    expect(screen.getByText(`From ${team.admin.name}`)).toBeVisible();
  });

  it('names the subject of a review on Home', async () => {
    const cycle = await createCycleFixture(team.organisation.id, [team.colleague, team.report]);
    await createAssignmentFixture(cycle, 'peer', team.report, team.colleague);

    await renderAppAsMember(team.report);

    expect(await screen.findByText(/^Review /)).toHaveTextContent(`Review ${team.colleague.name}`);
  });

  it('counts people only when all of them have arrived', async () => {
    await renderAppAsMember(team.report);
    await pressButton('People');
    await waitFor(() => expect(screen).toHavePathname('/people'));
    expect(screen.queryByText(/at Acme Ops$/)).toBeNull();

    releaseDownload();

    expect(await screen.findByText(/at Acme Ops$/)).toHaveTextContent('65 people at Acme Ops');
  });
});
