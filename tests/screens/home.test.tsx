import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/tests/support/compose-feedback';
import { createNoteFixture } from '@/tests/support/note-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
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
