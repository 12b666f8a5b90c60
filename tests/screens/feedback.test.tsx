import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MAX_FEEDBACK_LENGTH } from '@/domain/feedback/feedback';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { chooseRecipient, composeFeedback, pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

describe('Give feedback', () => {
  async function writeFeedbackToReport(body) {
    const device = await renderAppAsMember(team.colleague, `/feedback/give?recipientId=${team.report.id}`);
    await screen.findByText('Only you and Ravi can read this.');
    fireEvent.changeText(screen.getByLabelText('Your feedback'), body);
    return device;
  }

  it('reaches a suggested colleague in three taps from Home', async () => {
    await renderAppAsMember(team.report);

    await pressButton('Give feedback');
    await pressButton(team.manager.name);
    fireEvent.changeText(screen.getByLabelText('Your feedback'), 'Thanks for the quick review.');
    await pressButton('Send feedback');

    await waitUntil(async () =>
      expect(await listDocuments('feedback', { fromId: team.report.id })).toMatchObject([
        { toId: team.manager.id },
      ]),
    );
  });

  it('names the limit and keeps oversized text', async () => {
    const body = 'x'.repeat(MAX_FEEDBACK_LENGTH + 1);
    await writeFeedbackToReport(body);

    await pressButton('Send feedback');

    expect(await screen.findByText('Feedback can be up to 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue(body);
  });

  it('restores a draft after an app restart', async () => {
    const device = await renderAppAsMember(team.colleague);
    await composeFeedback(team.report.name, 'Half a thought');
    await waitUntil(() =>
      [...device.storageEntries.values()].some((json) => json.includes('Half a thought')),
    );

    await device.restart();
    renderApp(device, { initialUrl: '/feedback/give' });

    expect(await screen.findByLabelText('Your feedback')).toHaveDisplayValue('Half a thought');
  });

  it('delivers feedback once when its draft outlives the send and is sent again', async () => {
    const device = await renderAppAsMember(team.colleague);
    await composeFeedback(team.report.name, 'Only once');
    jest.spyOn(device.services.keyValueStorage, 'multiRemove').mockResolvedValue();
    await pressButton('Send feedback');
    await screen.findByText('Feedback sent');
    const listOutboxKeys = () => [...device.storageEntries.keys()].filter((key) => key.includes('/outbox/'));
    await waitUntil(
      async () => (await listDocuments('feedback', { fromId: team.colleague.id })).length === 1,
    );
    await device.restart();
    for (const key of listOutboxKeys()) device.storageEntries.delete(key);
    renderApp(device, { initialUrl: '/feedback/give' });

    await pressButton('Send feedback');
    await screen.findByText('Feedback sent');
    await waitUntil(() => listOutboxKeys().length === 0);

    expect(await listDocuments('feedback', { fromId: team.colleague.id })).toHaveLength(1);
  });

  it('keeps the text and offers a retry when the phone cannot store the item', async () => {
    const device = await writeFeedbackToReport('Not stored');
    device.failStorageWrites();

    await pressButton('Send feedback');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('Not stored');
  });

  it('shows sent feedback before any network response', async () => {
    const device = await writeFeedbackToReport('Shown at once');
    device.holdResponses();

    await pressButton('Send feedback');
    await pressTab(/^Feedback/);
    await pressTab('Given');

    expect(await screen.findByText('Shown at once')).toBeOnTheScreen();
  });

  it('keeps the form open when its recipient has left meanwhile', async () => {
    await writeFeedbackToReport('Still worth saying');
    await updateMemberFixture(team.report, { status: 'deactivated' });
    await screen.findByText(`${team.report.name} is no longer active.`);

    await pressButton('Send feedback');
    await pressButton('Change');

    expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('Still worth saying');
  });

  async function editRefusedFeedback() {
    const device = await writeFeedbackToReport('Still worth saying');
    act(() => device.goOffline());
    await pressButton('Send feedback');
    await updateMemberFixture(team.report, { status: 'deactivated' });
    act(() => device.goOnline());
    await pressButton(/Your feedback wasn’t sent/);
    await pressButton('Edit');
  }

  it('offers an unfinished edit of refused feedback instead of a retry', async () => {
    await editRefusedFeedback();
    fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'Put more kindly');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Finish editing' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('sends refused feedback to another recipient after an edit', async () => {
    await editRefusedFeedback();

    await pressButton('Change');
    await chooseRecipient(team.manager.name);
    await pressButton('Send feedback');

    await waitUntil(async () =>
      expect(await listDocuments('feedback', { fromId: team.colleague.id })).toMatchObject([
        { toId: team.manager.id, body: 'Still worth saying' },
      ]),
    );
  });
});

describe('My feedback', () => {
  it('filters by tone', async () => {
    await createFeedbackFixture(team.colleague, team.report, { body: 'Praise text' });
    await createFeedbackFixture(team.colleague, team.report, { body: 'Advice text', tone: 'constructive' });
    await renderAppAsMember(team.report, '/feedback');
    await screen.findByText('Praise text');

    await pressButton('Filter');
    await pressTab('Constructive');
    await pressButton('Done');

    expect(await screen.findByText('Advice text')).toBeOnTheScreen();
    expect(screen.queryByText('Praise text')).toBeNull();
  });

  describe('from a former member', () => {
    beforeEach(async () => {
      const feedback = await createFeedbackFixture(team.colleague, team.report);
      await updateMemberFixture(team.colleague, { status: 'deleted', name: 'Former member' });
      await renderAppAsMember(team.report, `/feedback/${feedback.id}`);
    });

    it('says who can still read it', async () => {
      expect(
        await screen.findByText('Only you can read this. The sender is no longer active.'),
      ).toBeOnTheScreen();
    });

    it('offers no reply', async () => {
      await screen.findByText(/The sender is no longer active/);

      expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
    });
  });

  it('sends a reply', async () => {
    const feedback = await createFeedbackFixture(team.colleague, team.report);
    await renderAppAsMember(team.report, `/feedback/${feedback.id}`);

    await pressButton('Reply');
    fireEvent.changeText(await screen.findByLabelText('Your reply'), 'Thank you!');
    await pressButton('Send reply');

    expect(await screen.findByText('You replied')).toBeOnTheScreen();
    await waitUntil(async () => (await readDocument(`feedback/${feedback.id}`)).replyBody === 'Thank you!');
  });

  it('shows a reply’s draft after a reply from another phone', async () => {
    const feedback = await createFeedbackFixture(team.colleague, team.report);
    await renderAppAsMember(team.report, `/feedback/${feedback.id}`);
    await pressButton('Reply');
    fireEvent.changeText(await screen.findByLabelText('Your reply'), 'That helps');
    await pressButton('Close');

    await adminFirestore
      .doc(`feedback/${feedback.id}`)
      .update({ replyBody: 'Thanks', repliedAt: new Date() });

    expect(await screen.findByText('That helps')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('shows the cached feed on a warm start before any network response', async () => {
    const recognition = await createRecognitionFixture(team.colleague, [team.report]);
    const device = await renderAppAsMember(team.manager);
    await screen.findByText(recognition.message);

    device.holdResponses();
    await device.restart();
    renderApp(device);

    expect(await screen.findByText(recognition.message)).toBeOnTheScreen();
  });

  it('removes deleted recognition from the feed and the cache', async () => {
    const recognition = await createRecognitionFixture(team.colleague, [team.report]);
    const device = await renderAppAsMember(team.colleague);

    await pressButton('Delete recognition');
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText(recognition.message)).not.toBeOnTheScreen());
    await waitFor(() =>
      expect([...device.storageEntries.values()].join()).not.toContain(recognition.message),
    );
  });

  it('removes deleted recognition from a recipient’s page that is opened offline', async () => {
    const recognition = await createRecognitionFixture(team.colleague, [team.report]);
    const device = await renderAppAsMember(team.colleague);
    await pressButton('Recognition for Ravi Patel');
    await waitUntil(() =>
      [...device.storageEntries.keys()].some((key) => key.endsWith(`recognition-feed/${team.report.id}`)),
    );
    await pressButton('Back');
    await pressButton('Delete recognition');
    await pressButton('Delete');
    await screen.findByText('Recognition deleted');
    act(() => device.goOffline());

    act(() => router.navigate(`/people/${team.report.id}`));

    await screen.findByText(/Recognition for Ravi will appear here/);
    expect(screen.queryByText(recognition.message)).toBeNull();
  });

  it('opens a person with their manager from a recognition card', async () => {
    await createRecognitionFixture(team.colleague, [team.report]);
    await renderAppAsMember(team.admin);

    await pressButton('Recognition for Ravi Patel');

    expect(await screen.findByRole('button', { name: /Maya Lindqvist/ })).toBeOnTheScreen();
  });
});
