import { fireEvent, screen } from '@testing-library/react-native';

import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';
import { listDocuments } from '@/tests/support/admin';
import { chooseRecipient, pressButton, selectOption } from '@/tests/support/compose-feedback';
import { createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { launchHeadlessAppAsMember, observeLiveQuery } from '@/tests/support/headless-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const MESSAGE = 'You two rescued the launch.';

// `npm run bench -- latency` measures the 5-second limit.
it('delivers recognition of two people to the live feed of a second device', async () => {
  const { admin, colleague, report, manager } = await createTeamFixture();
  const { session } = await launchHeadlessAppAsMember(admin);
  const secondFeed = observeLiveQuery(session, createRecognitionFeedQuery(session, null));
  await waitUntil(() => secondFeed.getState().isSynced);

  await renderAppAsMember(colleague);
  await pressButton('Give recognition');
  await chooseRecipient(report.name);
  await chooseRecipient(manager.name);
  fireEvent.changeText(screen.getByLabelText('Message'), MESSAGE);
  await selectOption('Value', 'Teamwork');
  await pressButton('Share recognition');

  expect(await screen.findByText('Ravi Patel and Maya Lindqvist')).toBeOnTheScreen();
  await waitUntil(() =>
    expect(secondFeed.getState().items).toMatchObject([
      { message: MESSAGE, valueTag: 'Teamwork', recipientIds: [report.id, manager.id] },
    ]),
  );
});

it('keeps the count at 1 after two applauses', async () => {
  const { admin, colleague, report } = await createTeamFixture();
  await renderAppAsMember(admin);
  await screen.findByText('No recognition yet');
  const recognition = await createRecognitionFixture(colleague, [report]);

  await pressButton('Applaud, 0 so far');
  await pressButton('Applauded, 1 so far');

  await waitUntil(async () =>
    expect(await listDocuments('recognition', { orgId: admin.orgId })).toMatchObject([
      { applauderIds: [admin.id] },
    ]),
  );
  expect(await listDocuments('applause', { recognitionId: recognition.id })).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Applauded, 1 so far' })).toBeOnTheScreen();
});
