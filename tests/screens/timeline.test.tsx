import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createAgendaItem } from '@/tests/support/agenda-item-fixture';
import { pressButton } from '@/tests/support/compose-feedback';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createNoteFixture } from '@/tests/support/note-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createReleaseFixture, createYearEndFixture } from '@/tests/support/results-fixtures';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
} from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import type { TestDevice } from '@/tests/support/test-device';
import { waitUntil } from '@/tests/support/wait-until';

const TEXTS = {
  recognition: 'Calm release.',
  privateFeedback: 'For Ravi alone.',
  sharedFeedback: 'For Maya too.',
  privateGoal: 'Private goal',
  publicGoal: 'Public goal',
  action: 'Write the proposal',
  summary: 'A strong year.',
};

let team: TeamFixture;
let timelineUrl: string;
beforeEach(async () => {
  team = await createTeamFixture();
  timelineUrl = `/timeline/${team.report.id}`;
});

async function createHistory() {
  const { organisation, manager, report, colleague } = team;
  const cycle = await createYearEndFixture(organisation.id, [report], { status: 'closed' });
  const action = createAgendaItem(TEXTS.action, { authorId: manager.id, ownerId: report.id, done: true });
  await Promise.all([
    createRecognitionFixture(colleague, [report], { message: TEXTS.recognition }),
    createFeedbackFixture(colleague, report, { body: TEXTS.privateFeedback }),
    createFeedbackFixture(colleague, report, { body: TEXTS.sharedFeedback, visibility: 'recipient_manager' }),
    createGoalFixture(report, { title: TEXTS.privateGoal }),
    createGoalFixture(report, { title: TEXTS.publicGoal, visibility: 'everyone' }),
    createNoteFixture(team, { dayOffset: -7, agenda: [action] }),
    createReviewFixture(cycle, 'self', report, report),
    createReleaseFixture(cycle, report, { summary: TEXTS.summary }),
  ]);
}

function listVisibleTextKeys() {
  return Object.entries(TEXTS).flatMap(([name, text]) => (screen.queryByText(text) ? name : []));
}

function isStored(device: TestDevice, text: string) {
  return [...device.storageEntries.values()].some((json) => json.includes(text));
}

it.each([
  ['report', Object.keys(TEXTS)],
  ['manager', ['recognition', 'sharedFeedback', 'privateGoal', 'publicGoal', 'action', 'summary']],
  ['colleague', ['recognition', 'privateFeedback', 'sharedFeedback', 'publicGoal']],
  ['admin', ['recognition', 'publicGoal']],
] as const)('shows the %s only what they may read', async (reader, expected) => {
  await createHistory();

  await renderAppAsMember(team[reader], timelineUrl);

  await waitUntil(() => expect(listVisibleTextKeys()).toEqual(expected));
});

it('opens from the cache after an offline restart', async () => {
  await createHistory();
  const device = await renderAppAsMember(team.report, timelineUrl);
  await waitUntil(() => expect(listVisibleTextKeys()).toEqual(Object.keys(TEXTS)));
  await waitUntil(() => Object.values(TEXTS).every((text) => isStored(device, text)));
  act(() => device.goOffline());
  await device.restart();

  renderApp(device, { initialUrl: timelineUrl });

  await waitUntil(() => expect(listVisibleTextKeys()).toEqual(Object.keys(TEXTS)));
});

it('removes a former manager’s access from the screen and the device', async () => {
  await createHistory();
  const device = await renderAppAsMember(team.manager, timelineUrl);
  await screen.findByText(TEXTS.summary);

  await updateMemberFixture(team.report, { managerId: null });

  await waitUntil(() => {
    expect(listVisibleTextKeys()).toEqual(['recognition', 'publicGoal', 'action']);
    const revokedTexts = [TEXTS.sharedFeedback, TEXTS.privateGoal, TEXTS.summary];
    expect(revokedTexts.filter((text) => isStored(device, text))).toEqual([]);
  });
});

it('loads earlier pages in date order', async () => {
  const texts = Array.from({ length: 14 }, (_, index) => `Entry ${index}`);
  await Promise.all(
    texts.map((text, index) => {
      const createdAt = subDays(Date.now(), 20 * index).getTime();
      return index % 7 === 6
        ? createFeedbackFixture(team.colleague, team.report, { body: text, createdAt })
        : createRecognitionFixture(team.colleague, [team.report], { message: text, createdAt });
    }),
  );

  await renderAppAsMember(team.report, timelineUrl);

  await waitUntil(() =>
    expect(screen.getAllByText(/^Entry/).map(({ props }) => props.children)).toEqual(texts),
  );
});

it('opens the member’s own empty timeline from Profile', async () => {
  await renderAppAsMember(team.report, '/profile');

  await pressButton(/Your timeline/);

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

describe('a report’s page, for their manager', () => {
  const openReportPage = () => renderAppAsMember(team.manager, `/people/${team.report.id}`);

  it('shows the next 1:1 with the report’s open action', async () => {
    const agenda = [createAgendaItem('Draft it', { ownerId: team.report.id })];
    await createNoteFixture(team, { dayOffset: 1, agenda });

    await openReportPage();

    expect(await screen.findByRole('button', { name: /Tomorrow/ })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /For Ravi/ })).toBeOnTheScreen();
  });

  it('shows the check-in state of a private goal', async () => {
    await createGoalFixture(team.report);

    await openReportPage();

    expect(await screen.findByText('No check-in yet')).toBeOnTheScreen();
  });

  it('shows recent recognition', async () => {
    await createRecognitionFixture(team.colleague, [team.report], { message: TEXTS.recognition });

    await openReportPage();

    expect(await screen.findByRole('button', { name: /Calm release/ })).toBeOnTheScreen();
  });

  it('shows the status of each review in the open cycle', async () => {
    const { organisation, manager, report } = team;
    const cycle = await createCycleFixture(organisation.id, [report]);
    await createReviewFixture(cycle, 'self', report, report);
    await createAssignmentFixture(cycle, 'manager', manager, report);

    await openReportPage();

    expect(await screen.findByRole('button', { name: 'Self-review' })).toHaveTextContent(/Submitted/);
    expect(await screen.findByRole('button', { name: 'Your review' })).toHaveTextContent(/Not started/);
  });
});
