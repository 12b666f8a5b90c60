import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_PAGE_SIZE } from '@/lib/live-queries/live-query';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { chooseRecipient, pressButton } from '@/tests/support/compose-feedback';
import { createFeedbackFixture, createFeedbackRequestFixture } from '@/tests/support/feedback-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const REQUESTS_URL = '/feedback?tab=requests';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

function waitForStatus({ id }, status) {
  return waitUntil(async () =>
    expect(await readDocument(`feedbackRequests/${id}`)).toMatchObject({ status }),
  );
}

describe('the requester', () => {
  it('delivers a request that was written offline', async () => {
    const device = await renderAppAsMember(team.report, '/feedback/request');
    await chooseRecipient(team.colleague.name);
    act(() => device.goOffline());
    fireEvent.changeText(screen.getByLabelText('What would you like feedback on?'), 'My demo');
    await pressButton('Send request');
    await screen.findByText('Waiting to send');

    act(() => device.goOnline());

    await waitUntil(async () =>
      expect(await listDocuments('feedbackRequests', { requesterId: team.report.id })).toMatchObject([
        { responderId: team.colleague.id, topic: 'My demo', status: 'pending' },
      ]),
    );
  });

  it('opens the one answer, with its topic', async () => {
    const answer = await createFeedbackFixture(team.colleague, team.report, { body: 'The answer' });
    await createFeedbackFixture(team.colleague, team.report, { body: 'Unrelated' });
    const { topic } = await createFeedbackRequestFixture(team.report, team.colleague, {
      status: 'answered',
      feedbackId: answer.id,
    });
    await renderAppAsMember(team.report, REQUESTS_URL);

    await pressButton(`Read the answer from ${team.colleague.name}`);

    await screen.findByText('You asked about');
    expect(screen.getByText(topic)).toBeOnTheScreen();
    expect(screen.getByText('The answer')).toBeOnTheScreen();
    expect(screen.queryByText('Unrelated')).toBeNull();
  });

  it('withdraws a request', async () => {
    await createFeedbackRequestFixture(team.report, team.colleague);
    await renderAppAsMember(team.report, REQUESTS_URL);

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('is told that a deactivated responder cannot answer', async () => {
    await createFeedbackRequestFixture(team.report, team.colleague);
    await updateMemberFixture(team.colleague, { status: 'deactivated' });

    await renderAppAsMember(team.report, REQUESTS_URL);

    expect(await screen.findByText('Can’t answer')).toBeOnTheScreen();
    expect(screen.getByText(`${team.colleague.name} (deactivated)`)).toBeOnTheScreen();
  });
});

describe('the responder', () => {
  let request;
  beforeEach(async () => {
    request = await createFeedbackRequestFixture(team.report, team.colleague);
  });

  async function typeAnswer() {
    const device = await renderAppAsMember(team.colleague);
    await pressButton(/Ravi asked for feedback/);
    fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'Clear and well paced.');
    return device;
  }

  it('answers from the task on Home', async () => {
    await typeAnswer();

    await pressButton('Send feedback');

    await waitForStatus(request, 'answered');
  });

  it('keeps a declined card in its position, so that a second tap reaches no other request', async () => {
    await createFeedbackRequestFixture(team.manager, team.colleague, { createdAt: 1000 });
    await renderAppAsMember(team.colleague, REQUESTS_URL);

    await pressButton(`Decline ${team.report.name}`);
    await waitForStatus(request, 'declined');

    expect(screen.getAllByRole('button', { name: /^(Undo|Decline) / })).toMatchObject([
      { props: { accessibilityLabel: `Undo declining ${team.report.name}` } },
      { props: { accessibilityLabel: `Decline ${team.manager.name}` } },
    ]);
  });

  it('undoes a decline that was delivered', async () => {
    await renderAppAsMember(team.colleague, REQUESTS_URL);
    await pressButton(`Decline ${team.report.name}`);
    await waitForStatus(request, 'declined');

    await pressButton(/^Undo/);

    await waitForStatus(request, 'pending');
    expect(await screen.findByRole('button', { name: `Answer ${team.report.name}` })).toBeOnTheScreen();
  });

  it('declines from the answer form', async () => {
    await typeAnswer();

    await pressButton('Decline');

    await waitForStatus(request, 'declined');
  });

  it('undoes a decline from the answer form', async () => {
    const device = await typeAnswer();
    await pressButton('Decline');

    await pressButton('Undo');

    await waitUntil(() => ![...device.storageEntries.keys()].some((key) => key.includes('/outbox/')));
    await waitForStatus(request, 'pending');
  });

  it('finds the typed answer among the drafts after declining', async () => {
    await typeAnswer();
    await pressButton('Decline');

    await pressButton('Give feedback');
    await pressButton('1 other draft');
    await pressButton(/^To Ravi Patel/);

    expect(await screen.findByDisplayValue('Clear and well paced.')).toBeOnTheScreen();
  });

  it('reaches the requests beyond the first page', async () => {
    await createFeedbackRequestFixture(team.admin, team.colleague, { topic: 'The oldest', createdAt: 1000 });
    await Promise.all(
      Array.from({ length: DEFAULT_PAGE_SIZE }, () =>
        createFeedbackRequestFixture(team.manager, team.colleague),
      ),
    );
    await renderAppAsMember(team.colleague, REQUESTS_URL);

    fireEvent.press(await screen.findByText('Show older requests'));

    expect(await screen.findByText('The oldest')).toBeOnTheScreen();
  });
});
