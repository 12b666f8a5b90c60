import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { Cycle } from '@/domain/cycles/cycle';
import { MAX_ANSWER_LENGTH } from '@/domain/reviews/answers';
import { pressButton } from '@/tests/support/compose-feedback';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { createGoalFixture } from '@/tests/support/goal-fixtures';
import { listTeamNotes } from '@/tests/support/note-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createPooledReviewFixture, createYearEndFixture } from '@/tests/support/results-fixtures';
import { chooseRating } from '@/tests/support/review-actions';
import { createAssignmentFixture, createCycleFixture, QUESTIONS } from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const HINT_TITLE = 'Would this surprise Ravi?';
const TIME_BEFORE_PERIOD = subDays(Date.now(), 400).getTime();

let team: TeamFixture;
beforeEach(async () => {
  team = await createTeamFixture();
});

async function openManagerReview(overrides: Partial<Cycle> = {}) {
  const cycle = await createCycleFixture(team.organisation.id, [team.report], overrides);
  const assignment = await createAssignmentFixture(cycle, 'manager', team.manager, team.report);
  return renderAppAsMember(team.manager, `/reviews/${assignment.id}`);
}

describe('citations', () => {
  beforeEach(() => createRecognitionFixture(team.colleague, [team.report], { message: 'Calm release.' }));

  it('adds a dated quotation to the answer being written', async () => {
    await openManagerReview({
      questions: [...QUESTIONS, { id: 'qNext', kind: 'text', prompt: 'What next?' }],
    });
    const answer = await screen.findByLabelText('What next?');
    fireEvent(answer, 'focus');
    fireEvent.changeText(answer, 'Lead more.');
    await pressButton('Context');

    await pressButton('Cite: Calm release.');

    expect(
      await screen.findByDisplayValue(/^Lead more\.\s+“Calm release\.” \(Recognition, \d+ \w+ \d{4}\)$/),
    ).toBeOnTheScreen();
  });

  it('offers only the period’s public entries and the reviewer’s own words', async () => {
    const { manager, report, colleague } = team;
    await createRecognitionFixture(colleague, [report], {
      message: 'Too old.',
      createdAt: TIME_BEFORE_PERIOD,
    });
    await createFeedbackFixture(manager, report, { body: 'Mine.' });
    await createFeedbackFixture(colleague, report, { body: 'Shared.', visibility: 'recipient_manager' });
    await createGoalFixture(report, { title: 'Private goal' });
    await createGoalFixture(report, { title: 'Public goal', visibility: 'everyone' });
    await openManagerReview();

    await pressButton('Context');

    await screen.findByText('Shared.');
    const labels = screen.getAllByLabelText(/^Cite: /).map(({ props }) => props.accessibilityLabel);
    expect(labels.sort()).toEqual(['Cite: Calm release.', 'Cite: Mine.', 'Cite: Public goal']);
  });

  it('names the limit and keeps an answer that has no room', async () => {
    const text = 'x'.repeat(MAX_ANSWER_LENGTH);
    await openManagerReview();
    fireEvent.changeText(await screen.findByLabelText('Anything else?'), text);
    await pressButton('Context');

    await pressButton('Cite: Calm release.');

    expect(await screen.findByText(/past 4,000 characters/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text, { includeHiddenElements: true })).toBeTruthy();
  });

  it('offers none in a pooled review', async () => {
    const cycle = await createYearEndFixture(team.organisation.id, [team.report]);
    const assignment = await createPooledReviewFixture(cycle, 'peer', team.colleague, team.report, null);
    await renderAppAsMember(team.colleague, `/reviews/${assignment.id}`);

    await pressButton('Context');

    await screen.findByText('Calm release.');
    expect(screen.queryByLabelText(/^Cite: /)).toBeNull();
  });
});

describe('the hint on a low rating', () => {
  async function requestLowSubmit() {
    await openManagerReview();
    await chooseRating('Impact', 2);
    await chooseRating('Craft', 4);
    await pressButton('Submit');
    await screen.findByText(HINT_TITLE);
  }

  it('offers the next 1:1, without mentioning the rating there', async () => {
    await requestLowSubmit();

    await pressButton('Add to next 1:1');
    await pressButton('Add to agenda');

    await waitUntil(async () =>
      expect(await listTeamNotes(team)).toMatchObject([
        { agenda: [{ text: 'How things are going, and what could go better' }] },
      ]),
    );
  });

  it('does not block the submit', async () => {
    await requestLowSubmit();

    await pressButton('Submit review');

    expect(await screen.findByText('Review submitted')).toBeOnTheScreen();
  });

  it('disappears once the manager has sent constructive feedback in the period', async () => {
    await createFeedbackFixture(team.manager, team.report, {
      tone: 'constructive',
      createdAt: TIME_BEFORE_PERIOD,
    });
    await requestLowSubmit();

    await createFeedbackFixture(team.manager, team.report, { tone: 'constructive' });

    await waitUntil(() => screen.queryByText(HINT_TITLE) === null);
    expect(screen.getByText('Submit this review?')).toBeOnTheScreen();
  });
});
