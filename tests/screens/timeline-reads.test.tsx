import '@/benchmarks/device/support/mocks';

import { act, screen } from '@testing-library/react-native';
import { subWeeks } from 'date-fns/subWeeks';
import { router } from 'expo-router';

import { traffic, watchOperations } from '@/benchmarks/device/support/traffic';
import { createAgendaItem } from '@/tests/support/agenda-item-fixture';
import { shareDataBetweenTests } from '@/tests/support/clear-firestore';
import { pressButton } from '@/tests/support/compose-feedback';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { createNoteFixture } from '@/tests/support/note-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createReleaseFixture, createYearEndFixture } from '@/tests/support/results-fixtures';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
} from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const MAX_DOCUMENT_COUNT = 80;
const THREE_YEARS_IN_WEEKS = 156;

let team: TeamFixture;
let reviewId: string;

async function createEvents(weekOffset: number) {
  const { manager, report, colleague } = team;
  const createdAt = subWeeks(Date.now(), weekOffset).getTime();
  const agenda = [createAgendaItem('Action', { ownerId: report.id, done: true })];
  await Promise.all([
    createRecognitionFixture(colleague, [report], { createdAt }),
    createFeedbackFixture(manager, report, { createdAt }),
    createFeedbackFixture(colleague, report, { createdAt, visibility: 'recipient_manager' }),
    createGoalFixture(report, { createdAt }),
    createGoalFixture(report, { createdAt, outcome: 'achieved', endedAt: createdAt }),
    createNoteFixture(team, { dayOffset: 3 - 7 * weekOffset, agenda }),
  ]);
}

async function createPastReview(weekOffset: number) {
  const { organisation, manager, report } = team;
  const cycle = await createYearEndFixture(organisation.id, [report], { status: 'closed' });
  const submission = {
    status: 'submitted',
    submittedAt: subWeeks(Date.now(), weekOffset).getTime(),
  } as const;
  await createAssignmentFixture(cycle, 'self', report, report, submission);
  await createAssignmentFixture(cycle, 'manager', manager, report, submission);
  await createReleaseFixture(cycle, report);
}

shareDataBetweenTests();

beforeAll(async () => {
  team = await createTeamFixture();
  for (let weekOffset = 0; weekOffset < THREE_YEARS_IN_WEEKS; weekOffset += 6) await createEvents(weekOffset);
  for (let weekOffset = 1; weekOffset < THREE_YEARS_IN_WEEKS; weekOffset += 26)
    await createPastReview(weekOffset);

  const cycle = await createCycleFixture(team.organisation.id, [team.report]);
  await createReviewFixture(cycle, 'self', team.report, team.report);
  reviewId = (await createAssignmentFixture(cycle, 'manager', team.manager, team.report)).id;
});

/** Counts the documents that `open` causes to be read, until the timeline shows and no request is pending. */
async function countReads(open: () => unknown) {
  await waitUntil(() => traffic.pendingCount === 0);
  const listOperations = watchOperations();
  await open();
  await screen.findAllByTestId('timeline-entry');
  await waitUntil(() => traffic.pendingCount === 0);
  return listOperations().reduce((sum, { readCount }) => sum + readCount, 0);
}

it('reads at most 80 documents for a report’s page with three years of history', async () => {
  await renderAppAsMember(team.manager, '/profile');
  await screen.findByText('Your timeline');

  const documentCount = await countReads(() => act(() => router.navigate(`/people/${team.report.id}`)));

  expect(documentCount).toBeGreaterThan(0);
  expect(documentCount).toBeLessThanOrEqual(MAX_DOCUMENT_COUNT);
});

it('reads at most 80 documents for a review’s context with three years of history', async () => {
  await renderAppAsMember(team.manager, `/reviews/${reviewId}`);
  await screen.findByRole('button', { name: 'Context' });

  const documentCount = await countReads(() => pressButton('Context'));

  expect(documentCount).toBeGreaterThan(0);
  expect(documentCount).toBeLessThanOrEqual(MAX_DOCUMENT_COUNT);
});
