import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/compose-feedback';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueAddress } from '@/tests/support/unique-values';

it('finishes the form when the response to an invitation is lost', async () => {
  const device = await renderAppAsMember((await createTeamFixture()).admin, '/members');
  await pressButton('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), createUniqueAddress());

  await Promise.all([device.dropNextResponse('inviteMember'), pressButton('Send invitation')]);

  await waitFor(() => expect(screen.queryByLabelText('Work e-mail')).toBeNull());
});

it('says that it sent no second invitation within a minute', async () => {
  const { admin } = await createTeamFixture();
  const member = await createMemberFixture({
    orgId: admin.orgId,
    status: 'invited',
    invitationSentAt: Date.now() + 60_000,
  });
  await renderAppAsMember(admin, `/members/${member.id}`);

  await pressButton(/Resend invitation/);

  expect(await screen.findByText(/so we haven’t sent another/)).toBeOnTheScreen();
});
