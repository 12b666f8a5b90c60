import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { HOME_READ_LIMITS } from '@/domain/home/read-limits';
import { pressButton } from '@/tests/support/compose-feedback';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createNoteFixture } from '@/tests/support/note-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createPendingReleaseFixture, createYearEndFixture } from '@/tests/support/results-fixtures';
import { createAssignmentFixture, createCycleFixture } from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import type { TestDevice } from '@/tests/support/test-device';

const NO_TASKS_TITLE = 'You’re all caught up';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

/** Leaves the identity and the directory on the device, and no stored query results. */
async function createDeviceWithoutTasks(): Promise<TestDevice> {
  const device = await renderAppAsMember(team.report);
  await screen.findByText(NO_TASKS_TITLE);
  await device.restart();
  for (const key of device.storageEntries.keys()) {
    if (key.includes('/cache/')) device.storageEntries.delete(key);
  }
  return device;
}

describe('the tasks card', () => {
  it('does not say "all caught up" while the tasks are loading', async () => {
    const device = await createDeviceWithoutTasks();
    const releaseResponses = device.holdResponses();

    renderApp(device);

    await screen.findByRole('button', { name: 'Give feedback' });
    expect(screen.queryByText(NO_TASKS_TITLE)).toBeNull();
    releaseResponses();
    expect(await screen.findByText(NO_TASKS_TITLE)).toBeVisible();
  });

  it('says that the tasks are unknown when offline without a stored copy', async () => {
    const device = await createDeviceWithoutTasks();
    device.goOffline();

    renderApp(device);

    expect(await screen.findByText('We can’t check all your tasks yet')).toBeVisible();
    expect(screen.queryByText(NO_TASKS_TITLE)).toBeNull();
  });

  it('shows the next 1:1 when the due reviews alone would fill the card', async () => {
    const { organisation, admin, manager, report, colleague } = team;
    const subjects = [admin, manager, colleague];
    const cycle = await createCycleFixture(organisation.id, subjects);
    await Promise.all(subjects.map((subject) => createAssignmentFixture(cycle, 'peer', report, subject)));
    await createNoteFixture(team);

    await renderAppAsMember(report);

    await screen.findByRole('button', { name: 'Show all 4 tasks' });
    expect(screen.getByText('Next 1:1 with Maya')).toBeVisible();
  });
});

describe('with more reviews than Home reads', () => {
  it('links to the Reviews tab, which lists them all', async () => {
    const { organisation, report } = team;
    const cycle = await createCycleFixture(organisation.id, [report]);
    const reviewCount = HOME_READ_LIMITS.namedAssignments + 1;
    for (let index = 0; index < reviewCount; index++) {
      await createAssignmentFixture(cycle, 'peer', report, { id: `subject-${index}` });
    }
    await renderAppAsMember(report);

    await pressButton(/^Show all/);
    await pressButton(/See all your reviews/);

    expect(await screen.findByText(`0 of ${reviewCount} submitted`)).toBeVisible();
  });

  it('finds the one cycle that asks for a review', async () => {
    const { organisation, report } = team;
    for (let index = 0; index < HOME_READ_LIMITS.openCycles; index++) {
      await createCycleFixture(organisation.id, [report]);
    }
    const cycle = await createCycleFixture(organisation.id, [report], { name: 'Probation' });
    await createAssignmentFixture(cycle, 'self', report, report);

    await renderAppAsMember(report);

    expect(await screen.findByText(/^Probation · /)).toBeVisible();
  });
});

it('asks a manager to share results when the first of them are a leaver’s', async () => {
  const { organisation, manager, report } = team;
  // This id sorts before the report's.
  const leaver = await createMemberFixture({
    id: `-${report.id}`,
    orgId: organisation.id,
    managerId: manager.id,
    status: 'deactivated',
  });
  const cycle = await createYearEndFixture(organisation.id, [leaver, report], {
    status: 'closed',
    resultsStage: 'sharing',
  });
  for (const subject of [leaver, report]) await createPendingReleaseFixture(cycle, subject);

  await renderAppAsMember(manager);

  expect(await screen.findByText('Share your team’s results')).toBeVisible();
});

describe('navigation', () => {
  it.each([
    ['Give feedback', '/feedback/give'],
    ['Admin', '/admin'],
  ])('opens one screen for a double tap on %s', async (name, pathname) => {
    await renderAppAsMember(team.admin);
    const tile = await screen.findByRole('button', { name });

    fireEvent.press(tile);
    fireEvent.press(tile);
    await waitFor(() => expect(screen).toHavePathname(pathname));
    act(() => router.back());

    expect(screen).toHavePathname('/');
  });

  it('returns from a report’s results to the manager’s own', async () => {
    const cycle = await createCycleFixture(team.organisation.id, [team.manager, team.report], {
      status: 'closed',
    });
    await renderAppAsMember(team.manager, `/reviews/results/${cycle.id}`);

    await pressButton(/Ravi Patel/);
    await screen.findByText(/^Only Ravi, their manager and admins/);
    act(() => router.back());

    expect(screen).toHavePathnameWithParams(`/reviews/results/${cycle.id}`);
  });
});
