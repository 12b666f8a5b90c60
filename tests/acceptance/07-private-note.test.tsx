import { fireEvent, screen } from '@testing-library/react-native';

import { listDocuments } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const PRIVATE_TEXT = 'Ask about workload before the promotion talk';

it('hides the manager’s private note from the report and from the admin', async () => {
  const { admin, manager, report } = await createTeamFixture();

  const managerDevice = await renderAppAsMember(manager, '/one-on-ones');
  fireEvent.press(await screen.findByRole('button', { name: /Ravi Patel/ }));
  await pressButton('Schedule a 1:1');
  await pressButton('Schedule');
  await pressTab('Private note');
  fireEvent.changeText(screen.getByLabelText('Your private note'), PRIVATE_TEXT);
  fireEvent(screen.getByLabelText('Your private note'), 'blur');
  await screen.findByText('Saved');
  const privateNote = await waitUntil(
    async () => (await listDocuments('privateNotes', { authorId: manager.id }))[0] ?? null,
  );
  expect(privateNote.body).toBe(PRIVATE_TEXT);
  await managerDevice.close();

  const reportDevice = await renderAppAsMember(report, `/notes/${privateNote.noteId}`);
  await pressTab('Private note');
  await waitUntil(() =>
    [...reportDevice.storageEntries.keys()].some((key) => key.includes('/private-note/')),
  );
  expect(screen.getByLabelText('Your private note')).toHaveDisplayValue('');
  await reportDevice.close();

  const adminDevice = await renderAppAsMember(admin, `/notes/${privateNote.noteId}`);
  expect(await screen.findByText('These notes are private')).toBeOnTheScreen();
  expect(
    [...reportDevice.storageEntries.values(), ...adminDevice.storageEntries.values()].join(),
  ).not.toContain(PRIVATE_TEXT);
});
