import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/compose-feedback';
import { readMail } from '@/tests/support/mail';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { signInWithEmailedCode } from '@/tests/support/sign-in-with-emailed-code';
import { createTestDevice } from '@/tests/support/test-device';
import { createUniqueAddress } from '@/tests/support/unique-values';

function expectStatus(name: string, status: string) {
  return waitFor(() =>
    expect(within(screen.getByRole('button', { name })).getByText(status)).toBeOnTheScreen(),
  );
}

it('shows an invited member as invited, and as active after they sign in', async () => {
  const admin = await createMemberFixture({ orgId: (await createOrganisationFixture()).id, role: 'admin' });
  const address = createUniqueAddress();

  const adminDevice = await renderAppAsMember(admin, '/members');
  await pressButton('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), address);
  fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Ines Moreau');
  await pressButton('Send invitation');
  await expectStatus('Ines Moreau', 'Invited');
  await readMail(address);
  await adminDevice.restart();

  const inviteeDevice = await createTestDevice();
  renderApp(inviteeDevice);
  await signInWithEmailedCode(address);
  await screen.findByRole('button', { name: 'Get started' });
  await inviteeDevice.close();

  renderApp(adminDevice, { initialUrl: '/members' });
  await expectStatus('Ines Moreau', 'Active');
});
