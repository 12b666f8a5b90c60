import { fireEvent, screen } from '@testing-library/react-native';

import { listDocuments, readDocument } from '@/tests/support/admin';
import { renderApp } from '@/tests/support/render-app';
import { signInWithEmailedCode } from '@/tests/support/sign-in-with-emailed-code';
import { createTestDevice } from '@/tests/support/test-device';
import { createUniqueAddress } from '@/tests/support/unique-values';

it('makes a new account the admin of the organisation that it creates, and opens the empty Members', async () => {
  const email = createUniqueAddress();
  renderApp(await createTestDevice());

  await signInWithEmailedCode(email);
  fireEvent.changeText(await screen.findByLabelText('Organisation name'), 'Acme Ops');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ada Okafor');
  fireEvent.press(screen.getByRole('button', { name: 'Create organisation' }));

  expect(await screen.findByText('Invite your first teammate')).toBeOnTheScreen();
  const members = await listDocuments('members', { email });
  expect(members).toMatchObject([{ name: 'Ada Okafor', role: 'admin', status: 'active' }]);
  expect(await readDocument(`organisations/${members[0]?.orgId}`)).toMatchObject({ name: 'Acme Ops' });
});
